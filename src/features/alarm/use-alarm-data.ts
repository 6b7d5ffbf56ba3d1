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

import { convertEvents, getNewerAlarm } from './alarm';
import type { AlarmContext } from './alarm-view-model';
import { PushedAlarmsContext } from './alert-router';

const COUNTDOWN_INTERVAL_MS = 1_000;

/** `value`, or its last defined value. A refused session empties the query cache. */
function useRetainedValue<Value>(value: Value | undefined): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}

/** All that the phone knows about `eventId`, from its push, the cache and the server. */
export function useAlarmData(eventId: string) {
  const pushedAlarms = use(PushedAlarmsContext);
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const selectedHomeId = usePreferencesStore((state) => state.selectedHomeId);
  const eventQuery = useEventQuery(eventId);
  const event = useRetainedValue(eventQuery.data);
  const error = useRetainedValue(eventQuery.error ?? undefined);
  const homes = useRetainedValue(useHomesQuery().data) ?? [];
  const openEvents = useRetainedValue(useOpenAlarmsQuery().data);
  const timeline = useRetainedValue(useTimelineQuery(eventId).data) ?? [];
  const userId = useRetainedValue(useUserQuery().data?.id);

  const pushedAlarm = pushedAlarms[eventId];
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

  return {
    alarm,
    event,
    context,
    homes,
    homeName: home?.name ?? pushedAlarm?.homeName,
    otherAlarms: convertEvents(openEvents).filter(({ id }) => id !== eventId),
    isMissing: hasErrorCode(error, 'notFound') || hasErrorCode(error, 'invalidRequest'),
  };
}
