import { create } from 'axios';
import { z } from 'zod';

import type { DeviceProvisioner } from '@/application/services/device-provisioner';
import type { DeviceIdentity } from '@/models';

// The device answers only after it has tried to join the home's network.
const PROVISION_TIMEOUT_MS = 45_000;

const answerSchema = z.union([
  z.object({ ok: z.literal(true) }),
  z.object({ ok: z.literal(false), reason: z.enum(['wrongPassword', 'networkNotFound']) }),
]);

/** The network over which the phone reaches a device that is being set up. */
export interface DeviceHotspot {
  /** Resolves to the device's base URL. */
  joinHotspot(device: DeviceIdentity): Promise<string>;
  leaveHotspot(device: DeviceIdentity): Promise<void>;
}

export function createHttpProvisioner(hotspot: DeviceHotspot): DeviceProvisioner {
  const client = create({ timeout: PROVISION_TIMEOUT_MS });

  return {
    async provisionDevice(device, request) {
      try {
        const deviceUrl = await hotspot.joinHotspot(device);
        const response = await client.post(`${deviceUrl}/provision`, request);
        const answer = answerSchema.parse(response.data);
        return answer.ok ? 'accepted' : answer.reason;
      } catch {
        // The error is discarded, because it holds the request and so the Wi-Fi password.
        return 'deviceNotFound';
      } finally {
        await hotspot.leaveHotspot(device);
      }
    },
  };
}
