import { use, useState } from 'react';

import { useRefreshPresence } from '@/application/presence/use-refresh-presence';
import { useUserQuery } from '@/application/queries/account-queries';
import {
  useEventQuery,
  useOpenAlarmsQuery,
  useTimelineQuery,
} from '@/application/queries/event-queries';
import { useHomesQuery, usePresenceQuery } from '@/application/queries/home-queries';
import { hasErrorCode } from '@/application/services/api-transport';
import { useNow } from '@/application/use-now';
import { useIsOffline } from '@/store/connectivity-store';
import { usePreferencesStore } from '@/store/preferences-store';
import { useIsSignedIn } from '@/store/session-store';

import { convertEvents, getNewerAlarm, type Alarm } from './alarm';
import type { AlarmContext } from './alarm-view-model';
import { PushedAlarmsContext } from './alert-router';

const COUNTDOWN_INTERVAL_MS = 1_000;

/** `value`, or its last defined value. A refused session empties the query cache. */
function useRetainedValue<Value>(value: Value | undefined): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}

/** The server's last list of open alarms and, during an outage, the alarms pushed since. */
function useOpenAlarms(hasOutage: boolean): Alarm[] {
  const pushedAlarms = Object.values(use(PushedAlarmsContext));
  const { data, dataUpdatedAt } = useOpenAlarmsQuery();
  const listedAlarms = convertEvents(useRetainedValue(data));
  const listedAt = useRetainedValue(data && dataUpdatedAt) ?? 0;

  const unlistedAlarms = pushedAlarms.filter(
    ({ id, receivedAt }) => receivedAt > listedAt && listedAlarms.every((alarm) => alarm.id !== id),
  );
  return hasOutage ? [...listedAlarms, ...unlistedAlarms] : listedAlarms;
}

/** All that the phone knows about `eventId`, from its push, the cache and the server. */
export function useAlarmData(eventId: string) {
  const pushedAlarm = use(PushedAlarmsContext)[eventId];
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const selectedHomeId = usePreferencesStore((state) => state.selectedHomeId);
  const eventQuery = useEventQuery(eventId);
  const event = useRetainedValue(eventQuery.data);
  const error = useRetainedValue(eventQuery.error ?? undefined);
  const homes = useRetainedValue(useHomesQuery().data) ?? [];
  const timeline = useRetainedValue(useTimelineQuery(eventId).data) ?? [];
  const userId = useRetainedValue(useUserQuery().data?.id);

  const alarm = getNewerAlarm(pushedAlarm, event);
  const atHome = useRetainedValue(usePresenceQuery(alarm?.homeId).data?.atHome);
  useRefreshPresence(alarm?.homeId);

  const home = homes.find(({ id }) => id === alarm?.homeId);
  const selectedHome = homes.find(({ id }) => id === selectedHomeId) ?? homes[0];
  const hasFailed = eventQuery.errorUpdatedAt > eventQuery.dataUpdatedAt || eventQuery.isError;
  const serverOutage = isOffline || hasFailed ? 'unreachable' : undefined;

  const context: AlarmContext = {
    now: useNow(COUNTDOWN_INTERVAL_MS),
    outage: isSignedIn ? serverOutage : 'signedOut',
    atHome,
    address: home?.address ?? pushedAlarm?.homeAddress,
    otherHomeName: home === selectedHome ? undefined : home?.name,
    userId,
    timeline,
  };

  const openAlarms = useOpenAlarms(context.outage !== undefined);

  return {
    alarm,
    event,
    context,
    homes,
    homeName: home?.name ?? pushedAlarm?.homeName,
    otherAlarms: openAlarms.filter(({ id }) => id !== eventId),
    isMissing: hasErrorCode(error, 'notFound') || hasErrorCode(error, 'invalidRequest'),
  };
}
