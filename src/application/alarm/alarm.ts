import type { DeviceEvent, PushData } from '@/models';
import { isAlarmType, type AlarmType } from '@/models/alarm-type';

/** What the phone knows of an alarm or a warning: its Event, or only the data of its push. */
export interface Alarm extends Partial<DeviceEvent>, Pick<PushData, 'homeName' | 'homeAddress'> {
  id: string;
  type: AlarmType;
  notificationSequence: number;
}

function parseInteger(text: string | undefined): number | undefined {
  const value = Number.parseInt(text ?? '', 10);
  return Number.isNaN(value) ? undefined : value;
}

export function convertPush(data: PushData): Alarm | undefined {
  const { kind, eventId, eventType, coPpm, notificationSequence, ...details } = data;
  if (kind !== 'alarm' || !eventId || !isAlarmType(eventType)) return undefined;
  return {
    ...details,
    id: eventId,
    type: eventType,
    coPpm: parseInteger(coPpm),
    notificationSequence: parseInteger(notificationSequence) ?? 0,
  };
}

function convertEvent(event: DeviceEvent | undefined): Alarm | undefined {
  if (!event || !isAlarmType(event.type)) return undefined;
  return { ...event, type: event.type, notificationSequence: event.notificationSequence ?? 0 };
}

export function convertEvents(events: DeviceEvent[] = []): Alarm[] {
  return events.flatMap((event) => convertEvent(event) ?? []);
}

/** `event`, unless `alarm` is from a later notification, as when a re-alarm follows a cached silence. */
export function getNewerAlarm(alarm?: Alarm, event?: DeviceEvent): Alarm | undefined {
  const stored = convertEvent(event);
  if (!alarm || !stored) return alarm ?? stored;
  return alarm.notificationSequence > stored.notificationSequence ? alarm : stored;
}

/** Whether `alarm` is neither silenced nor ended. */
export function isActive({ endedAt, phase }: Alarm): boolean {
  return !endedAt && phase !== 'silenced';
}
