import { t } from 'i18next';

import { formatTime, formatTimeOrDate } from '@/content/format-time';
import { hazardValues, type Device, type DeviceEvent, type Hazard } from '@/models';

export interface AlarmView {
  hazard: Hazard;
  eventId: string;
  isSilenced: boolean;
  detail: string;
}

function getDetail(
  device: Device,
  startedAt: string,
  silencedUntil: string | undefined,
  now: Date,
) {
  if (device.connectionLost) return t('device.alarm.connectionLost');
  if (silencedUntil) return t('device.alarm.silencedUntil', { time: formatTime(silencedUntil) });
  return t('device.alarm.started', { time: formatTimeOrDate(startedAt, now) });
}

/** The device and its Events arrive separately, so a hazard in either one counts. */
export function listAlarmViews(device: Device, alarms: DeviceEvent[], now: Date): AlarmView[] {
  return hazardValues.flatMap((hazard) => {
    const alarm = alarms.find(({ type }) => type === hazard);
    const problem = device.problems.find(({ kind }) => kind === hazard);
    const eventId = alarm?.id ?? problem?.eventId;
    const startedAt = alarm?.startedAt ?? problem?.since;
    if (!eventId || !startedAt) return [];

    return {
      hazard,
      eventId,
      isSilenced: alarm?.phase === 'silenced',
      detail: getDetail(device, startedAt, alarm?.silencedUntil, now),
    };
  });
}
