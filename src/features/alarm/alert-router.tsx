import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { convertPush, type Alarm } from '@/application/alarm/alarm';
import {
  PushedAlarmsContext,
  type PushedAlarm,
  type PushedAlarms,
} from '@/application/alarm/use-open-alarms';
import { hasOpenHomeScreen } from '@/application/home/home-selection';
import { usePushListener } from '@/application/push/use-push-listener';
import { applyAlarmPush } from '@/application/realtime/cache-updates';
import type { PushData } from '@/models';
import { selectHome } from '@/store/preferences-store';
import { useIsSignedIn } from '@/store/session-store';

import { getPushRoute } from './push-route';
import { useAlarmNavigation } from './use-alarm-navigation';

function addAlarm(alarms: PushedAlarms, alarm: PushedAlarm): PushedAlarms {
  const isOutdated = alarm.notificationSequence < (alarms[alarm.id]?.notificationSequence ?? 0);
  return isOutdated ? alarms : { ...alarms, [alarm.id]: alarm };
}

function openRoute(href: Href): void {
  // `navigate` would stack a second Dashboard on the open screens.
  if (href === '/' && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Opens the screen of each tapped push, and the Alarm Screen for each new alarm. */
export function AlertRouter({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const navigationRef = useNavigationContainerRef();
  const isSignedIn = useIsSignedIn();
  const { openAlarm, presentAlarm } = useAlarmNavigation();
  const [pushedAlarms, setPushedAlarms] = useState<PushedAlarms>({});

  function openTappedPush(data: PushData, alarm: Alarm | undefined) {
    const needsItsHome = data.kind === 'home' || data.kind === 'report';
    const canSelectHome = needsItsHome || !hasOpenHomeScreen(navigationRef.current?.getRootState());
    if (isSignedIn && data.homeId && canSelectHome) selectHome(data.homeId);

    if (data.kind === 'alarm' && data.eventId) openAlarm(data.eventId, alarm);
    else if (isSignedIn) openRoute(getPushRoute(data));
  }

  usePushListener(({ data, wasTapped }) => {
    const alarm = convertPush(data);
    const receivedAt = Date.now();
    if (alarm) {
      setPushedAlarms((alarms) => addAlarm(alarms, { ...alarm, receivedAt }));
      applyAlarmPush(queryClient, alarm.id);
    }

    if (wasTapped) openTappedPush(data, alarm);
    else if (alarm) presentAlarm(alarm);
  });

  return <PushedAlarmsContext value={pushedAlarms}>{children}</PushedAlarmsContext>;
}
