import type {
  PushNotifications,
  PushPermission,
  ReceivedPush,
} from '@/application/services/push-notifications';

import { requestStandInPermission, useControls } from './controls';

function getPermission(): Promise<PushPermission> {
  const { notificationPermission: status, bypassesDoNotDisturb } = useControls.getState();
  return Promise.resolve({ status, bypassesDoNotDisturb });
}

export function createStandInPushNotifications(token: string) {
  const listeners = new Set<(push: ReceivedPush) => void>();

  const pushNotifications: PushNotifications = {
    getPermission,
    requestPermission: () => requestStandInPermission('notificationPermission').then(getPermission),
    openAlarmSettings: () => Promise.resolve(),
    getToken: () => Promise.resolve({ token, platform: 'ios' }),
    subscribeToTokenChanges: () => () => undefined,
    subscribeToPushes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    pushNotifications,
    deliverPush: (push: ReceivedPush) => listeners.forEach((listener) => listener(push)),
  };
}
