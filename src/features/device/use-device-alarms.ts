import { useOpenAlarmsQuery } from '@/application/queries/event-queries';
import type { DeviceEvent } from '@/models';

/** The open hazard Events of one device, most urgent first. */
export function useDeviceAlarms(deviceId: string): DeviceEvent[] {
  return useOpenAlarmsQuery().data?.filter((alarm) => alarm.deviceId === deviceId) ?? [];
}
