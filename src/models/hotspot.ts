import type { DeviceIdentity } from './api-schema';

/** The network that a device opens while it waits for Wi-Fi details. */
export function getHotspotSsid({ serial }: DeviceIdentity): string {
  return `Larum-${serial.slice(-4)}`;
}
