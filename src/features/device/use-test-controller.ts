import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getTestOutcome } from '@/application/self-test/test-outcome';
import { useTestBlockers } from '@/application/self-test/use-test-blockers';
import { useServices } from '@/application/services';
import { useAnnouncement } from '@/application/use-announcement';
import { useDeviceCommands } from '@/application/use-device-commands';
import type { Device } from '@/models';

export function useTestController(device: Device) {
  const { phone } = useServices();
  const { testDevice } = useDeviceCommands();
  const blocker = useTestBlockers(device.homeId)(device.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    mutate,
    data: outcome,
    isPending,
  } = useMutation({
    mutationFn: async () => getTestOutcome(await testDevice(device.id)),
    onSuccess: ({ kind }) => phone.playHaptic(kind === 'passed' ? 'success' : 'error'),
  });
  useAnnouncement(outcome?.title);
  if (isConfirming && blocker) setIsConfirming(false);

  return {
    blocker,
    outcome,
    isTesting: isPending,
    isConfirming,
    setIsConfirming,
    startTest: () => {
      setIsConfirming(false);
      mutate();
    },
  };
}
