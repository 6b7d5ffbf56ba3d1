import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { expoPushNotifications } from './expo-push-notifications';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { CHANNEL_NOTIFICATION_SETTINGS: 'channel-settings' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  PermissionStatus: { DENIED: 'denied' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');
const { NONE, LOW, MAX } = notifications.AndroidImportance;
const audibleChannel = { importance: MAX, bypassDnd: true, sound: 'custom' };
const grantedPermission = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => {
  notifications.getPermissionsAsync.mockResolvedValue(grantedPermission);
  notifications.getNotificationChannelAsync.mockResolvedValue(audibleChannel);
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('requests critical alerts', async () => {
    await expoPushNotifications.requestPermission();

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: expect.objectContaining({ allowCriticalAlerts: true }),
    });
  });

  it.each([true, false])(
    'bypasses Do Not Disturb if allowsCriticalAlerts is true: %s',
    async (allowsCriticalAlerts) => {
      notifications.getPermissionsAsync.mockResolvedValue({
        ...grantedPermission,
        ios: { allowsCriticalAlerts },
      });

      const { bypassesDoNotDisturb } = await expoPushNotifications.getPermission();

      expect(bypassesDoNotDisturb).toBe(allowsCriticalAlerts);
    },
  );
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it.each([
    [{}, { status: 'granted', bypassesDoNotDisturb: true }],
    [{ importance: NONE }, { status: 'denied' }],
    [{ importance: LOW }, { bypassesDoNotDisturb: false }],
    [{ sound: null }, { bypassesDoNotDisturb: false }],
    [{ bypassDnd: false }, { bypassesDoNotDisturb: false }],
  ])('reads the channel setting %j as %j', async (setting, expected) => {
    notifications.getNotificationChannelAsync.mockResolvedValue({ ...audibleChannel, ...setting });

    expect(await expoPushNotifications.getPermission()).toMatchObject(expected);
  });

  it('is denied if notifications are disabled although the permission is held', async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ ...grantedPermission, status: 'denied' });

    expect((await expoPushNotifications.getPermission()).status).toBe('denied');
  });

  it('opens the settings of the alarm channel', async () => {
    await expoPushNotifications.openAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith('channel-settings', {
      extra: expect.objectContaining({ 'android.provider.extra.CHANNEL_ID': 'alarms' }),
    });
  });
});

describe('subscribeToPushes', () => {
  const data = { kind: 'alarm', eventId: 'event-id' };
  const buildNotification = (content: object) => ({ request: { identifier: 'push-id', content } });
  const tap = { notification: buildNotification({ data }) };
  const listener = jest.fn();

  it('reports the tap that started the app once', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(tap);

    expoPushNotifications.subscribeToPushes(listener);
    notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);

    expect(listener.mock.calls).toEqual([[{ data, wasTapped: true }]]);
  });

  it('reports a foreground push without its unreadable fields', () => {
    expoPushNotifications.subscribeToPushes(listener);

    notifications.addNotificationReceivedListener.mock.lastCall[0](
      buildNotification({ data: { ...data, startedAt: 'yesterday', room: 7 } }),
    );

    expect(listener.mock.calls).toEqual([[{ data, wasTapped: false }]]);
  });
});
