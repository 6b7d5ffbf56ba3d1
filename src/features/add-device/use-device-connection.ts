import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '@/application/api/use-api';
import { useAbortController } from '@/application/lifecycle/use-abort-controller';
import { queryKeys } from '@/application/queries/query-keys';
import { useServices } from '@/application/services';
import { hasErrorCode } from '@/application/services/api-transport';
import type { ProvisionFailure, WifiCredentials } from '@/application/services/device-provisioner';
import type { Device } from '@/models';
import { useIsOffline } from '@/store/connectivity-store';

export const CHECK_IN_TIMEOUT_MS = 120_000;
const CHECK_IN_POLL_INTERVAL_MS = 2_000;

export const connectionPhases = ['preparing', 'sending', 'waiting'] as const;

export type ConnectionPhase = (typeof connectionPhases)[number];

export type ConnectionFailure = ProvisionFailure | 'timeout' | 'unreachable' | 'refused';

export interface ConnectionAttempt {
  ssid: string;
  phase: ConnectionPhase;
  failure?: ConnectionFailure;
  /** The server's refusal, if `failure` is `refused`. */
  error?: unknown;
}

/** Registers or fetches the device while the phone can still reach the server. */
type PrepareDevice = () => Promise<{ device: Device; pairingToken?: string }>;

/** `baseline` is the device as it was before it got the credentials. */
function hasCheckedIn(device: Device, baseline: Device, phase?: ConnectionPhase): boolean {
  // Only the pairing token ends a pairing, so this also counts after a lost answer or a timeout.
  if (baseline.state === 'pairing') return device.state !== 'pairing';
  // A paired device that refused the new network checks in on its previous one.
  return phase === 'waiting' && device.lastSeenAt !== baseline.lastSeenAt;
}

/** Polls through failures, because the server is unreachable until the phone leaves the hotspot. */
function useCheckedInDevice(baseline?: Device, phase?: ConnectionPhase): Device | undefined {
  const api = useApi();
  const deviceId = baseline?.id;
  const { data: device } = useQuery({
    queryKey: queryKeys.device(deviceId ?? ''),
    queryFn: deviceId
      ? () => api.sendRequest('GET /v1/devices/{deviceId}', { path: { deviceId } })
      : skipToken,
    refetchInterval: ({ state }) =>
      hasErrorCode(state.error, 'notFound') ? false : CHECK_IN_POLL_INTERVAL_MS,
  });
  return baseline && device && hasCheckedIn(device, baseline, phase) ? device : undefined;
}

/**
 * Gives a device its Wi-Fi credentials and waits for its check-in. This is not a mutation,
 * because the mutation cache would retain the password.
 */
export function useDeviceConnection() {
  const { deviceProvisioner } = useServices();
  const queryClient = useQueryClient();
  const { createSignal, abortTask } = useAbortController();
  const [attempt, setAttempt] = useState<ConnectionAttempt>();
  const [baseline, setBaseline] = useState<Device>();
  const connectedDevice = useCheckedInDevice(baseline, attempt?.phase);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (attempt?.phase !== 'waiting' || attempt.failure) return;
    const timer = setTimeout(
      () => setAttempt({ ...attempt, failure: 'timeout' }),
      CHECK_IN_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [attempt]);

  async function connectDevice(prepareDevice: PrepareDevice, credentials: WifiCredentials) {
    const signal = createSignal();
    const { ssid } = credentials;
    setAttempt({ ssid, phase: 'preparing' });
    try {
      const { device, pairingToken } = await prepareDevice();
      if (signal.aborted) return;
      queryClient.setQueryData(queryKeys.device(device.id), device);
      setBaseline(device);
      setAttempt({ ssid, phase: 'sending' });

      const request = { ...credentials, pairingToken };
      const result = await deviceProvisioner.provisionDevice(device, request, signal);
      if (signal.aborted) return;
      if (result === 'accepted') setAttempt({ ssid, phase: 'waiting' });
      else setAttempt({ ssid, phase: 'sending', failure: result });
    } catch (error) {
      if (signal.aborted) return;
      const failure = hasErrorCode(error, 'unreachable') ? 'unreachable' : 'refused';
      setAttempt({ ssid, phase: 'preparing', failure, error });
    }
  }

  function abortConnection() {
    abortTask();
    setAttempt(undefined);
  }

  // An offline phone cannot tell whether the device checked in.
  const isUnconfirmed = attempt?.failure === 'timeout' && isOffline;

  return {
    attempt: isUnconfirmed ? { ...attempt, failure: 'unreachable' as const } : attempt,
    connectedDevice,
    connectDevice,
    abortConnection,
  };
}
