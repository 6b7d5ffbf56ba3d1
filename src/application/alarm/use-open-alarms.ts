import { createContext, use } from 'react';

import { convertEvents, type Alarm } from './alarm';
import { useRetainedValue } from '../lifecycle/use-retained-value';
import { useOpenAlarmsQuery } from '../queries/event-queries';

export type PushedAlarm = Alarm & { receivedAt: number };
export type PushedAlarms = Record<string, PushedAlarm>;

/** By Event id. Kept outside the query cache, which a refused session empties. */
export const PushedAlarmsContext = createContext<PushedAlarms>({});

/** The server's last list of open alarms in all homes, then the alarms pushed since that list. */
export function useOpenAlarms(): Alarm[] {
  const pushedAlarms = Object.values(use(PushedAlarmsContext));
  const { data, dataUpdatedAt } = useOpenAlarmsQuery();
  const listedAlarms = convertEvents(useRetainedValue(data));
  const listedAt = useRetainedValue(data && dataUpdatedAt) ?? 0;

  const unlistedAlarms = pushedAlarms.filter(
    ({ id, receivedAt }) => receivedAt > listedAt && listedAlarms.every((alarm) => alarm.id !== id),
  );
  return [...listedAlarms, ...unlistedAlarms];
}
