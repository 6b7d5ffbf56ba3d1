import { useQueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useApi } from '@/application/api/use-api';
import { closeScreen } from '@/application/interaction/navigation';
import { useAnnouncement } from '@/application/interaction/use-announcement';
import { useConfirmedAction } from '@/application/interaction/use-confirmed-action';
import { applyEvent } from '@/application/realtime/cache-updates';

import { getAlarmView } from './alarm-view-model';
import { useAcknowledgement } from './use-acknowledgement';
import { useAlarmData } from './use-alarm-data';
import type { EmergencyCall } from './use-emergency-call';
import { usePhoneSignal } from './use-phone-signal';

export function useAlarmController(eventId: string, call: EmergencyCall) {
  const api = useApi();
  const queryClient = useQueryClient();
  const data = useAlarmData(eventId);
  const { alarm, context, homeName } = data;
  const view = alarm && getAlarmView(alarm, context);
  const acknowledgeAlarm = useAcknowledgement(alarm);

  // A mute lasts until the next notification, but nothing makes the phone sound over a call.
  const [mutedSequence, setMutedSequence] = useState<number>();
  const isMuted = call.mayBeInCall || mutedSequence === alarm?.notificationSequence;
  // A removed member never learns that the alarm has ended.
  usePhoneSignal(
    context.outage === 'notFound' ? undefined : alarm,
    view?.stage === 'sounding' && !isMuted,
  );
  useAnnouncement(view && [view.title, alarm.room, homeName].filter(Boolean).join('. '));

  const resolution = useConfirmedAction(async () => {
    const event = await api.sendRequest('POST /v1/events/{eventId}/resolution', {
      path: { eventId },
    });
    applyEvent(queryClient, event);
  });

  // The confirmation would cover a re-alarm, or ask about an alarm that has ended.
  const cancelResolution = useEffectEvent(resolution.dialogProps.onCancel);
  useEffect(() => cancelResolution(), [alarm?.notificationSequence, alarm?.endedAt]);

  function toggleMute() {
    call.endCall();
    setMutedSequence(isMuted ? undefined : alarm?.notificationSequence);
  }

  function closeAlarm() {
    if (context.outage === 'signedOut') router.dismissTo('/sign-in');
    else closeScreen();
  }

  function openScreen(href: Href) {
    closeScreen();
    router.navigate(href);
  }

  // TalkBack and keyboards activate a control without a touch.
  const addAcknowledgement = (action: () => void) => () => {
    acknowledgeAlarm();
    action();
  };

  return {
    ...data,
    view,
    call,
    resolution,
    isMuted,
    acknowledgeAlarm,
    openScreen,
    toggleMute: addAcknowledgement(toggleMute),
    closeAlarm: addAcknowledgement(closeAlarm),
    startCall: addAcknowledgement(call.startCall),
  };
}

export type AlarmController = ReturnType<typeof useAlarmController>;
