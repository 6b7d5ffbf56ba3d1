import { useAirConfidence } from '@/application/air/use-air-confidence';
import type { Device } from '@/models';
import { isUnreliable } from '@/models/device-problems';

/** As `useAirConfidence`. The air of an offline or unreliable device is not called good either. */
export function useDeviceConfidence(device: Device) {
  const confidence = useAirConfidence(device.homeId);
  const needsAttention = device.connectionLost || isUnreliable(device);
  return { ...confidence, needsAttention, canSayGood: confidence.canSayGood && !needsAttention };
}
