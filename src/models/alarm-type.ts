import { hazardValues, type EventType } from './api-schema';

/** The Event types that have an Alarm Screen, most urgent first. */
const alarmTypes = [...hazardValues, 'coElevated', 'iaqPoor'] as const;

export type AlarmType = (typeof alarmTypes)[number];

export function isAlarmType(type: EventType | undefined): type is AlarmType {
  return alarmTypes.some((alarmType) => alarmType === type);
}

export function isMoreUrgent(type: AlarmType, otherType: AlarmType): boolean {
  return alarmTypes.indexOf(type) < alarmTypes.indexOf(otherType);
}

/** Whether `type` can kill, which decides the advice for it. */
export function getThreat(type: EventType): 'life' | 'property' {
  return type === 'smoke' || type === 'co' || type === 'coElevated' ? 'life' : 'property';
}
