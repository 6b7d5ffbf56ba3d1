import type { DeviceIdentity } from '@/models';

export interface WifiCredentials {
  ssid: string;
  password: string;
}

export interface ProvisionRequest extends WifiCredentials {
  /** Absent when a paired device only changes its network. */
  pairingToken?: string;
}

/** Why the phone could not join the hotspot. Android requires location access to join one. */
export type HotspotFailure = 'deviceNotFound' | 'wifiDisabled' | 'locationRequired';

export type ProvisionFailure = HotspotFailure | 'wrongPassword' | 'networkNotFound';

export interface DeviceProvisioner {
  /** Sends the Wi-Fi details from the phone straight to the device. Never rejects. */
  provisionDevice(
    device: DeviceIdentity,
    request: ProvisionRequest,
    signal: AbortSignal,
  ): Promise<'accepted' | ProvisionFailure>;
}

export interface WifiNetwork {
  ssid: string;
  /** Known on Android only. */
  frequencyMhz?: number;
}

export interface WifiInspector {
  /** Rejects if the phone is not on Wi-Fi or does not reveal the network. */
  getCurrentNetwork(): Promise<WifiNetwork>;
}
