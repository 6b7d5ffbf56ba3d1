import { buildAlarm, buildDevice } from '@dev/in-memory-api/builders';
import { buildAlarmPush } from '@dev/testing/build-push';

import { convertPush, getNewerAlarm } from './alarm';

const silenced = buildAlarm(buildDevice('smokeCo'), 'co', {
  phase: 'silenced',
  notificationSequence: 1,
});
const push = buildAlarmPush(silenced);

it('prefers the Event to the push of the same notification', () => {
  expect(getNewerAlarm(convertPush(push), silenced)?.phase).toBe('silenced');
});

it('prefers the push of a re-alarm to a cached silence', () => {
  const realarm = convertPush({ ...push, notificationSequence: '2' });

  expect(getNewerAlarm(realarm, silenced)).toBe(realarm);
});

it('keeps the alarm of a push whose CO level is unreadable', () => {
  expect(convertPush({ ...push, coPpm: 'high' })).toMatchObject({ type: 'co', coPpm: undefined });
});

it('does not take the follow-up of an ended alarm for an alarm', () => {
  expect(convertPush({ ...push, kind: 'event' })).toBeUndefined();
});
