import { isAfter } from 'date-fns/isAfter';
import { t } from 'i18next';

import {
  formatMeasure,
  formatMeasureValue,
  formatRange,
  getMeasureUnit,
} from '@/content/format-measure';
import { formatAge } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { AirBand, AirSummary, Measure, Reading } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';

import { bandTones, getConfirmedTone } from './band-tones';

export type ClimateMeasure = 'tempC' | 'humidityPct';
export type BandedMeasure = 'tvocPpb' | 'co2eqPpm';
export type TileMeasure = ClimateMeasure | BandedMeasure;

export interface Rating {
  label: string;
  tone: Tone;
}

interface MeasureInput {
  reading?: Reading;
  summary?: AirSummary;
  /** False during an alarm or while the data is unconfirmed. */
  canSayGood: boolean;
  unit: TemperatureUnit;
}

export interface MeasureView {
  measure: TileMeasure;
  name: string;
  value?: number;
  valueText: string;
  unitText?: string;
  /** The value is missing or old. */
  isMuted: boolean;
  band?: AirBand;
  rating?: Rating;
  /** Today's range, the age of an old value, or the absence of a value. */
  caption?: string;
  spokenLabel: string;
}

const tileMeasures: TileMeasure[] = ['tempC', 'humidityPct', 'tvocPpb', 'co2eqPpm'];
const bandFields = { tvocPpb: 'tvocBand', co2eqPpm: 'co2eqBand' } as const;

export function isClimateMeasure(measure: Measure): measure is ClimateMeasure {
  return measure === 'tempC' || measure === 'humidityPct';
}

function assessValue(
  measure: TileMeasure,
  { reading, summary, canSayGood, unit }: MeasureInput,
  now: Date,
): Pick<MeasureView, 'isMuted' | 'band' | 'rating' | 'caption'> {
  if (reading?.[measure] === undefined) return { isMuted: true, caption: t('measures.noReading') };
  if (isAfter(now, reading.staleAt)) return { isMuted: true, caption: formatAge(reading.at, now) };

  if (isClimateMeasure(measure)) {
    const range = summary?.[measure];
    if (!range) return { isMuted: false };
    // The summary is polled, so a live value can lie outside it.
    const value = reading[measure];
    const liveRange = { min: Math.min(range.min, value), max: Math.max(range.max, value) };
    const rangeText = formatRange(measure, liveRange, unit);
    const isUnchanged = rangeText === formatMeasureValue(measure, value, unit);
    return {
      isMuted: false,
      caption: isUnchanged
        ? t('measures.unchangedToday')
        : t('measures.today', { range: rangeText }),
    };
  }

  const band = reading[bandFields[measure]];
  const rating = band && {
    label: t(`measures.bands.${band}`),
    tone: getConfirmedTone(bandTones[band], canSayGood),
  };
  return { isMuted: false, band, rating };
}

function getMeasureView(measure: TileMeasure, input: MeasureInput, now: Date): MeasureView {
  const { reading, unit } = input;
  const name = t(`measures.names.${measure}`);
  const value = reading?.[measure];
  const hasValue = value !== undefined;
  const assessment = assessValue(measure, input, now);
  const spokenParts = [
    name,
    hasValue && formatMeasure(measure, value, unit),
    assessment.rating?.label,
    assessment.caption,
  ];

  return {
    ...assessment,
    measure,
    name,
    value,
    valueText: hasValue ? formatMeasureValue(measure, value, unit) : '–',
    unitText: hasValue ? getMeasureUnit(measure, unit) : undefined,
    spokenLabel: spokenParts.filter(Boolean).join(', '),
  };
}

/** One view for each of `supportedMeasures` except carbon monoxide, in display order. */
export function listMeasureViews(
  supportedMeasures: Measure[],
  input: MeasureInput,
  now: Date,
): MeasureView[] {
  return tileMeasures
    .filter((measure) => supportedMeasures.includes(measure))
    .map((measure) => getMeasureView(measure, input, now));
}
