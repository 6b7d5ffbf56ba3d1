import type { ChartPoint, Measure } from '@/models';
import { buildHourlyPoints } from '@dev/in-memory-api/air-builders';

import { describePeriod, describePoint, summarizeChart, type ChartInput } from './chart-view-model';

const now = new Date(2027, 0, 9, 20);

function buildInput(measure: Measure, values: (number | null)[]): ChartInput {
  const to = now.toISOString();
  return {
    measure,
    points: buildHourlyPoints(values, now),
    period: 'day',
    from: to,
    to,
    bucketSeconds: 3_600,
    unit: 'celsius',
    canSayGood: true,
  };
}

it('leads with the peak of a gas', () => {
  expect(describePeriod(buildInput('tvocPpb', [100, 702, 140]), now).value).toBe('Peak 702 ppb');
});

it('marks no peak if carbon monoxide stayed at 0', () => {
  expect(describePeriod(buildInput('coPpm', [0, 0]), now)).toEqual({
    value: '0 ppm',
    time: 'In every reading',
  });
});

it('leads with the range of a temperature', () => {
  expect(describePeriod(buildInput('tempC', [21, 19.8, 22.6]), now).value).toBe('19.8–22.6 °C');
});

it('rates a low carbon monoxide level as a warning', () => {
  const point: ChartPoint = { at: now.toISOString(), value: 2, coBand: 'low' };

  expect(describePoint(buildInput('coPpm', [2]), point, now).rating).toEqual({
    label: 'Detected',
    tone: 'warning',
  });
});

it('greys a good rating that is not confirmed', () => {
  const point: ChartPoint = { at: now.toISOString(), value: 90, band: 'good' };
  const input = { ...buildInput('tvocPpb', [90]), canSayGood: false };

  expect(describePoint(input, point, now).rating?.tone).toBe('neutral');
});

it('speaks the extremes and the gaps', () => {
  expect(summarizeChart(buildInput('coPpm', [0, 35, null, 4]), now)).toMatch(
    /^Carbon monoxide chart\. Last 24 hours\. Lowest 0 ppm\. Highest 35 ppm, Today, .+\. There is 1 gap without readings\.$/,
  );
});
