import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushNotifications, PushPermission } from '@/application/services/push-notifications';
import type { PushTokenRequest } from '@/models';
import { pushDataSchema } from '@/models/push-data';

import {
  channelIds,
  createNotificationChannels,
  inspectAlarmChannels,
} from './notification-channels';
import { convertPermission } from './permission-status';

async function getPermission(): Promise<PushPermission> {
  const permission = await Notifications.getPermissionsAsync();
  const status = convertPermission(permission);
  if (Platform.OS === 'ios') {
    return { status, bypassesDoNotDisturb: permission.ios?.allowsCriticalAlerts === true };
  }

  await createNotificationChannels();
  const { isBlocked, bypassesDoNotDisturb } = await inspectAlarmChannels();
  // Android keeps `granted` true while the app's notifications are disabled; only `status` changes.
  const isDisabled = isBlocked || permission.status === Notifications.PermissionStatus.DENIED;
  return { status: permission.granted && isDisabled ? 'denied' : status, bypassesDoNotDisturb };
}

function convertToken({ data }: Notifications.DevicePushToken): PushTokenRequest {
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

export const expoPushNotifications: PushNotifications = {
  getPermission,

  async requestPermission() {
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
    });
    return getPermission();
  },

  async openAlarmSettings() {
    if (Platform.OS === 'ios') return Linking.openSettings();
    await startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
      extra: {
        'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package,
        'android.provider.extra.CHANNEL_ID': channelIds.critical,
      },
    });
  },

  getToken: async () => convertToken(await Notifications.getDevicePushTokenAsync()),

  subscribeToTokenChanges(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },

  subscribeToPushes(listener) {
    // The tap that started the app can arrive both as the last response and as an event.
    const tappedIds = new Set<string>();

    function reportPush({ request }: Notifications.Notification, wasTapped: boolean) {
      const { data } = pushDataSchema.safeParse(request.content.data);
      if (data) listener({ data, wasTapped });
    }
    function reportTap(response: Notifications.NotificationResponse | null) {
      if (!response || tappedIds.has(response.notification.request.identifier)) return;
      tappedIds.add(response.notification.request.identifier);
      Notifications.clearLastNotificationResponse();
      reportPush(response.notification, true);
    }

    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(reportTap),
      Notifications.addNotificationReceivedListener((push) => reportPush(push, false)),
    ];
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
