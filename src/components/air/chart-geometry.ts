import { scaleLinear, scaleTime, type ScaleTime } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { t } from 'i18next';

import { convertMeasure, formatMeasureValue } from '@/content/format-measure';
import { formatHour } from '@/content/format-period';
import type { AirScales, ChartPoint, Measure, Range } from '@/models';

import { getValueRange, splitAtGaps, type ChartInput } from './chart-view-model';
import { isClimateMeasure } from './measure-view-model';

export const CHART_HEIGHT = 184;
export const plotInsets = { top: 12, right: 8, bottom: 26, left: 42 };

const VALUE_TICK_COUNT = 4;
const HOUR_TICK_COUNT = 4;
const MIN_HOUR_LABEL_MARGIN = 12;
const MIN_LABELLED_DAY_WIDTH = 16;

const tickFormat = new Intl.NumberFormat('en');

export type ChartGeometry = ReturnType<typeof buildChartGeometry>;

interface Guides {
  threshold?: { value: number; labelKey: 'poorAbove' | 'elevatedFrom' | 'dampFrom' };
  comfort?: Range;
}

function getGuides(measure: Measure, scales: AirScales): Guides {
  switch (measure) {
    case 'coPpm':
      return { threshold: { value: scales.coPpm.lower, labelKey: 'elevatedFrom' } };
    case 'tvocPpb':
    case 'co2eqPpm':
      return { threshold: { value: scales[measure].upper, labelKey: 'poorAbove' } };
    case 'tempC':
      return { comfort: scales.comfortTempC };
    case 'humidityPct':
      return {
        threshold: { value: scales.dampHumidityPct, labelKey: 'dampFrom' },
        comfort: scales.comfortHumidityPct,
      };
  }
}

/** The stored values that the vertical axis spans: the data and the guides, with a margin. */
function getValueDomain({ measure, points }: ChartInput, { threshold, comfort }: Guides): number[] {
  const range = getValueRange(points);
  const max = Math.max(range.max, threshold?.value ?? -Infinity, comfort?.max ?? -Infinity);
  if (!isClimateMeasure(measure)) return [0, Math.max(1, max * 1.15)];

  const min = Math.min(range.min, threshold?.value ?? Infinity, comfort?.min ?? Infinity);
  return measure === 'tempC' ? [min - 1, max + 1] : [Math.max(0, min - 5), Math.min(100, max + 8)];
}

/** Hours for a day. For a week, the name of each day under the middle of its visible part. */
function listTimeTicks({ period, from, to }: ChartInput, timeScale: ScaleTime<number, number>) {
  if (period === 'day') {
    return timeScale
      .ticks(HOUR_TICK_COUNT)
      .map((time) => ({ x: timeScale(time), label: formatHour(time) }))
      .filter(({ x }) => x <= timeScale(new Date(to)) - MIN_HOUR_LABEL_MARGIN);
  }
  return eachDayOfInterval({ start: from, end: to }).flatMap((day) => {
    const startX = timeScale(day);
    const dayWidth = timeScale(endOfDay(day)) - startX;
    return dayWidth < MIN_LABELLED_DAY_WIDTH
      ? []
      : [{ x: startX + dayWidth / 2, label: format(day, 'EEE') }];
  });
}

/** The label goes along whichever edge of the zone is further from the start of the series. */
function getComfortZone(top: number, bottom: number, firstPointY = top) {
  const isSeriesLow = firstPointY > (top + bottom) / 2;
  return { top, bottom, labelY: isSeriesLow ? top + 15 : bottom - 6 };
}

/** The pixel positions and SVG paths of a chart that is `width` wide. */
export function buildChartGeometry(input: ChartInput, width: number) {
  const { measure, points, period, unit, scales } = input;
  const { left, top } = plotInsets;
  const right = width - plotInsets.right;
  const bottom = CHART_HEIGHT - plotInsets.bottom;

  const guides = scales ? getGuides(measure, scales) : {};
  const { threshold } = guides;
  // Thermal comfort is part of the subscription, as is the week.
  const comfort = period === 'week' ? guides.comfort : undefined;

  const convertValue = (value: number) => convertMeasure(measure, value, unit);
  const valueScale = scaleLinear(getValueDomain(input, { threshold, comfort }).map(convertValue), [
    bottom,
    top,
  ]);
  const timeScale = scaleTime([new Date(input.from), new Date(input.to)], [left, right]).clamp(
    true,
  );
  const getY = (value: number) => valueScale(convertValue(value));
  const getPosition = ({ at, value }: ChartPoint): [x: number, y: number] => [
    timeScale(new Date(at)),
    getY(value),
  ];

  const runs = splitAtGaps(points, input.bucketSeconds).map((run) => run.map(getPosition));
  const positions = runs.flat();
  const lines = runs.filter((run) => run.length > 1);
  const drawLine = line().curve(curveMonotoneX);
  const drawArea = area().curve(curveMonotoneX).y0(bottom);

  return {
    width,
    plot: { left, right, top, bottom },
    positions,
    linePath: lines.map((run) => drawLine(run)).join(''),
    // An area implies a baseline of zero, which only the gases have.
    areaPath: isClimateMeasure(measure) ? '' : lines.map((run) => drawArea(run)).join(''),
    isolatedPositions: runs.filter((run) => run.length === 1).flat(),
    valueTicks: valueScale
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ y: valueScale(value), label: tickFormat.format(value) })),
    timeTicks: listTimeTicks(input, timeScale),
    threshold: threshold && {
      y: getY(threshold.value),
      label: t(`measures.chart.${threshold.labelKey}`, {
        limit: formatMeasureValue(measure, threshold.value, unit),
      }),
    },
    comfortZone: comfort && getComfortZone(getY(comfort.max), getY(comfort.min), positions[0]?.[1]),
  };
}

/** The index of the point that is horizontally closest to `x`. */
export function findNearestIndex({ positions }: ChartGeometry, x: number): number {
  const distances = positions.map(([pointX]) => Math.abs(pointX - x));
  return distances.indexOf(Math.min(...distances));
}
