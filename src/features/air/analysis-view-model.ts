import { t } from 'i18next';

import { getConfirmedTone } from '@/components/air/band-tones';
import { formatMeasure } from '@/content/format-measure';
import { formatList } from '@/content/format-text';
import type { Tone } from '@/design-system';
import type { MoldBand, MoldRisk, ThermalComfort } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';

const moldBandTones: Record<MoldBand, Tone> = { low: 'good', medium: 'warning', high: 'danger' };

function describeDampHours(
  { dampHourCount: count, hours, dampestPeriod }: MoldRisk,
  measuredHourCount: number,
): string {
  const coverage = measuredHourCount === hours.length ? 'full' : 'partial';
  const window = t(`air.mold.window.${coverage}`, { count: measuredHourCount });

  if (count === 0) return t('air.mold.neverDamp', { window });
  if (!dampestPeriod) return t('air.mold.damp', { count, window });
  return t('air.mold.dampInPeriod', {
    count,
    window,
    period: t(`air.mold.periods.${dampestPeriod}`),
  });
}

function getMoldAdvice({ band, dampestPeriod }: MoldRisk): string {
  if (band === 'medium' && dampestPeriod) return t(`air.mold.periodAdvice.${dampestPeriod}`);
  return t(`air.mold.advice.${band}`);
}

export function getMoldView(risk: MoldRisk, measuredHourCount: number, canSayGood: boolean) {
  const bandLabel = t(`air.mold.bands.${risk.band}`);
  const trendLabel = risk.trend && t(`air.mold.trends.${risk.trend}`);
  const description = `${describeDampHours(risk, measuredHourCount)} ${getMoldAdvice(risk)}`;
  const spokenParts = [
    t('air.mold.title'),
    `${risk.score} ${t('air.mold.outOf')}`,
    bandLabel,
    trendLabel,
    description,
  ];

  return {
    tone: getConfirmedTone(moldBandTones[risk.band], canSayGood),
    bandLabel,
    trendLabel,
    description,
    spokenLabel: spokenParts.filter(Boolean).join(', '),
  };
}

/** The rows of the analysis: how many hours were damp, when, and the trend. */
export function listMoldFacts(
  { dampHourCount, dampestPeriod, trend }: MoldRisk,
  measuredHourCount: number,
) {
  const facts: { title: string; value: string }[] = [
    {
      title: t('air.mold.analysis.dampHours'),
      value: t('air.mold.analysis.dampHoursValue', {
        damp: dampHourCount,
        measured: measuredHourCount,
      }),
    },
  ];
  if (dampHourCount > 0) {
    const value = dampestPeriod
      ? t('air.mold.analysis.mostly', { period: t(`air.mold.periods.${dampestPeriod}`) })
      : t('air.mold.analysis.noPattern');
    facts.push({ title: t('air.mold.analysis.when'), value });
  }
  if (trend)
    facts.push({ title: t('air.mold.analysis.trend'), value: t(`air.mold.trends.${trend}`) });
  return facts;
}

interface ComfortView {
  tone: Tone;
  title: string;
  detail: string;
  advice?: string;
}

export function getComfortView(
  comfort: ThermalComfort | undefined,
  canSayGood: boolean,
  unit: TemperatureUnit,
): ComfortView {
  if (!comfort) return { tone: 'neutral', ...t('air.comfort.unknown', { returnObjects: true }) };

  const detail = t('air.comfort.values', {
    temperature: formatMeasure('tempC', comfort.tempC, unit),
    humidity: formatMeasure('humidityPct', comfort.humidityPct, unit),
  });
  if (comfort.comfortable) {
    return {
      tone: getConfirmedTone('good', canSayGood),
      title: t('air.comfort.comfortable'),
      advice: t('air.comfort.advice.comfortable'),
      detail,
    };
  }

  const causeLabels = comfort.causes.map((cause, index) => {
    const label = t(`air.comfort.causes.${cause}`);
    return index === 0 ? label : label.toLowerCase();
  });
  const advice = comfort.causes.map((cause) => t(`air.comfort.advice.${cause}`)).join(' ');
  return { tone: 'warning', title: formatList(causeLabels), detail, advice };
}
