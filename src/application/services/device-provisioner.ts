import type { DeviceIdentity } from '@/models';

export interface ProvisionRequest {
  ssid: string;
  password: string;
  /** Absent when a paired device only changes its network. */
  pairingToken?: string;
}

export type ProvisionResult = 'accepted' | 'wrongPassword' | 'networkNotFound' | 'deviceNotFound';

export interface DeviceProvisioner {
  /** Sends the Wi-Fi details from the phone straight to the device. */
  provisionDevice(device: DeviceIdentity, request: ProvisionRequest): Promise<ProvisionResult>;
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
