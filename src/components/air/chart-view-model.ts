import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { t } from 'i18next';

import type { ChartPeriod } from '@/application/queries/air-queries';
import { appendUnit, formatMeasure, formatRange } from '@/content/format-measure';
import { formatDay, formatTime } from '@/content/format-time';
import type { AirScales, Chart, ChartPoint, ChartSeries, Range } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';

import { bandTones, coBandTones, getConfirmedTone } from './band-tones';
import { isClimateMeasure, type Rating } from './measure-view-model';

/** One series with at least one point, and what is needed to draw and describe it. */
export interface ChartInput extends ChartSeries, Omit<Chart, 'series'> {
  period: ChartPeriod;
  unit: TemperatureUnit;
  scales?: AirScales;
  canSayGood: boolean;
}

export interface ChartReadout {
  value: string;
  rating?: Rating;
  time: string;
  /** The point that the readout describes, if it describes one. */
  point?: ChartPoint;
}

/** Splits `points` into runs of consecutive buckets. A line is never drawn between two runs. */
export function splitAtGaps(points: ChartPoint[], bucketSeconds: number): ChartPoint[][] {
  const startIndexes = points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous && differenceInSeconds(point.at, previous.at) <= bucketSeconds ? [] : [index];
  });
  return startIndexes.map((start, index) => points.slice(start, startIndexes[index + 1]));
}

export function getValueRange(points: ChartPoint[]): Range {
  const values = points.map(({ value }) => value);
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** The latest of the highest points. */
function findPeak(points: ChartPoint[]): ChartPoint {
  return points.reduce((peak, point) => (point.value >= peak.value ? point : peak));
}

function ratePoint({ band, coBand }: ChartPoint): Rating | undefined {
  if (coBand) return { label: t(`measures.coBands.${coBand}`), tone: coBandTones[coBand] };
  return band && { label: t(`measures.bands.${band}`), tone: bandTones[band] };
}

export function describePoint(
  { measure, unit, canSayGood }: ChartInput,
  point: ChartPoint,
  now: Date,
): ChartReadout {
  const rating = ratePoint(point);
  return {
    point,
    value: formatMeasure(measure, point.value, unit),
    rating: rating && { ...rating, tone: getConfirmedTone(rating.tone, canSayGood) },
    time: t('measures.chart.time', { day: formatDay(point.at, now), time: formatTime(point.at) }),
  };
}

/** The readout while no point is selected: the peak of a gas, the range of any other measure. */
export function describePeriod(input: ChartInput, now: Date): ChartReadout {
  const { measure, points, unit } = input;

  if (isClimateMeasure(measure)) {
    const range = formatRange(measure, getValueRange(points), unit);
    return { value: appendUnit(range, measure, unit), time: t('measures.chart.wholeRange') };
  }

  const peak = findPeak(points);
  const readout = describePoint(input, peak, now);
  if (peak.value === 0) return { value: readout.value, time: t('measures.chart.everyReading') };
  return { ...readout, value: t('measures.chart.peak', { value: readout.value }) };
}

/** The chart in words, for screen readers. */
export function summarizeChart(input: ChartInput, now: Date): string {
  const { measure, points, period, bucketSeconds, unit } = input;
  const peak = describePoint(input, findPeak(points), now);
  const gapCount = splitAtGaps(points, bucketSeconds).length - 1;
  const summary = t('measures.chart.summary', {
    name: t(`measures.names.${measure}`),
    period: t(`measures.chart.periods.${period}`),
    min: formatMeasure(measure, getValueRange(points).min, unit),
    max: peak.value,
    time: peak.time,
  });
  return gapCount > 0 ? `${summary} ${t('measures.chart.gaps', { count: gapCount })}` : summary;
}
