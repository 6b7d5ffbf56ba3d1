import { t } from 'i18next';

import type { Tone } from '@/design-system';
import type { Device, StatusLevel } from '@/models';

const levelTones: Record<StatusLevel, Tone> = {
  good: 'good',
  warning: 'warning',
  alarm: 'danger',
  inactive: 'neutral',
};

/**
 * The short status of a device. `isCurrent` is false when the data is from the cache, where
 * a healthy device turns grey and a problem keeps its colour.
 */
export function getDeviceStatus(device: Device, isCurrent: boolean): { label: string; tone: Tone } {
  const { state, level, problems } = device;
  const [problem] = problems;

  if (state === 'silenced') return { label: t('deviceStatus.silenced'), tone: 'warning' };
  if (state === 'pairing') return { label: t('deviceStatus.pairing'), tone: 'info' };
  if (state === 'retired') return { label: t('deviceStatus.retired'), tone: 'neutral' };
  if (state === 'testing' && isCurrent) return { label: t('deviceStatus.testing'), tone: 'info' };
  if (problem)
    return { label: t(`deviceStatus.problems.${problem.kind}`), tone: levelTones[level] };
  if (!isCurrent) return { label: t('deviceStatus.wasOnline'), tone: 'neutral' };
  return { label: t('deviceStatus.online'), tone: levelTones[level] };
}
