import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Alarm } from '@/application/alarm/alarm';
import { useApi } from '@/application/api/use-api';
import { isHazard } from '@/models/hazard';
import { useIsSignedIn } from '@/store/session-store';

/**
 * Returns the function to call on each touch. It tells the server once per notification, because
 * a re-alarm schedules a new escalation.
 */
export function useAcknowledgement(alarm: Alarm | undefined): () => void {
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const acknowledgedSequence = useRef<number>(undefined);

  const { mutate } = useMutation({
    mutationFn: (eventId: string) =>
      api.sendRequest('POST /v1/events/{eventId}/acknowledgement', { path: { eventId } }),
    onError: () => {
      acknowledgedSequence.current = undefined;
    },
  });

  return function acknowledgeAlarm() {
    if (!isSignedIn || !alarm || alarm.endedAt || !isHazard(alarm.type)) return;
    if (acknowledgedSequence.current === alarm.notificationSequence) return;
    acknowledgedSequence.current = alarm.notificationSequence;
    mutate(alarm.id);
  };
}
