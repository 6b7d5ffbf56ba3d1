import type {
  PushNotifications,
  PushPermission,
  ReceivedPush,
} from '@/application/services/push-notifications';

import { requestStandInPermission, setControls, useControls } from './controls';

function getPermission(): Promise<PushPermission> {
  const { notificationPermission: status, bypassesDoNotDisturb } = useControls.getState();
  return Promise.resolve({ status, bypassesDoNotDisturb });
}

/** The simulated user flips the switch in the phone's settings if they grant permissions. */
function openAlarmSettings(): Promise<void> {
  setControls({ bypassesDoNotDisturb: useControls.getState().permissionAnswer === 'granted' });
  return Promise.resolve();
}

export function createStandInPushNotifications(token: string) {
  const listeners = new Set<(push: ReceivedPush) => void>();
  let launchPush: ReceivedPush | undefined;

  const pushNotifications: PushNotifications = {
    getPermission,
    requestPermission: () => requestStandInPermission('notificationPermission').then(getPermission),
    openAlarmSettings,
    getToken: () => Promise.resolve({ token, platform: 'ios' }),
    subscribeToTokenChanges: () => () => undefined,
    subscribeToPushes(listener) {
      listeners.add(listener);
      if (launchPush) listener(launchPush);
      launchPush = undefined;
      return () => listeners.delete(listener);
    },
  };

  /** A tap before the first subscription is the one that started the app. */
  function deliverPush(push: ReceivedPush) {
    if (listeners.size === 0 && push.wasTapped) launchPush = push;
    listeners.forEach((listener) => listener(push));
  }

  return { pushNotifications, deliverPush };
}
