import type { TimelineEntry } from '@/models';
import { buildAlarm, buildDevice } from '@dev/in-memory-api/builders';

import { listTimelineSteps } from './timeline-view-model';

const at = '2027-01-03T12:00:00Z';
const device = buildDevice('smokeCo');
const smoke = buildAlarm(device, 'smoke', { startedAt: at });
const push: TimelineEntry = {
  kind: 'notified',
  at,
  channel: 'push',
  status: 'sent',
  reason: 'detected',
};
const pushToSam = { ...push, userId: 'sam', name: 'Sam' };
const pushToAlex = { ...push, userId: 'alex', name: 'Alex' };

it('merges one notification to several members, with the current user first', () => {
  const steps = listTimelineSteps(smoke, [pushToSam, pushToAlex], 'alex');

  expect(steps).toMatchObject([{ title: 'Notification sent', detail: 'You and Sam' }]);
});

it('keeps a failed delivery apart from the sent ones', () => {
  const steps = listTimelineSteps(smoke, [pushToAlex, { ...pushToSam, status: 'failed' }], 'alex');

  expect(steps[1]).toMatchObject({ title: 'Notification failed', detail: 'Sam', tone: 'danger' });
});

it('keeps repeated notifications apart', () => {
  const laterPush = { ...pushToSam, at: '2027-01-03T12:10:00Z' };

  expect(listTimelineSteps(smoke, [pushToSam, laterPush], 'alex')).toHaveLength(2);
});

it('gives the reason for an escalation to a contact', () => {
  const text: TimelineEntry = {
    ...push,
    channel: 'sms',
    reason: 'escalation',
    isContact: true,
    name: 'Rosa',
  };

  const [step] = listTimelineSteps(smoke, [text], 'alex');

  expect(step?.detail).toBe('Rosa · emergency contact · no response yet');
});

it('does not show the end of a CO alarm in green', () => {
  const [step] = listTimelineSteps(buildAlarm(device, 'co'), [{ kind: 'ended', at }], 'alex');

  expect(step).toMatchObject({ title: 'The alarm stopped', tone: 'neutral' });
});

it('dates a step that happened on a later day', () => {
  const [step] = listTimelineSteps(smoke, [{ kind: 'ended', at: '2027-01-20T12:00:00Z' }], 'alex');

  expect(step?.time).toMatch(/^Jan 2\d, /);
});
