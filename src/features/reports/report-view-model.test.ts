import type { ReportMetrics } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';
import { buildReport } from '@dev/in-memory-api/air-builders';

import { getReportSummary, listMetricRows, listObservations } from './report-view-model';

const now = new Date(2027, 0, 9);

function getTemperatureRow(tempC: ReportMetrics['tempC'], unit: TemperatureUnit) {
  return listMetricRows(buildReport({ metrics: { tempC } }), unit)[0];
}

it('gives the average, minimum and maximum of all five metrics', () => {
  expect(listMetricRows(buildReport(), 'celsius').map(({ description }) => description)).toEqual([
    'Temperature: average 21.2 °C, minimum 18.9, maximum 23.8.',
    'Humidity: average 49%, minimum 38, maximum 74.',
    'TVOC: average 168 ppb, minimum 61, maximum 702.',
    'Mold risk: average 6, minimum 0, maximum 14.',
    'Thermal comfort: average 84%, minimum 62, maximum 100. Up 6 points from the week before.',
  ]);
});

it('converts a change of temperature to Fahrenheit without the offset', () => {
  const row = getTemperatureRow({ min: 18, avg: 20, max: 22, change: -1 }, 'fahrenheit');

  expect(row).toMatchObject({ avg: '68.0 °F', change: { label: 'Down 1.8 °F' } });
});

it('calls a change that rounds to zero no change', () => {
  expect(
    getTemperatureRow({ min: 18, avg: 20, max: 22, change: -0.04 }, 'celsius')?.change?.label,
  ).toBe('No change');
});

it('shows a metric without data as missing', () => {
  expect(getTemperatureRow(undefined, 'celsius')?.avg).toBe('No data');
});

it('summarises a week that spans the new year', () => {
  expect(getReportSummary(buildReport({ weekStart: '2026-12-28' }), now)).toEqual({
    tone: 'good',
    eyebrow: 'Dec 28 – Jan 3',
    title: 'A good week',
    detail: 'Comfortable 84% of the time, up\u00a06\u00a0points',
  });
});

it('gives the year of a week in an earlier year', () => {
  expect(getReportSummary(buildReport({ weekStart: '2026-12-21' }), now).eyebrow).toBe(
    'Dec 21–27, 2026',
  );
});

it('names the room and the hour of a recurring peak', () => {
  const report = buildReport({
    observations: [{ kind: 'recurringTvocPeak', room: 'Kitchen', hourOfDay: 19, dayCount: 4 }],
  });

  expect(listObservations(report)[0]?.title).toMatch(
    /^Fumes peaked around (7:00\sPM|19:00) in the Kitchen on 4 days$/,
  );
});

it('makes no observation about a good week without a pattern', () => {
  expect(listObservations(buildReport())).toEqual([]);
});

it('gives a next step for a poor week without a pattern', () => {
  expect(listObservations(buildReport({ band: 'poor' }))).toMatchObject([
    { title: 'No single cause stood out' },
  ]);
});
