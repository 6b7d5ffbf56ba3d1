import type { DeviceSettings } from '../schemas';
import type { SimulatedDevice } from '../simulated-device';
import type { ControlRequest } from './controls';

export function getDeviceUrl(device: SimulatedDevice) {
  return `/api/devices/${device.identity.serial}`;
}

export function createSettingsRequest(
  device: SimulatedDevice,
  body?: Partial<DeviceSettings>,
): ControlRequest {
  return { method: 'PATCH', url: getDeviceUrl(device), body };
}
