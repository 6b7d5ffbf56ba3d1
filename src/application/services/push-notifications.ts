import type { PushData, PushTokenRequest } from '@/models';

import type { PermissionStatus, Unsubscribe } from './phone';

export interface PushPermission {
  status: PermissionStatus;
  /** Critical alerts on iOS; the alarm channel's Do Not Disturb override on Android. */
  bypassesDoNotDisturb: boolean;
}

export interface ReceivedPush {
  data: PushData;
  /** False for a push that arrived while the app was in the foreground. */
  wasTapped: boolean;
}

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the settings page on which alarms can be allowed through Do Not Disturb. */
  openAlarmSettings(): Promise<void>;
  getToken(): Promise<PushTokenRequest>;
  subscribeToTokenChanges(listener: (token: PushTokenRequest) => void): Unsubscribe;
  /** Reports each tap once, including the tap that started the app. */
  subscribeToPushes(listener: (push: ReceivedPush) => void): Unsubscribe;
}
