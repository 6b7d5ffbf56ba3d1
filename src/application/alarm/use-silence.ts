import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DeviceEvent } from '@/models';

import { useDeviceCommands } from '../device/use-device-commands';
import { queryKeys } from '../queries/query-keys';
import { useServices } from '../services';

/** Sends the silence command for `event`. The Event itself says when the alarm is silenced. */
export function useSilence(event: DeviceEvent) {
  const queryClient = useQueryClient();
  const { phone } = useServices();
  const { silenceAlarm } = useDeviceCommands();

  const { mutate, reset, data, variables, isPending } = useMutation({
    mutationFn: ({ id }: DeviceEvent) => silenceAlarm(id),
    onSuccess: async ({ ok }, { id, deviceId }) => {
      phone.playHaptic(ok ? 'success' : 'error');
      if (!ok) return;
      // Without the socket, the new phase would otherwise wait for the next poll.
      const changedKeys = [queryKeys.event(id), queryKeys.openAlarms, queryKeys.device(deviceId)];
      await Promise.all(changedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    },
  });

  // The Event's own refusal replaces a failure, which must not return when the refusal ends.
  useEffect(() => {
    if (!event.canSilence) reset();
  }, [event.canSilence, reset]);

  // A failure no longer applies once anyone has silenced the alarm since.
  const isCurrent = variables?.id === event.id && variables.silencedAt === event.silencedAt;

  return {
    sendSilence: () => mutate(event),
    isSilencing: isCurrent && isPending,
    failure: isCurrent && data?.ok === false ? (data.reason ?? 'notConfirmed') : undefined,
  };
}
