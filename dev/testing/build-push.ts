import type { DeviceEvent, PushData } from '@/models';

import { defaultHome } from '../in-memory-api/builders';

/** The data of the push that the server sends for `event`. */
export function buildAlarmPush(event: DeviceEvent): PushData {
  const { id, type, homeId, deviceId, deviceName, room, startedAt } = event;
  return {
    kind: 'alarm',
    eventId: id,
    eventType: type,
    homeId,
    homeName: defaultHome.name,
    homeAddress: defaultHome.address,
    deviceId,
    deviceName,
    room,
    startedAt,
    coPpm: event.coPpm?.toString(),
    notificationSequence: event.notificationSequence?.toString(),
  };
}
