import { joinDetails } from '@/content/format-text';
import type { Device } from '@/models';

/** The room of `device`, with its name if another of `devices` is in the same room. */
export function getRoomLabel(device: Device, devices: Device[]): string {
  const isRoomShared = devices.some(({ id, room }) => id !== device.id && room === device.room);
  return joinDetails(device.room, isRoomShared && device.name);
}
