import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import type { WifiInspector } from '@/application/services/device-provisioner';
import type { DeviceIdentity } from '@/models';

import type { DeviceHotspot } from './http-provisioner';

export const nativeWifiInspector: WifiInspector = {
  getCurrentNetwork: async () => ({
    ssid: await WifiManager.getCurrentWifiSSID(),
    frequencyMhz: Platform.OS === 'android' ? await WifiManager.getFrequency() : undefined,
  }),
};

function getHotspotSsid({ serial }: DeviceIdentity): string {
  return `Larum-${serial.slice(-4)}`;
}

export function createWifiHotspot(deviceUrl: string): DeviceHotspot {
  return {
    async joinHotspot(device) {
      await WifiManager.connectToProtectedWifiSSID({
        ssid: getHotspotSsid(device),
        password: null,
      });
      return deviceUrl;
    },

    async leaveHotspot(device) {
      // Leaving fails if the hotspot was never joined or has already closed.
      await Promise.allSettled([
        Platform.OS === 'ios'
          ? WifiManager.disconnectFromSSID(getHotspotSsid(device))
          : WifiManager.disconnect(),
      ]);
    },
  };
}
