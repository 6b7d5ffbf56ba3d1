import { addMinutes } from 'date-fns/addMinutes';

import { measureValues, type Reading } from '@/models';
import { buildReading } from '@dev/in-memory-api/builders';

import { listMeasureViews, type TileMeasure } from './measure-view-model';

const now = new Date('2027-01-09T12:00:00Z');
const input = { canSayGood: true, unit: 'celsius' } as const;

function getView(
  measure: TileMeasure,
  values: Partial<Reading> = {},
  overrides: Partial<Parameters<typeof listMeasureViews>[1]> = {},
) {
  const reading = buildReading({ at: now.toISOString(), ...values });
  return listMeasureViews([measure], { ...input, reading, ...overrides }, now)[0];
}

it('lists every measure of the model except carbon monoxide', () => {
  const views = listMeasureViews([...measureValues], input, now);

  expect(views.map(({ name }) => name)).toEqual([
    'Temperature',
    'Humidity',
    'TVOC',
    'CO₂ estimate',
  ]);
});

it('shows the band that the server gave', () => {
  const view = getView('tvocPpb', { tvocPpb: 100, tvocBand: 'poor' });

  expect(view?.rating).toEqual({ label: 'Poor', tone: 'danger' });
});

it('greys a good band that is not confirmed', () => {
  expect(getView('tvocPpb', {}, { canSayGood: false })?.rating?.tone).toBe('neutral');
});

it('keeps the colour of a poor band that is not confirmed', () => {
  expect(getView('tvocPpb', { tvocBand: 'poor' }, { canSayGood: false })?.rating?.tone).toBe(
    'danger',
  );
});

it('shows a missing value as missing', () => {
  expect(getView('humidityPct', { humidityPct: undefined })?.spokenLabel).toBe(
    'Humidity, No reading',
  );
});

it('keeps a true 0 °C', () => {
  expect(getView('tempC', { tempC: 0 })?.spokenLabel).toBe('Temperature, 0.0 °C');
});

it('greys an old value and gives its age in place of its band', () => {
  const view = getView('tvocPpb', { at: addMinutes(now, -31).toISOString() });

  expect(view).toMatchObject({ isMuted: true, spokenLabel: 'TVOC, 142 ppb, 31 min ago' });
});

it('widens the range of today to include the live value', () => {
  const view = getView('tempC', { tempC: 23 }, { summary: { tempC: { min: 19.8, max: 22.6 } } });

  expect(view?.caption).toBe('19.8–23.0 today');
});

it('calls a range that rounds to one value unchanged', () => {
  const view = getView('humidityPct', {}, { summary: { humidityPct: { min: 45.8, max: 46.3 } } });

  expect(view?.caption).toBe('No change today');
});

it('writes a range that starts below zero without a dash', () => {
  const view = getView('tempC', { tempC: -2 }, { summary: { tempC: { min: -4, max: -1 } } });

  expect(view?.caption).toBe('-4.0 to -1.0 today');
});

it('converts the value and the range to Fahrenheit', () => {
  const view = getView(
    'tempC',
    { tempC: 20 },
    { unit: 'fahrenheit', summary: { tempC: { min: 10, max: 25 } } },
  );

  expect(view?.spokenLabel).toBe('Temperature, 68.0 °F, 50.0–77.0 today');
});
