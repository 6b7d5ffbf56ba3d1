import type { DeviceEvent } from '@/models';
import { buildDevice, buildEvent } from '@dev/in-memory-api/builders';

import { summarizeEvent } from './event-view-model';

const members = {
  currentUserId: 'alex',
  getName: (userId: string) => (userId === 'sam' ? 'Sam' : undefined),
};
const times = { startedAt: '2027-01-03T21:40:00Z', endedAt: '2027-01-03T21:44:09Z' };

it.each<[string, Pick<DeviceEvent, 'type'> & Partial<DeviceEvent>]>([
  ['Kitchen · 4 min · silenced by you', { type: 'smoke', silencedBy: 'alex' }],
  ['Kitchen · 4 min · 2 contacts told', { type: 'leak', notifiedContactCount: 2 }],
  ['Kitchen · 4 min · up to 702 ppb', { type: 'iaqPoor', peakValue: 702 }],
  ['Kitchen · ongoing · up to 450 ppm', { type: 'co', peakValue: 450, endedAt: undefined }],
  [
    'Kitchen · not clear yet · resolved by Sam',
    { type: 'smoke', phase: 'resolved', resolvedBy: 'sam' },
  ],
  ['Kitchen · never cleared', { type: 'smoke', phase: 'deviceRemoved' }],
  ['Kitchen · back after 4 min', { type: 'offline' }],
  ['Kitchen · run by a member', { type: 'test', testedBy: 'removed-user' }],
])('summarizes an Event as "%s"', (expected, fields) => {
  const event = buildEvent(buildDevice('smokeCo'), { ...times, ...fields });

  expect(summarizeEvent(event, members)).toBe(expected);
});
