import { addMinutes } from 'date-fns/addMinutes';

import type { Problem } from '@/models';
import { buildAlarm, buildDevice, buildReading } from '@dev/in-memory-api/builders';

import { describeCoPeak, getCoLevel } from './co-level-view-model';

const now = new Date(2027, 0, 9, 19, 10);
const device = buildDevice('coIaq');
const reading = buildReading({ at: now.toISOString() });
const input = { device, reading, isCurrent: true };

describe('getCoLevel', () => {
  it.each([
    [0, 'none', 'good'],
    [1, 'low', 'warning'],
    [30, 'elevated', 'warning'],
    [70, 'high', 'danger'],
  ] as const)('shows %i ppm in the band %s as %s', (coPpm, coBand, tone) => {
    const level = getCoLevel({ ...input, reading: { ...reading, coPpm, coBand } }, now);

    expect(level).toMatchObject({ coPpm, tone });
  });

  it('shows the level of an alarm instead of an earlier reading', () => {
    const alarm = buildAlarm(device, 'co', { coPpm: 450 });

    expect(getCoLevel({ ...input, alarm }, now)).toMatchObject({ coPpm: 450, tone: 'danger' });
  });

  it.each<Problem>([
    { kind: 'co', hazard: 'co' },
    { kind: 'awaitingClear', hazard: 'co' },
  ])('hides a reading of 0 ppm during the problem $kind', (problem) => {
    const level = getCoLevel({ ...input, device: { ...device, problems: [problem] } }, now);

    expect(level.coPpm).toBeUndefined();
  });

  it.each(['coElevated', 'fault', 'endOfLife'] as const)(
    'greys 0 ppm during the problem %s',
    (kind) => {
      const level = getCoLevel({ ...input, device: { ...device, problems: [{ kind }] } }, now);

      expect(level.tone).toBe('neutral');
    },
  );

  it('keeps a high level red after its alarm is marked resolved', () => {
    const problems: Problem[] = [{ kind: 'awaitingClear', hazard: 'co' }];
    const highReading = { ...reading, coPpm: 180, coBand: 'high' as const };

    const level = getCoLevel(
      { ...input, device: { ...device, problems }, reading: highReading },
      now,
    );

    expect(level.tone).toBe('danger');
  });

  it('greys a stale reading and gives its age', () => {
    expect(getCoLevel(input, addMinutes(now, 31))).toMatchObject({
      tone: 'neutral',
      meaning: 'Carbon monoxide was last measured 31 min ago',
    });
  });

  it('greys an unconfirmed 0 ppm', () => {
    expect(getCoLevel({ ...input, isCurrent: false }, now).tone).toBe('neutral');
  });

  it('greys 0 ppm from an offline device, whatever the clock of the phone says', () => {
    const offlineDevice = { ...device, connectionLost: true };

    expect(getCoLevel({ ...input, device: offlineDevice }, now).tone).toBe('neutral');
  });

  it('keeps the colour of an unconfirmed high level', () => {
    const highReading = { ...reading, coPpm: 90, coBand: 'high' as const };

    expect(getCoLevel({ device, reading: highReading, isCurrent: false }, now).tone).toBe('danger');
  });

  it('has no value for a reading without carbon monoxide', () => {
    const partialReading = { ...reading, coPpm: undefined, coBand: undefined };

    expect(getCoLevel({ ...input, reading: partialReading }, now).coPpm).toBeUndefined();
  });
});

describe('describeCoPeak', () => {
  const peak = { coPpm: 12, band: 'low', at: now.toISOString() } as const;

  it('gives the time of an earlier peak', () => {
    expect(describeCoPeak(peak, 0)).toMatch(/^24-hour peak 12 ppm · .*:10/);
  });

  it('uses a live value that exceeds the polled peak', () => {
    expect(describeCoPeak(peak, 45)).toBe('24-hour peak 45 ppm');
  });
});
