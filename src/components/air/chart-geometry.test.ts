import { subDays } from 'date-fns/subDays';

import { airScales, buildHourlyPoints } from '@dev/in-memory-api/air-builders';

import { buildChartGeometry, findNearestIndex } from './chart-geometry';
import type { ChartInput } from './chart-view-model';

const now = new Date(2027, 0, 10, 23);

function buildGeometry(values: (number | null)[], overrides: Partial<ChartInput> = {}) {
  const input: ChartInput = {
    measure: 'tvocPpb',
    period: 'day',
    from: subDays(now, 1).toISOString(),
    to: now.toISOString(),
    bucketSeconds: 3_600,
    points: buildHourlyPoints(values, now),
    unit: 'celsius',
    canSayGood: true,
    scales: airScales,
    ...overrides,
  };
  return buildChartGeometry(input, 360);
}

it('breaks the line at a bucket without data', () => {
  const { linePath } = buildGeometry([100, 110, null, 120, 130]);

  expect(linePath.match(/M/g)).toHaveLength(2);
});

it('draws a point without neighbours as a dot', () => {
  const { isolatedPositions, positions } = buildGeometry([100, 110, null, 900, null, 120, 130]);

  expect(isolatedPositions).toEqual([positions[2]]);
});

it('keeps the threshold in view when every value is far below it', () => {
  const { threshold, plot } = buildGeometry([0, 0], { measure: 'coPpm' });

  expect(threshold?.label).toBe('Elevated from 30');
  expect(threshold?.y).toBeGreaterThan(plot.top);
});

it('keeps a peak far above the threshold in view', () => {
  const { positions, plot } = buildGeometry([100, 60_000]);

  expect(positions[1]?.[1]).toBeGreaterThan(plot.top);
});

it('draws zeros on the baseline before the scales have loaded', () => {
  const { positions, plot } = buildGeometry([0, 0], { measure: 'coPpm', scales: undefined });

  expect(positions[0]?.[1]).toBe(plot.bottom);
});

it('labels a Fahrenheit axis in round Fahrenheit values', () => {
  const { valueTicks } = buildGeometry([18, 24], { measure: 'tempC', unit: 'fahrenheit' });

  expect(valueTicks.map(({ label }) => label)).toEqual(['65', '70', '75']);
});

it('labels each day of a week once', () => {
  const { timeTicks } = buildGeometry([100], {
    period: 'week',
    from: subDays(now, 7).toISOString(),
  });

  expect(timeTicks.map(({ label }) => label).join(' ')).toBe('Mon Tue Wed Thu Fri Sat Sun');
});

it('selects the closest point for a touch beyond the data', () => {
  const geometry = buildGeometry([100, 110, 120]);

  expect([findNearestIndex(geometry, -50), findNearestIndex(geometry, 999)]).toEqual([0, 2]);
});
