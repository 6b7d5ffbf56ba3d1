import type { Measure } from '@/models';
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

/** "21.4 °C", "46%" or "142 ppb" */
export function formatMeasure(measure: Measure, value: number, unit: TemperatureUnit): string {
  const separator = measure === 'humidityPct' ? '' : ' ';
  return formatMeasureValue(measure, value, unit) + separator + getMeasureUnit(measure, unit);
}
