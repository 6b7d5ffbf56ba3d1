import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { t } from 'i18next';

import { bandTones } from '@/components/air/band-tones';
import {
  appendUnit,
  convertMeasure,
  formatMeasure,
  formatMeasureValue,
} from '@/content/format-measure';
import { formatWeek } from '@/content/format-period';
import { formatTime } from '@/content/format-time';
import type { ReportMetrics, Statistics, WeeklyReport } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';

type Metric = keyof ReportMetrics;

export interface MetricRow {
  name: string;
  min: string;
  /** With its unit. */
  avg: string;
  max: string;
  change?: { direction: 'up' | 'down' | 'none'; label: string };
  /** The row as prose, for screen readers and for sharing. */
  description: string;
}

const displayedMetrics: Metric[] = [
  'tempC',
  'humidityPct',
  'tvocPpb',
  'moldRisk',
  'thermalComfort',
];

const metricNameKeys = {
  tempC: 'measures.names.tempC',
  humidityPct: 'measures.names.humidityPct',
  tvocPpb: 'measures.names.tvocPpb',
  moldRisk: 'air.mold.title',
  thermalComfort: 'air.comfort.title',
} as const;

function formatMetricValue(metric: Metric, value: number, unit: TemperatureUnit): string {
  if (metric === 'moldRisk' || metric === 'thermalComfort') return String(Math.round(value));
  return formatMeasureValue(metric, value, unit);
}

function appendMetricUnit(text: string, metric: Metric, unit: TemperatureUnit): string {
  if (metric === 'moldRisk') return text;
  return metric === 'thermalComfort' ? `${text}%` : appendUnit(text, metric, unit);
}

/** The size of a change with its unit, or undefined if it rounds to zero. */
function formatChangeAmount(
  metric: Metric,
  change: number,
  unit: TemperatureUnit,
): string | undefined {
  if (metric === 'tempC') {
    // A difference of temperatures converts without the offset of the Fahrenheit scale.
    const degrees = Math.abs(
      convertMeasure(metric, change, unit) - convertMeasure(metric, 0, unit),
    ).toFixed(1);
    return Number(degrees) === 0 ? undefined : appendUnit(degrees, metric, unit);
  }
  const count = Math.round(Math.abs(change));
  if (count === 0) return undefined;
  return metric === 'tvocPpb' ? formatMeasure(metric, count, unit) : t('reports.points', { count });
}

function describeChange(
  metric: Metric,
  change: number,
  unit: TemperatureUnit,
): MetricRow['change'] {
  const amount = formatChangeAmount(metric, change, unit);
  if (!amount) return { direction: 'none', label: t('reports.change.none') };
  const direction = change > 0 ? 'up' : 'down';
  return { direction, label: t(`reports.change.${direction}`, { amount }) };
}

function getMetricRow(
  metric: Metric,
  statistics: Statistics | undefined,
  unit: TemperatureUnit,
): MetricRow {
  const name = t(metricNameKeys[metric]);
  if (!statistics) {
    return {
      name,
      min: '–',
      avg: t('reports.noData'),
      max: '–',
      description: t('reports.noStatistics', { name }),
    };
  }

  const values = {
    name,
    min: formatMetricValue(metric, statistics.min, unit),
    avg: appendMetricUnit(formatMetricValue(metric, statistics.avg, unit), metric, unit),
    max: formatMetricValue(metric, statistics.max, unit),
  };
  const change =
    statistics.change === undefined ? undefined : describeChange(metric, statistics.change, unit);
  const sentences = [
    t('reports.statistics', values),
    change && t('reports.statisticsChange', { change: change.label }),
  ];
  return { ...values, change, description: sentences.filter(Boolean).join(' ') };
}

export function listMetricRows(report: WeeklyReport, unit: TemperatureUnit): MetricRow[] {
  return displayedMetrics.map((metric) => getMetricRow(metric, report.metrics[metric], unit));
}

/** "Comfortable 84% of the time", followed by the change if `comfort` has one. */
function describeComfort(comfort: Statistics | undefined): string {
  if (!comfort) return t('reports.comfort.unknown');
  const { avg, change = 0 } = comfort;
  const summary = t('reports.comfort.summary', { percent: Math.round(avg) });
  const count = Math.round(Math.abs(change));
  if (count === 0) return summary;
  return t(change > 0 ? 'reports.comfort.up' : 'reports.comfort.down', { summary, count });
}

export function getReportSummary({ weekStart, band, metrics }: WeeklyReport, now: Date) {
  return {
    tone: bandTones[band],
    eyebrow: formatWeek(weekStart, now),
    title: t(`reports.bands.${band}`),
    detail: describeComfort(metrics.thermalComfort),
  };
}

export function listObservations(report: WeeklyReport): { title: string; message: string }[] {
  const { observations, band, weekStart } = report;
  if (observations.length === 0 && band !== 'good')
    return [t('reports.noPattern', { returnObjects: true })];

  return observations.map(({ kind, room, hourOfDay = 0, dayCount = 0, hourCount = 0 }) => {
    const hour = formatTime(setHours(parseISO(weekStart), hourOfDay));
    return {
      title: t(`reports.observations.${kind}.title`, { room, hour, dayCount, hourCount }),
      message: t(`reports.observations.${kind}.message`),
    };
  });
}

/** The report as plain text for the share sheet. */
export function formatReportText(
  report: WeeklyReport,
  homeName: string,
  unit: TemperatureUnit,
  now: Date,
): string {
  const { eyebrow: week, title, detail } = getReportSummary(report, now);
  const paragraphs = [
    t('reports.shareHeading', { home: homeName, week }),
    `${title}. ${detail}.`,
    listMetricRows(report, unit)
      .map((row) => row.description)
      .join('\n'),
    ...listObservations(report).map(
      (observation) => `${observation.title}. ${observation.message}`,
    ),
  ];
  return paragraphs.join('\n\n');
}
