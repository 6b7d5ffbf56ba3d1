import type { Alarm } from '@/application/alarm/alarm';
import type { TimelineEntry } from '@/models';

import { listAlarmNotes } from './notes-view-model';

const now = new Date();
const notified = { kind: 'notified', at: now.toISOString(), status: 'sent' } as const;
const pushToSam = { ...notified, channel: 'push', userId: 'sam', name: 'Sam' } as const;
const textToRosa = { ...notified, channel: 'sms', isContact: true, name: 'Rosa' } as const;
const openedBySam = { kind: 'opened', at: notified.at, userId: 'sam', name: 'Sam' } as const;

function listTexts(timeline: TimelineEntry[], alarm?: Partial<Alarm>) {
  return listAlarmNotes(
    { id: 'event', type: 'smoke', notificationSequence: 1, ...alarm },
    { now, timeline, userId: 'alex' },
  ).map(({ text }) => text);
}

it.each<[string, TimelineEntry[]]>([
  ['We alerted Sam. No response yet.', [pushToSam]],
  ['Sam has seen this alarm.', [pushToSam, openedBySam, openedBySam]],
  [
    'We texted Rosa and e-mailed Dev.',
    [textToRosa, { ...textToRosa, channel: 'email', name: 'Dev' }],
  ],
  ['We’re trying to reach Rosa.', [{ ...textToRosa, status: 'pending' }]],
  ['We couldn’t reach Rosa. Call them yourself.', [{ ...textToRosa, status: 'failed' }]],
  [
    'We e-mailed Rosa.',
    [
      { ...textToRosa, status: 'failed' },
      { ...textToRosa, channel: 'email' },
    ],
  ],
])('says "%s"', (expected, timeline) => {
  expect(listTexts(timeline)).toEqual([expected]);
});

it('leaves out the current user', () => {
  expect(listTexts([{ ...openedBySam, userId: 'alex', name: 'Alex' }])).toEqual([]);
});

it('treats an alarm whose device stopped reporting as ongoing', () => {
  expect(listTexts([], { connectionLost: true })).toEqual([expect.stringContaining('still going')]);
});
