import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/application/api/use-api';
import { useDeviceCommands } from '@/application/device/use-device-commands';
import { useCurrentHome } from '@/application/home/current-home';
import { useAbortController } from '@/application/lifecycle/use-abort-controller';
import { queryKeys } from '@/application/queries/query-keys';
import { getTestOutcome } from '@/application/self-test/test-outcome';
import { useTestBlockers } from '@/application/self-test/use-test-blockers';
import { useServices } from '@/application/services';
import type { Device, DeviceEvent } from '@/models';

import { getCheckupBlocker, listUnpassedDevices, type CheckupState } from './checkup-view-model';

export function useCheckupController(devices: Device[]) {
  const api = useApi();
  const queryClient = useQueryClient();
  const homeId = useCurrentHome().id;
  const { phone } = useServices();
  const { testDevice } = useDeviceCommands();
  const getBlocker = useTestBlockers(homeId);
  const { createSignal, abortTask } = useAbortController();
  const [state, setState] = useState<CheckupState>({ phase: 'intro', outcomes: {} });
  const unpassedDevices = listUnpassedDevices(devices, state);

  const { mutate: recordCheckup, error: recordingError } = useMutation({
    mutationFn: () => api.sendRequest('POST /v1/homes/{homeId}/checkups', { path: { homeId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.homeStatus(homeId) }),
  });

  function hasOpenAlarm(): boolean {
    const alarms = queryClient.getQueryData<DeviceEvent[]>(queryKeys.openAlarms) ?? [];
    return alarms.some((alarm) => alarm.homeId === homeId);
  }

  /** Tests, one at a time, each device that has not passed yet. */
  async function runTests() {
    const signal = createSignal();
    let outcomes = Object.fromEntries(
      Object.entries(state.outcomes).filter(([, outcome]) => outcome?.kind === 'passed'),
    );

    for (const { id } of unpassedDevices) {
      setState({ phase: 'running', testingDeviceId: id, outcomes });
      const outcome = getTestOutcome(await testDevice(id));
      outcomes = { ...outcomes, [id]: outcome };
      // A test siren during a real alarm would make that alarm look like part of the checkup.
      if (outcome.kind === 'interrupted' || hasOpenAlarm()) {
        return setState({ phase: 'interrupted', outcomes });
      }
      const wasStopped = signal.aborted && id !== unpassedDevices.at(-1)?.id;
      // A refusal, such as `away`, leaves a device untested, so the checkup must not be recorded.
      if (wasStopped || outcome.kind === 'refused') {
        return setState({ phase: 'stopped', outcomes });
      }
    }

    const finalState: CheckupState = { phase: 'finished', outcomes };
    setState(finalState);
    phone.playHaptic(listUnpassedDevices(devices, finalState).length === 0 ? 'success' : 'error');
    recordCheckup();
  }

  function stopTests() {
    abortTask();
    setState((current) => ({ ...current, phase: 'stopped' }));
  }

  return {
    state,
    unpassedCount: unpassedDevices.length,
    blocker: getCheckupBlocker(devices, state, getBlocker),
    recordingError,
    recordCheckup: () => recordCheckup(),
    startTests: () => void runTests(),
    stopTests,
  };
}

export type CheckupController = ReturnType<typeof useCheckupController>;
