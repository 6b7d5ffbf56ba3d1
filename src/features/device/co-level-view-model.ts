import { isAfter } from 'date-fns/isAfter';
import { t } from 'i18next';

import { coBandTones } from '@/components/air/band-tones';
import { formatMeasure } from '@/content/format-measure';
import { joinDetails } from '@/content/format-text';
import { formatAge, formatTime } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { CoPeak, Device, DeviceEvent, Reading } from '@/models';
import { hasProblem, isUnreliable } from '@/models/device-problems';

interface CoLevelInput {
  device: Device;
  reading?: Reading;
  /** The open CO alarm of the device. */
  alarm?: DeviceEvent;
  isCurrent: boolean;
}

interface CoLevel {
  coPpm?: number;
  meaning: string;
  /** `neutral` marks a value that is missing, old or unreliable. */
  tone: Tone;
}

export function getCoLevel(
  { device, reading, alarm, isCurrent }: CoLevelInput,
  now: Date,
): CoLevel {
  // The latest reading can predate the alarm, so only the alarm's own level is shown.
  if (alarm || hasProblem(device, 'co')) {
    return { coPpm: alarm?.coPpm, meaning: t('device.co.meanings.alarm'), tone: 'danger' };
  }
  if (device.problems.some(({ hazard }) => hazard === 'co')) {
    const coPpm = reading?.coPpm === 0 ? undefined : reading?.coPpm;
    const tone = reading?.coBand === 'high' ? 'danger' : 'warning';
    return { coPpm, meaning: t('device.co.meanings.awaitingClear'), tone };
  }
  if (!reading?.coBand) return { meaning: t('device.co.meanings.missing'), tone: 'neutral' };

  const { coPpm, coBand } = reading;
  const isUnconfirmedZero = coBand === 'none' && (!isCurrent || device.connectionLost);
  if (isAfter(now, reading.staleAt) || isUnconfirmedZero) {
    const age = formatAge(reading.at, now).toLowerCase();
    return { coPpm, meaning: t('device.co.meanings.old', { age }), tone: 'neutral' };
  }
  if (coBand === 'none' && hasProblem(device, 'coElevated')) {
    return { coPpm, meaning: t('device.co.meanings.falling'), tone: 'neutral' };
  }
  if (coBand === 'none' && isUnreliable(device)) {
    return { coPpm, meaning: t('device.co.meanings.unreliable'), tone: 'neutral' };
  }
  return { coPpm, meaning: t(`device.co.meanings.${coBand}`), tone: coBandTones[coBand] };
}

/** "24-hour peak 12 ppm · 7:10 PM". The peak is polled, so `currentPpm` can exceed it. */
export function describeCoPeak(peak: CoPeak, currentPpm = 0): string {
  const value = formatMeasure('coPpm', Math.max(peak.coPpm, currentPpm), 'celsius');
  return joinDetails(
    t('device.co.peak', { value }),
    peak.coPpm > currentPpm && formatTime(peak.at),
  );
}
