import { Platform } from 'react-native';

import type { Services } from '@/application/services';

import { createAxiosTransport } from './axios-transport';
import { readBuildConfig } from './build-config';
import { expoAlarmSignal } from './expo-alarm-signal';
import { expoCamera } from './expo-camera';
import { ExpoClipPlayer } from './expo-clip-player';
import { expoLocation } from './expo-location';
import { expoNetwork } from './expo-network';
import { expoPhone } from './expo-phone';
import { expoPushNotifications } from './expo-push-notifications';
import { expoSharing } from './expo-sharing';
import { createHttpProvisioner } from './http-provisioner';
import { NativeHomeMap } from './native-home-map';
import { createWifiHotspot, nativeWifiInspector } from './native-wifi';
import { secureTokenStorage } from './secure-token-storage';
import { createSentryCrashReporter } from './sentry-crash-reporter';
import { createSocketRealtime } from './socket-realtime';
import { unavailableBilling } from './unavailable-billing';

/** The real adapter of every service. */
export function createPhoneServices(serverUrl: string): Services {
  const config = readBuildConfig();
  const { version, shopUrl, termsUrl, privacyUrl } = config;
  // Google Maps crashes the app without a key. iOS uses Apple Maps, which needs none.
  const canShowMap = Platform.OS === 'ios' || config.hasGoogleMapsKey;

  return {
    appInfo: { version, shopUrl, termsUrl, privacyUrl },
    apiTransport: createAxiosTransport(serverUrl),
    realtime: createSocketRealtime(serverUrl),
    tokenStorage: secureTokenStorage,
    network: expoNetwork,
    phone: expoPhone,
    sharing: expoSharing,
    pushNotifications: expoPushNotifications,
    alarmSignal: expoAlarmSignal,
    location: expoLocation,
    camera: expoCamera,
    wifiInspector: nativeWifiInspector,
    deviceProvisioner: createHttpProvisioner(createWifiHotspot(config.deviceHotspotUrl)),
    billing: unavailableBilling,
    crashReporter: createSentryCrashReporter(config.sentryDsn),
    HomeMap: canShowMap ? NativeHomeMap : undefined,
    ClipPlayer: ExpoClipPlayer,
  };
}
