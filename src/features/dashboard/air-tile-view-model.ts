import { isAfter } from 'date-fns/isAfter';
import { t } from 'i18next';

import { bandTones } from '@/components/air/band-tones';
import { formatMeasure } from '@/content/format-measure';
import { joinDetails } from '@/content/format-text';
import { formatAge } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { Measure, Reading } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';

interface AirTileInput {
  room: string;
  reading?: Reading;
  canSayGood: boolean;
  unit: TemperatureUnit;
}

function describeValues(reading: Reading, unit: TemperatureUnit): string {
  function formatValue(measure: Measure) {
    const value = reading[measure];
    return value === undefined ? undefined : formatMeasure(measure, value, unit);
  }
  const { worstMeasure } = reading;
  const gas = worstMeasure === 'coPpm' || worstMeasure === 'co2eqPpm' ? worstMeasure : 'tvocPpb';
  const gasValue = formatValue(gas);

  return joinDetails(
    formatValue('tempC'),
    formatValue('humidityPct'),
    gasValue && `${t(`dashboard.air.gases.${gas}`)} ${gasValue}`,
  );
}

export function getAirTile(
  { room, reading, canSayGood, unit }: AirTileInput,
  now: Date,
): { tone: Tone; title: string; subtitle: string } {
  const unrated = { tone: 'neutral', title: t('dashboard.air.unrated', { room }) } as const;
  if (!reading) return { ...unrated, subtitle: t('dashboard.air.noReading') };

  const subtitle = describeValues(reading, unit);
  if (isAfter(now, reading.staleAt)) {
    return { ...unrated, subtitle: joinDetails(subtitle, formatAge(reading.at, now)) };
  }

  const band = reading.airBand;
  if (!band || (band === 'good' && !canSayGood)) return { ...unrated, subtitle };
  return { tone: bandTones[band], title: t(`dashboard.air.${band}`, { room }), subtitle };
}
