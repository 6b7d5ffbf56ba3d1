import { t } from 'i18next';

import type { Measure, Range } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';

const fixedUnits = { coPpm: 'ppm', co2eqPpm: 'ppm', tvocPpb: 'ppb', humidityPct: '%' };

const wholeFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

/** Converts a stored value to the displayed unit. Only temperatures change. */
export function convertMeasure(measure: Measure, value: number, unit: TemperatureUnit): number {
  return measure === 'tempC' && unit === 'fahrenheit' ? (value * 9) / 5 + 32 : value;
}

/** "21.4" or "1,240" */
export function formatMeasureValue(measure: Measure, value: number, unit: TemperatureUnit): string {
  if (measure !== 'tempC') return wholeFormat.format(value);
  // Rounded first, because `toFixed` writes -0.04 as "-0.0".
  return (Math.round(convertMeasure(measure, value, unit) * 10) / 10).toFixed(1);
}

export function getMeasureUnit(measure: Measure, unit: TemperatureUnit): string {
  if (measure !== 'tempC') return fixedUnits[measure];
  return unit === 'fahrenheit' ? '°F' : '°C';
}

export function appendUnit(text: string, measure: Measure, unit: TemperatureUnit): string {
  const separator = measure === 'humidityPct' ? '' : ' ';
  return text + separator + getMeasureUnit(measure, unit);
}

/** "21.4 °C", "46%" or "142 ppb" */
export function formatMeasure(measure: Measure, value: number, unit: TemperatureUnit): string {
  return appendUnit(formatMeasureValue(measure, value, unit), measure, unit);
}

/** "19.8–22.6", or "-4.0 to 2.5" where a dash would read as a minus sign. */
export function formatRange(measure: Measure, range: Range, unit: TemperatureUnit): string {
  const min = formatMeasureValue(measure, range.min, unit);
  const max = formatMeasureValue(measure, range.max, unit);
  if (min === max) return min;
  return min.startsWith('-') ? t('measures.range', { min, max }) : `${min}–${max}`;
}
