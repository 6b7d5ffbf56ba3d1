import { subMinutes } from 'date-fns/subMinutes';

import { findCoDetection } from '@/application/air/use-co-detection';
import { hazardValues, type Reading } from '@/models';
import { buildReading } from '@dev/in-memory-api/builders';

import { getAirSummary, getRoomRating, type AirSummaryInput } from './air-summary-view-model';

const now = new Date('2027-01-09T12:00:00Z');
const staleTime = subMinutes(now, 31).toISOString();

const buildCurrentReading = (values: Partial<Reading> = {}) =>
  buildReading({ at: now.toISOString(), ...values });
const buildRoom = (room: string, values: Partial<Reading>) => ({
  room,
  latestReading: buildCurrentReading(values),
});

const input = {
  reading: buildCurrentReading(),
  freshness: 'current',
  canSayGood: true,
  unit: 'celsius',
} as const;
const getSummary = (overrides: Partial<AirSummaryInput>) =>
  getAirSummary({ ...input, ...overrides }, now);
const coDetection = findCoDetection([buildRoom('Garage', { coPpm: 1, coBand: 'low' })], now);

it('calls confirmed good air good', () => {
  expect(getSummary({})).toMatchObject({
    tone: 'good',
    eyebrow: 'Updated just now',
    title: 'Good air',
  });
});

it.each(hazardValues)('shows a %s alarm in place of good air', (hazard) => {
  const summary = getSummary({ openHazard: { hazard, room: 'Kitchen', eventId: 'event-1' } });

  expect(summary).toMatchObject({ tone: 'danger', action: { href: '/alarm/event-1' } });
});

it('shows 1 ppm of carbon monoxide in another room in place of good air', () => {
  expect(getSummary({ coDetection })).toMatchObject({
    title: 'Carbon monoxide',
    detail: expect.stringContaining('1 ppm in the Garage'),
  });
});

it.each([
  ['leak', 'Carbon monoxide'],
  ['smoke', 'Smoke'],
] as const)('with a %s alarm and a carbon monoxide level, leads with %s', (hazard, expected) => {
  expect(getSummary({ coDetection, openHazard: { hazard, room: 'Basement' } }).title).toBe(
    expected,
  );
});

it('finds the room with the most carbon monoxide', () => {
  const rooms = [
    buildRoom('Hall', { coPpm: 5, coBand: 'low' }),
    buildRoom('Garage', { coPpm: 40, coBand: 'elevated' }),
  ];

  expect(findCoDetection(rooms, now)?.room).toBe('Garage');
});

it('does not report an old carbon monoxide level as current', () => {
  expect(
    findCoDetection([buildRoom('Hall', { at: staleTime, coPpm: 5, coBand: 'low' })], now),
  ).toBeUndefined();
});

it.each([
  ['checking', 'Checking…'],
  ['unreachable', 'Can’t check'],
] as const)('does not call air good while the data is %s', (freshness, title) => {
  expect(getSummary({ freshness, canSayGood: false })).toMatchObject({ tone: 'neutral', title });
});

it('keeps poor air red while the server is unreachable', () => {
  const summary = getSummary({
    reading: buildCurrentReading({ airBand: 'poor' }),
    canSayGood: false,
    freshness: 'unreachable',
  });

  expect(summary).toMatchObject({ tone: 'danger', title: 'Poor air' });
});

it('does not rate an old reading', () => {
  expect(getSummary({ reading: buildCurrentReading({ at: staleTime }) })).toMatchObject({
    tone: 'neutral',
    eyebrow: 'Last reading 31 min ago',
    title: 'No recent data',
  });
});

it('does not blame the device for an old reading while the phone is offline', () => {
  expect(
    getSummary({ reading: buildCurrentReading({ at: staleTime }), freshness: 'unreachable' }).title,
  ).toBe('Can’t check');
});

it('does not call air good from the absence of carbon monoxide alone', () => {
  const reading = buildCurrentReading({ tvocBand: undefined, co2eqBand: undefined });

  expect(getSummary({ reading }).title).toBe('Not rated yet');
});

it('says that data is being gathered before the first reading', () => {
  expect(getSummary({ reading: undefined }).eyebrow).toBe('Gathering data');
});

it('gives the advice for the measure that decides the band', () => {
  const reading = buildCurrentReading({ airBand: 'moderate', worstMeasure: 'co2eqPpm' });

  expect(getSummary({ reading }).detail).toMatch(/^It’s getting stuffy/);
});

it('does not rate a room as good in the list of rooms during an alarm', () => {
  expect(getRoomRating('Hall', { ...input, canSayGood: false }, now).tone).toBe('neutral');
});
