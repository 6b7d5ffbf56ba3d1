import { buildContact, buildMembership, defaultUser } from '@dev/in-memory-api/builders';

import { summarizeContacts, summarizeMembers, summarizeSubscription } from './settings-view-model';

const owner = buildMembership({ userId: defaultUser.id, displayName: defaultUser.displayName });

it.each([
  [[], 'None yet'],
  [['Rosa Marin', 'Dev Patel'], 'Rosa and Dev'],
  [['Rosa', 'Dev', 'Kim', 'Lee'], 'Rosa, Dev and 2 others'],
  [['Dr. Okafor', '田中さん'], 'Dr. Okafor and 田中さん'],
])('summarizes the contacts %j', (names, expected) => {
  expect(summarizeContacts(names.map((name) => buildContact({ name })))).toBe(expected);
});

it('lists the current user first among the members', () => {
  expect(summarizeMembers([owner, buildMembership()], 'user-sam')).toBe('You and Alex');
});

it('does not count an invitation as a member', () => {
  const invitation = buildMembership({
    status: 'pending',
    userId: undefined,
    displayName: undefined,
  });

  expect(summarizeMembers([owner, invitation], defaultUser.id)).toBe('Only you');
});

it.each([
  [false, undefined, 'Mold risk, comfort and weekly reports'],
  [true, '2027-02-09T12:00:00', 'Active through Feb 9'],
  [false, '2027-01-02T12:00:00', 'Ended Jan 2'],
])('summarizes a subscription with active %s and expiry %s', (active, expiresAt, expected) => {
  const subscription = { userId: defaultUser.id, discountPct: 10, active, expiresAt };

  expect(summarizeSubscription(subscription, new Date(2027, 0, 9))).toBe(expected);
});
