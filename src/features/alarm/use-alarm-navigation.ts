import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { convertEvents, getNewerAlarm, isActive, type Alarm } from '@/application/alarm/alarm';
import { useIsInForeground } from '@/application/lifecycle/use-is-in-foreground';
import { useOpenAlarmsQuery } from '@/application/queries/event-queries';
import { queryKeys } from '@/application/queries/query-keys';
import { hasErrorCode } from '@/application/services/api-transport';
import type { DeviceEvent } from '@/models';
import { isMoreUrgent } from '@/models/alarm-type';
import { useIsSignedIn } from '@/store/session-store';

import { useShowAlarmScreen } from './use-show-alarm-screen';

/** Opens the Alarm Screen once for each notification of an alarm, whichever way it arrives. */
export function useAlarmNavigation() {
  const queryClient = useQueryClient();
  const { data: openEvents, dataUpdatedAt } = useOpenAlarmsQuery();
  const showAlarmScreen = useShowAlarmScreen();
  const isSignedIn = useIsSignedIn();
  const isInForeground = useIsInForeground();
  const routeEventId = /^\/alarm\/(.+)$/.exec(usePathname())?.[1];

  // Set before the route changes, because several alarms can arrive within one render.
  const displayedEventId = useRef<string>(undefined);
  const presentedAlarms = useRef(new Map<string, Alarm>());
  const foregroundedAt = useRef(Infinity);

  function openAlarm(eventId: string, alarm?: Alarm) {
    if (alarm && !wasPresented(alarm)) presentedAlarms.current.set(eventId, alarm);
    if (displayedEventId.current === eventId) return;
    displayedEventId.current = eventId;
    showAlarmScreen(eventId);
  }

  function wasPresented({ id, notificationSequence }: Alarm): boolean {
    return (presentedAlarms.current.get(id)?.notificationSequence ?? -1) >= notificationSequence;
  }

  function canTakeOver({ id, type }: Alarm): boolean {
    const displayedId = displayedEventId.current;
    if (displayedId === undefined || displayedId === id) return true;
    const state = queryClient.getQueryState<DeviceEvent>(queryKeys.event(displayedId));
    if (hasErrorCode(state?.error, 'notFound')) return true;

    const displayed = getNewerAlarm(presentedAlarms.current.get(displayedId), state?.data);
    return !displayed || !isActive(displayed) || isMoreUrgent(type, displayed.type);
  }

  function presentAlarm(alarm: Alarm) {
    if (isActive(alarm) && !wasPresented(alarm) && canTakeOver(alarm)) openAlarm(alarm.id, alarm);
  }

  const trackRoute = useEffectEvent((eventId: string | undefined) => {
    const wasClosed = displayedEventId.current !== undefined && eventId === undefined;
    displayedEventId.current = eventId;
    if (!wasClosed) return;
    // The screen listed every open alarm, so closing it dismisses them all.
    for (const alarm of convertEvents(openEvents)) {
      if (!wasPresented(alarm)) presentedAlarms.current.set(alarm.id, alarm);
    }
  });
  useEffect(() => trackRoute(routeEventId), [routeEventId]);

  useEffect(() => {
    foregroundedAt.current = isInForeground ? Date.now() : Infinity;
    if (!isInForeground) presentedAlarms.current.clear();
  }, [isInForeground]);

  // "Sign in for updates" must lead back to the alarm.
  useEffect(() => {
    if (isSignedIn) presentedAlarms.current.clear();
  }, [isSignedIn]);

  const presentOpenAlarms = useEffectEvent(() => convertEvents(openEvents).forEach(presentAlarm));
  useEffect(() => {
    // An older list is from the cache, and its alarms may have ended long ago.
    if (dataUpdatedAt >= foregroundedAt.current) presentOpenAlarms();
  }, [openEvents, dataUpdatedAt]);

  return { openAlarm, presentAlarm };
}
