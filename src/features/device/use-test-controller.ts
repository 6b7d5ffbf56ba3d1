import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDeviceCommands } from '@/application/device/use-device-commands';
import { useAnnouncement } from '@/application/interaction/use-announcement';
import { getTestOutcome } from '@/application/self-test/test-outcome';
import { useTestBlockers } from '@/application/self-test/use-test-blockers';
import { useServices } from '@/application/services';
import type { Device } from '@/models';

const PASSED_DISPLAY_DURATION_MS = 10_000;

export function useTestController(device: Device) {
  const { phone } = useServices();
  const { testDevice } = useDeviceCommands();
  const blocker = useTestBlockers(device.homeId)(device.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    mutate,
    data: outcome,
    isPending,
    reset,
  } = useMutation({
    mutationFn: async () => getTestOutcome(await testDevice(device.id)),
    onSuccess: ({ kind }) => phone.playHaptic(kind === 'passed' ? 'success' : 'error'),
  });
  useAnnouncement(outcome?.title);
  if (isConfirming && blocker) setIsConfirming(false);

  // A pass must not stay on screen beside a later problem. A failure stays until the next test.
  useEffect(() => {
    if (outcome?.kind !== 'passed') return;
    const timer = setTimeout(reset, PASSED_DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome, reset]);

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
