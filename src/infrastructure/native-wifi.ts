import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { z } from 'zod';

import type { HotspotFailure, WifiInspector } from '@/application/services/device-provisioner';
import { getHotspotSsid } from '@/models/hotspot';

import { HotspotError, type DeviceHotspot } from './http-provisioner';

// On Android this includes the time that the user takes to approve the system's dialog.
const JOIN_TIMEOUT_SECONDS = 60;

const nativeErrorSchema = z.object({ code: z.string() });

export const nativeWifiInspector: WifiInspector = {
  async getCurrentNetwork() {
    // Without the permission, the library prompts for it on iOS and can settle its promise twice.
    const { granted } = await getForegroundPermissionsAsync();
    if (!granted) throw new Error('reading the SSID requires the location permission');
    return {
      ssid: await WifiManager.getCurrentWifiSSID(),
      frequencyMhz: Platform.OS === 'android' ? await WifiManager.getFrequency() : undefined,
    };
  },
};

function convertJoinError(error: unknown): HotspotFailure {
  switch (nativeErrorSchema.safeParse(error).data?.code) {
    case 'locationPermissionMissing':
    case 'locationServicesOff':
      return 'locationRequired';
    case 'couldNotEnableWifi':
      return 'wifiDisabled';
    default:
      return 'deviceNotFound';
  }
}

async function joinNetwork(ssid: string): Promise<void> {
  if (Platform.OS === 'ios') return WifiManager.connectToSSID(ssid);

  await requestForegroundPermissionsAsync();
  await WifiManager.connectToProtectedWifiSSID({
    ssid,
    password: null,
    timeout: JOIN_TIMEOUT_SECONDS,
  });
  // Android otherwise routes requests over mobile data, because the hotspot has no internet access.
  await WifiManager.forceWifiUsageWithOptions(true, { noInternet: true });
}

async function leaveNetwork(ssid: string): Promise<void> {
  if (Platform.OS === 'ios') return WifiManager.disconnectFromSSID(ssid);

  await WifiManager.forceWifiUsageWithOptions(false, { noInternet: true });
  // Before Android 10, `disconnect` would drop the home's network after a failed join.
  await WifiManager.isRemoveWifiNetwork(ssid);
}

export function createWifiHotspot(deviceUrl: string): DeviceHotspot {
  return {
    joinHotspot: (device) =>
      joinNetwork(getHotspotSsid(device)).then(
        () => deviceUrl,
        (error: unknown) => Promise.reject(new HotspotError(convertJoinError(error))),
      ),
    // Leaving fails if the hotspot was never joined.
    leaveHotspot: (device) => leaveNetwork(getHotspotSsid(device)).catch(() => undefined),
  };
}
