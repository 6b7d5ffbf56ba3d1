import { t } from 'i18next';

import type { Freshness } from '@/application/connectivity/use-freshness';
import { coBandTones } from '@/components/air/band-tones';
import { getDeviceStatus } from '@/components/device/device-status';
import { joinDetails } from '@/content/format-text';
import { formatAge, formatTimeOrDate } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { Device, Reading } from '@/models';
import { hasProblem, isUnreliable } from '@/models/device-problems';

/** The verdict for a device that is not alarming. It rules hazards out only on current data. */
export function getHeadline(
  device: Device,
  reading: Reading | undefined,
  freshness: Freshness,
): string {
  if (hasProblem(device, 'awaitingClear')) return t('device.headlines.notClear');
  if (hasProblem(device, 'coElevated')) return t('device.headlines.coDetected');
  if (isUnreliable(device)) return t('device.headlines.unreliable');
  if (device.connectionLost) return t('device.headlines.offline');
  if (freshness !== 'current') return t(`device.headlines.${freshness}`);
  if (reading?.coPpm) return t('device.headlines.coDetected');
  if (device.state === 'testing') return t('device.headlines.testing');

  const hazards = device.capabilities.hazards
    .map((hazard) => t(`device.headlines.hazards.${hazard}`))
    .join(t('device.headlines.hazardSeparator'));
  return t('device.headlines.clear', { hazards });
}

function describeCheckIn({ lastSeenAt, problems }: Device, isCurrent: boolean, now: Date) {
  if (!lastSeenAt) return undefined;
  const age = formatAge(lastSeenAt, now).toLowerCase();
  // After the name of a problem, a bare age would read as the age of the problem.
  if (problems.length > 0) return t('device.lastSeen', { age });
  return isCurrent ? age : formatTimeOrDate(lastSeenAt, now);
}

/** "Online · 2 min ago" */
export function getStatusLine(device: Device, freshness: Freshness, now: Date) {
  const isCurrent = freshness === 'current';
  const { label, tone } = getDeviceStatus(device, isCurrent);
  return { label: joinDetails(label, describeCheckIn(device, isCurrent, now)), tone };
}

/** The colour of the illustration's light. Any carbon monoxide overrides `statusTone`. */
export function getLightTone(statusTone: Tone, reading: Reading | undefined): Tone {
  const coBand = reading?.coBand ?? 'none';
  return coBand === 'none' ? statusTone : coBandTones[coBand];
}
