import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { Urgency } from '@/models';

/** The Android channel of each urgency. A push gateway must use the same ids. */
export const channelIds = {
  critical: 'alarms',
  high: 'warnings',
  normal: 'reports',
} as const satisfies Record<Urgency, string>;

/** Android ignores later changes to a channel's importance, sound and vibration. */
export async function createNotificationChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelIds.critical, {
    name: t('readiness.channels.alarms'),
    importance: Notifications.AndroidImportance.MAX,
    bypassDnd: true,
    sound: 'smoke_alarm.wav',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync(channelIds.high, {
    name: t('readiness.channels.warnings'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: 'water_alarm.wav',
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(channelIds.normal, {
    name: t('readiness.channels.reports'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Reads back what the user has made of the two channels that carry alarms. */
export async function inspectAlarmChannels() {
  const [alarms, warnings] = await Promise.all([
    Notifications.getNotificationChannelAsync(channelIds.critical),
    Notifications.getNotificationChannelAsync(channelIds.high),
  ]);
  const { NONE, DEFAULT } = Notifications.AndroidImportance;
  return {
    isBlocked: alarms?.importance === NONE || warnings?.importance === NONE,
    // A channel below the default importance makes no sound.
    bypassesDoNotDisturb:
      alarms?.bypassDnd === true && alarms.importance >= DEFAULT && alarms.sound !== null,
  };
}
