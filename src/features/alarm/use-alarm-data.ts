import type { UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { getNewerAlarm } from '@/application/alarm/alarm';
import { PushedAlarmsContext, useOpenAlarms } from '@/application/alarm/use-open-alarms';
import { useNow } from '@/application/lifecycle/use-now';
import { useRetainedValue } from '@/application/lifecycle/use-retained-value';
import { useRefreshPresence } from '@/application/presence/use-refresh-presence';
import { useUserQuery } from '@/application/queries/account-queries';
import { useAirScalesQuery } from '@/application/queries/air-queries';
import { useEventQuery, useTimelineQuery } from '@/application/queries/event-queries';
import { useHomesQuery, usePresenceQuery } from '@/application/queries/home-queries';
import { hasErrorCode } from '@/application/services/api-transport';
import { useIsOffline } from '@/store/connectivity-store';
import { usePreferencesStore } from '@/store/preferences-store';
import { useIsSignedIn } from '@/store/session-store';

import type { AlarmContext } from './alarm-view-model';

const COUNTDOWN_INTERVAL_MS = 1_000;

function useOutage(eventQuery: UseQueryResult): AlarmContext['outage'] {
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  // Each poll of a query without data resets its error.
  const lastError = useRetainedValue(eventQuery.error ?? undefined);
  const error = eventQuery.isSuccess ? undefined : lastError;

  if (!isSignedIn) return 'signedOut';
  if (hasErrorCode(error, 'notFound') || hasErrorCode(error, 'invalidRequest')) return 'notFound';
  return isOffline || error ? 'unreachable' : undefined;
}

/** All that the phone knows about `eventId`, from its push, the cache and the server. */
export function useAlarmData(eventId: string) {
  const pushedAlarm = use(PushedAlarmsContext)[eventId];
  const selectedHomeId = usePreferencesStore((state) => state.selectedHomeId);
  const eventQuery = useEventQuery(eventId);
  // Retained, because a refused session empties the query cache.
  const event = useRetainedValue(eventQuery.data);
  const homes = useRetainedValue(useHomesQuery().data) ?? [];
  const timeline = useRetainedValue(useTimelineQuery(eventId).data) ?? [];
  const userId = useRetainedValue(useUserQuery().data?.id);

  const alarm = getNewerAlarm(pushedAlarm, event);
  const atHome = useRetainedValue(usePresenceQuery(alarm?.homeId).data?.atHome);
  useRefreshPresence(alarm?.homeId);

  const home = homes.find(({ id }) => id === alarm?.homeId);
  const homeName = useRetainedValue(home?.name) ?? pushedAlarm?.homeName;
  const selectedHome = homes.find(({ id }) => id === selectedHomeId) ?? homes[0];

  const context: AlarmContext = {
    now: useNow(COUNTDOWN_INTERVAL_MS),
    outage: useOutage(eventQuery),
    atHome,
    address: home?.address ?? pushedAlarm?.homeAddress,
    otherHomeName: home === selectedHome ? undefined : home?.name,
    highCoPpm: useAirScalesQuery().data?.coPpm.upper,
    userId,
    timeline,
  };

  const openAlarms = useOpenAlarms();

  return {
    alarm,
    event,
    context,
    homes,
    homeName,
    otherAlarms: openAlarms.filter(({ id }) => id !== eventId),
  };
}
