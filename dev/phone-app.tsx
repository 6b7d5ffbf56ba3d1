import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import type { Services } from '@/application/services';
import { channelIds } from '@/infrastructure/notification-channels';
import { createPhoneServices } from '@/infrastructure/phone-services';

import { createSimulatorProvisioner, getDevStackUrls, pollSentPushes } from './stand-ins/dev-stack';
import { exampleUrls } from './stand-ins/example-urls';
import { sandboxBilling } from './stand-ins/sandbox-billing';

const { serverUrl, simulatorUrl } = getDevStackUrls(Constants.expoConfig?.hostUri ?? '');
const phoneServices = createPhoneServices(serverUrl);
const token = `dev-phone-${Constants.sessionId}`;

const services: Services = {
  ...phoneServices,
  appInfo: { ...phoneServices.appInfo, ...exampleUrls },
  pushNotifications: {
    ...phoneServices.pushNotifications,
    getToken: () => Promise.resolve({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' }),
  },
  deviceProvisioner: createSimulatorProvisioner(simulatorUrl),
  billing: sandboxBilling,
};

// What a gateway asks of iOS for each urgency. On Android the channel decides.
const presentations = {
  critical: { interruptionLevel: 'critical', sound: 'defaultCritical' },
  high: { interruptionLevel: 'timeSensitive', sound: 'water_alarm.wav' },
  normal: { interruptionLevel: 'active', sound: 'default' },
} as const;

void pollSentPushes(serverUrl, token, ({ title, body, data, urgency }) => {
  void scheduleNotificationAsync({
    content: { title, body, data, ...presentations[urgency] },
    trigger: { channelId: channelIds[urgency] },
  });
});

export default function PhoneApp() {
  return <AppRoot services={services} />;
}
