import { addSeconds } from 'date-fns/addSeconds';

import type { Alarm } from '@/application/alarm/alarm';
import { alarm as alarmTexts } from '@/content/en/alarm';
import { hazardValues } from '@/models';

import { getAlarmView, type AlarmContext } from './alarm-view-model';

const now = new Date('2027-01-09T21:42:00Z');
const getTime = (offsetSeconds: number) => addSeconds(now, offsetSeconds).toISOString();
const silence = {
  phase: 'silenced',
  silencedAt: getTime(-78),
  silencedUntil: getTime(522),
} as const;
const ending = { phase: 'cleared', endedAt: getTime(0) } as const;

function getView(alarm: Partial<Alarm>, context?: Partial<AlarmContext>) {
  return getAlarmView(
    { id: 'event', type: 'smoke', room: 'Kitchen', notificationSequence: 1, ...alarm },
    { now, timeline: [], userId: 'alex', ...context },
  );
}

it.each(hazardValues)('gives different steps at home and away for %s', (type) => {
  expect(getView({ type }, { atHome: true }).guidance).not.toEqual(
    getView({ type }, { atHome: false }).guidance,
  );
});

it('does not assume that a user with unknown presence is away', () => {
  expect(getView({}, { atHome: null }).guidance).toMatchObject({
    steps: expect.arrayContaining(['If you’re there, get everyone out']),
  });
});

it.each([
  [69, 'Open windows and doors'],
  [70, 'Get everyone into fresh air now'],
])('advises for a CO warning at %i ppm: "%s"', (coPpm, expectedStep) => {
  const { guidance } = getView({ type: 'coElevated', coPpm }, { atHome: true, highCoPpm: 70 });

  expect(guidance).toMatchObject({ steps: expect.arrayContaining([expectedStep]) });
});

it('never says that nobody is home', () => {
  expect(JSON.stringify(alarmTexts)).not.toMatch(/nobody|no one|empty/i);
});

describe('a silence', () => {
  it('counts down', () => {
    expect(getView(silence).guidance).toMatchObject({ remainingTime: '8:42' });
  });

  it('never counts from more than its duration', () => {
    expect(getView(silence, { now: addSeconds(now, -3_600) }).guidance).toMatchObject({
      remainingTime: '10:00',
    });
  });

  it.each([
    [{ silencedBy: 'alex' }, /^You silenced it/],
    [{ silencedBy: 'sam' }, /^Sam silenced it/],
    [{ silencedBy: 'former-member' }, /^Silenced at/],
    [{ silencedLocally: true }, /^Silenced on the device/],
  ])('names its author for %j', (author, expected) => {
    const timeline = [
      { kind: 'silenced', at: silence.silencedAt, userId: 'sam', name: 'Sam' } as const,
    ];

    const { guidance } = getView({ ...silence, ...author }, { timeline });

    expect(guidance).toMatchObject({ author: expect.stringMatching(expected) });
  });

  it('counts as sounding after its expiry while the server is unreachable', () => {
    const { stage } = getView(silence, { now: addSeconds(now, 523), outage: 'unreachable' });

    expect(stage).toBe('sounding');
  });
});

describe('an ended CO alarm', () => {
  const view = getView({ type: 'co', coPpm: 0, peakValue: 450, ...ending });

  it('tells the user to stay out', () => {
    expect(view).toMatchObject({
      tone: 'warning',
      guidance: { headline: 'Stay out until it’s been checked' },
    });
  });

  it('shows the peak in place of the last level', () => {
    expect(view.location).toMatch(/^Kitchen · up to 450\sppm$/);
  });
});

it.each(['resolved', 'deviceRemoved'] as const)(
  'does not show the phase %s as stopped',
  (phase) => {
    expect(getView({ ...ending, phase })).toMatchObject({ stage: phase, tone: 'warning' });
  },
);
