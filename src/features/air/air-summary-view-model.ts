import { isAfter } from 'date-fns/isAfter';
import type { Href } from 'expo-router';
import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';

import type { OpenHazard } from '@/application/air/use-air-confidence';
import { findCoDetection, type CoDetection } from '@/application/air/use-co-detection';
import type { Freshness } from '@/application/connectivity/use-freshness';
import { bandTones } from '@/components/air/band-tones';
import { eventAppearances } from '@/components/events/event-appearance';
import { formatMeasure } from '@/content/format-measure';
import { formatAge } from '@/content/format-time';
import type { IconComponent, Tone } from '@/design-system';
import type { Reading } from '@/models';
import type { TemperatureUnit } from '@/store/preferences-store';

export interface AirSummaryInput {
  /** The latest reading of the displayed room. */
  reading?: Reading;
  freshness: Freshness;
  openHazard?: OpenHazard;
  coDetection?: CoDetection;
  canSayGood: boolean;
  /** The displayed device is offline or unreliable. */
  needsAttention?: boolean;
  unit: TemperatureUnit;
}

interface AirSummaryView {
  tone: Tone;
  icon: IconComponent;
  eyebrow: string;
  title: string;
  detail: string;
  action?: { label: string; href: Href };
}

function describeAge(key: 'updated' | 'lastReading', at: string, now: Date): string {
  return t(`air.summary.${key}`, { age: formatAge(at, now).toLowerCase() });
}

function getDeviceAction(deviceId: string): AirSummaryView['action'] {
  return { label: t('air.summary.openDevice'), href: `/devices/${deviceId}` };
}

function describeHazard({ hazard, room, eventId }: OpenHazard): AirSummaryView {
  return {
    tone: 'danger',
    icon: eventAppearances[hazard].icon,
    eyebrow: t('air.summary.hazard.eyebrow'),
    title: t(`common.hazards.${hazard}`),
    detail: t('air.summary.hazard.detail', { room }),
    action: eventId
      ? { label: t('air.summary.hazard.action'), href: `/alarm/${eventId}` }
      : undefined,
  };
}

function describeCo(
  { deviceId, room, coPpm, coBand, at }: CoDetection,
  unit: TemperatureUnit,
  now: Date,
): AirSummaryView {
  return {
    tone: coBand === 'low' ? 'warning' : 'danger',
    icon: eventAppearances.co.icon,
    eyebrow: describeAge('updated', at, now),
    title: t('common.hazards.co'),
    detail: t(`air.summary.co.${coBand}`, { level: formatMeasure('coPpm', coPpm, unit), room }),
    action: getDeviceAction(deviceId),
  };
}

const unratedIcons = {
  stale: Clock,
  unrated: Hourglass,
  withheld: Wind,
  unreliable: TriangleAlert,
  checking: Hourglass,
  unreachable: CloudOff,
};

function describeUnrated(
  reason: keyof typeof unratedIcons,
  { at, deviceId }: Reading,
  now: Date,
): AirSummaryView {
  const isDeviceProblem = reason === 'stale' || reason === 'unreliable';
  return {
    ...t(`air.summary.${reason}`, { returnObjects: true }),
    tone: 'neutral',
    icon: unratedIcons[reason],
    eyebrow: describeAge('lastReading', at, now),
    action: isDeviceProblem ? getDeviceAction(deviceId) : undefined,
  };
}

function describeReading(
  reading: Reading,
  { freshness, canSayGood, needsAttention }: AirSummaryInput,
  now: Date,
): AirSummaryView {
  const { airBand, worstMeasure, tvocBand, co2eqBand } = reading;

  if (isAfter(now, reading.staleAt)) {
    return describeUnrated(freshness === 'current' ? 'stale' : freshness, reading, now);
  }
  // The absence of CO alone does not make air good.
  if (!airBand || (!tvocBand && !co2eqBand)) return describeUnrated('unrated', reading, now);
  if (airBand === 'good' && !canSayGood) {
    const reason = needsAttention ? 'unreliable' : 'withheld';
    return describeUnrated(freshness === 'current' ? reason : freshness, reading, now);
  }

  const gas = worstMeasure === 'co2eqPpm' ? worstMeasure : 'tvocPpb';
  return {
    tone: bandTones[airBand],
    icon: airBand === 'good' ? Leaf : Wind,
    eyebrow: describeAge('updated', reading.at, now),
    title: t(`air.summary.titles.${airBand}`),
    detail: airBand === 'good' ? t('air.summary.good') : t(`measures.bandAdvice.${gas}.${airBand}`),
  };
}

/** The rating of a room's air. An alarm, or CO in any room, takes precedence over it. */
export function getAirSummary(input: AirSummaryInput, now: Date): AirSummaryView {
  const { reading, openHazard, coDetection, unit } = input;
  // A water alarm must not hide a CO level.
  const isWaterHazard = openHazard?.hazard === 'leak' || openHazard?.hazard === 'freeze';
  if (coDetection && (!openHazard || isWaterHazard)) return describeCo(coDetection, unit, now);
  if (openHazard) return describeHazard(openHazard);
  if (reading) return describeReading(reading, input, now);
  return {
    ...t('air.summary.noReading', { returnObjects: true }),
    tone: 'neutral',
    icon: Hourglass,
  };
}

/** The rating of `room` in a list of rooms, which reports only its own CO. */
export function getRoomRating(room: string, input: AirSummaryInput, now: Date): AirSummaryView {
  const coDetection = findCoDetection([{ room, latestReading: input.reading }], now);
  return getAirSummary({ ...input, coDetection }, now);
}
