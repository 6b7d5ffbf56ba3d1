import { t } from 'i18next';

import type { DeviceEvent, ErrorCode } from '@/models';
import { getThreat } from '@/models/alarm-type';

/** The reason that `event` cannot be silenced now, or undefined if it can. */
export function getSilenceBlocker(event: DeviceEvent, isOffline: boolean): string | undefined {
  const refusal = event.canSilence ? undefined : (event.silenceRefusal ?? 'notAlarming');
  // Offline, a cached silence may have expired, but a dangerous CO level is assumed to persist.
  if (isOffline && refusal !== 'coTooHigh') return t('alarm.silence.offline');
  return refusal && t(`errors.${refusal}`);
}

/** The cause of a failed silence command, with the next step. */
export function describeSilenceFailure({ type }: DeviceEvent, reason: ErrorCode): string {
  if (reason === 'deviceRefused' && type === 'smoke') return t('alarm.silence.denseSmoke');
  if (reason === 'deviceRefused' || reason === 'notConfirmed') {
    return t(`alarm.silence.${reason}.${getThreat(type)}`);
  }
  return t(`errors.${reason}`);
}

export function getSilenceConfirmation({ type }: DeviceEvent, atHome: boolean | null | undefined) {
  if (atHome) {
    return {
      title: t('alarm.silence.confirmation.title'),
      message: t('alarm.silence.confirmation.message'),
      confirmLabel: t('alarm.silence.confirmation.confirm'),
    };
  }
  return {
    title: t(`alarm.silence.warning.${atHome === false ? 'awayTitle' : 'unknownTitle'}`),
    message: t(`alarm.silence.warning.${getThreat(type)}`),
    confirmLabel: t('alarm.silence.warning.confirm'),
    isDestructive: true,
  };
}
