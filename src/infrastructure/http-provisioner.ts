import { AxiosError, create, isAxiosError } from 'axios';
import { z } from 'zod';

import type {
  DeviceProvisioner,
  HotspotFailure,
  ProvisionRequest,
} from '@/application/services/device-provisioner';
import type { DeviceIdentity } from '@/models';

// The device answers only after it has tried to join the home's network.
const PROVISION_TIMEOUT_MS = 45_000;
const MAX_ATTEMPT_COUNT = 10;
const RETRY_DELAY_MS = 1_500;

const answerSchema = z.union([
  z.object({ ok: z.literal(true) }),
  z.object({ ok: z.literal(false), reason: z.enum(['wrongPassword', 'networkNotFound']) }),
]);

export class HotspotError extends Error {
  readonly failure: HotspotFailure;

  constructor(failure: HotspotFailure) {
    super(`joining the hotspot failed: ${failure}`);
    this.name = 'HotspotError';
    this.failure = failure;
  }
}

/** The network over which the phone reaches a device that is being set up. */
export interface DeviceHotspot {
  /** Resolves to the device's base URL, or rejects with a `HotspotError`. */
  joinHotspot(device: DeviceIdentity): Promise<string>;
  /** Never rejects. */
  leaveHotspot(device: DeviceIdentity): Promise<void>;
}

/**
 * Retries a failed connection, because requests fail until the phone has an address on the
 * hotspot and, on iOS, until the user has answered the local network prompt.
 */
async function postCredentials(deviceUrl: string, request: ProvisionRequest, signal: AbortSignal) {
  const client = create({
    baseURL: deviceUrl,
    // iOS can otherwise write the request, and so the Wi-Fi password, to its URL cache.
    headers: { 'Cache-Control': 'no-store' },
    timeout: PROVISION_TIMEOUT_MS,
    signal,
  });
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return answerSchema.parse((await client.post('/provision', request)).data);
    } catch (error) {
      const isConnectionError = isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
      if (!isConnectionError || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

export function createHttpProvisioner(hotspot: DeviceHotspot): DeviceProvisioner {
  let previousAttempt: Promise<unknown> = Promise.resolve();

  const runAttempt: DeviceProvisioner['provisionDevice'] = async (device, request, signal) => {
    try {
      const deviceUrl = await hotspot.joinHotspot(device);
      const answer = await postCredentials(deviceUrl, request, signal);
      return answer.ok ? 'accepted' : answer.reason;
    } catch (error) {
      // An axios error is discarded, because it holds the request and so the Wi-Fi password.
      return error instanceof HotspotError ? error.failure : 'deviceNotFound';
    } finally {
      await hotspot.leaveHotspot(device);
    }
  };

  return {
    // Attempts run in sequence, because an aborted one still leaves the hotspot when it ends.
    provisionDevice(device, request, signal) {
      const attempt = previousAttempt.then(() => runAttempt(device, request, signal));
      previousAttempt = attempt;
      return attempt;
    },
  };
}
