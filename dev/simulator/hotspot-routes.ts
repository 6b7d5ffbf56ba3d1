import { Hono } from 'hono';

import type { DeviceRegistry } from './device-registry';
import { identitySchema, provisionRequestSchema } from './schemas';

/** What a device serves on its own hotspot, under one path per device. */
export function createHotspotRoutes(registry: DeviceRegistry) {
  return new Hono().post('/:model/:serial/provision', async ({ req, json, text }) => {
    const { pairingToken } = provisionRequestSchema.parse(await req.json());
    const device = registry.findOrCreateDevice(identitySchema.parse(req.param()));
    const outcome = device.settings.provisioningOutcome;
    switch (outcome) {
      case 'deviceNotFound':
        return text(`the hotspot of ${device.identity.serial} is out of range`, 503);
      case 'wrongPassword':
      case 'networkNotFound':
        return json({ ok: false, reason: outcome });
      case 'noCheckIn':
        return json({ ok: true });
      case 'success':
        await registry.connectDevice(device, pairingToken);
        return json({ ok: true });
    }
  });
}
