import type { Alarm } from '@/application/alarm/alarm';
import { alarmPhaseValues } from '@/models';

import { listAlarmActions } from './actions-view-model';

function listActions(alarm: Partial<Alarm>, scaledHeight = 844) {
  return listAlarmActions(
    { id: 'event', type: 'smoke', notificationSequence: 1, ...alarm },
    { now: new Date(), timeline: [] },
    scaledHeight,
  );
}

it.each([
  ['smoke', ['call', 'silence', 'resolve']],
  ['leak', ['silence', 'resolve', 'call']],
  ['coElevated', ['call', 'openDevice']],
  ['iaqPoor', ['openDevice', 'call']],
] as const)('orders the actions of %s', (type, expected) => {
  expect(listActions({ type }).map(({ name }) => name)).toEqual(expected);
});

it.each(alarmPhaseValues)('pins only Call emergency at font scale 2 in the phase %s', (phase) => {
  const pinned = listActions({ type: 'leak', phase }, 568 / 2).filter(({ isPinned }) => isPinned);

  expect(pinned).toMatchObject([{ name: 'call' }]);
});
