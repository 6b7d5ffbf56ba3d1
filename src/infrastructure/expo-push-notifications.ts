import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushNotifications, PushPermission } from '@/application/services/push-notifications';
import type { PushTokenRequest } from '@/models';
import { pushDataSchema } from '@/models/push-data';

import { channelIds, createNotificationChannels } from './notification-channels';
import { convertPermission } from './permission-status';

async function getPermission(): Promise<PushPermission> {
  const permission = await Notifications.getPermissionsAsync();
  const status = convertPermission(permission);
  if (Platform.OS === 'ios') {
    return { status, bypassesDoNotDisturb: permission.ios?.allowsCriticalAlerts === true };
  }
  await createNotificationChannels();
  const channel = await Notifications.getNotificationChannelAsync(channelIds.critical);
  return { status, bypassesDoNotDisturb: channel?.bypassDnd === true };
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

  openAlarmSettings: () => Linking.openSettings(),

  getToken: async () => convertToken(await Notifications.getDevicePushTokenAsync()),

  subscribeToTokenChanges(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },

  subscribeToPushes(listener) {
    function reportPush({ request }: Notifications.Notification, wasTapped: boolean) {
      const { data } = pushDataSchema.safeParse(request.content.data);
      if (data) listener({ data, wasTapped });
    }
    function reportTap(response: Notifications.NotificationResponse | null) {
      if (!response) return;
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
    reportTap(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(reportTap),
      Notifications.addNotificationReceivedListener((push) => reportPush(push, false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
