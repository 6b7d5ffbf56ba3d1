import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

import type { Clock } from './clock';
import { devServer } from './dev-server-client';
import type { DeviceRegistry } from './device-registry';
import { formatQrText } from './hardware';
import {
  clockAdvanceSchema,
  episodeSchema,
  hazardLevelSchema,
  hazardSchema,
  modelSchema,
  settingsUpdateSchema,
} from './schemas';
import { EPISODE_MINUTES, type SimulatedDevice } from './simulated-device';

function describeUnpairedDevice({ identity }: SimulatedDevice) {
  return { ...identity, qrText: formatQrText(identity) };
}
export type UnpairedDevice = ReturnType<typeof describeUnpairedDevice>;

/** Makes `device` offline without advancing the clock, which the phone's clock would not follow. */
async function backdateOutage({ settings, identity }: SimulatedDevice, lastSeenAt: Date) {
  settings.isConnected = false;
  await devServer.replaceReadings(identity, { hourCount: 1, endsAt: lastSeenAt });
  await devServer.setDeviceFacts(identity, { lastSeenAt });
  await devServer.runJob('offline');
}

/** The API of the control page and of tests. A route answers after the server has answered. */
export function createControlRoutes(registry: DeviceRegistry, clock: Clock) {
  function getDevice(serial: string) {
    const device = registry.findDevice(serial);
    if (!device) throw new HTTPException(404, { message: `no device has serial ${serial}` });
    return device;
  }

  return new Hono()
    .get('/unpaired', ({ json }) =>
      json({ items: registry.listOfferedDevices().map(describeUnpairedDevice) }),
    )
    .post('/unpaired', async ({ req, json }) => {
      const { model } = modelSchema.parse(await req.json());
      return json(describeUnpairedDevice(registry.createDevice(model)), 201);
    })
    .patch('/devices/:serial', async ({ req, body }) => {
      const device = getDevice(req.param('serial'));
      Object.assign(device.settings, settingsUpdateSchema.parse(await req.json()));
      if (registry.isPaired(device)) await device.checkIn();
      return body(null, 204);
    })
    .put('/devices/:serial/hazards/:hazard', async ({ req, body }) => {
      const hazard = hazardSchema.parse(req.param('hazard'));
      const { coPpm } = hazardLevelSchema.parse(await req.json());
      await getDevice(req.param('serial')).raiseHazard(hazard, coPpm);
      return body(null, 204);
    })
    .delete('/devices/:serial/hazards/:hazard', async ({ req, body }) => {
      await getDevice(req.param('serial')).clearHazard(hazardSchema.parse(req.param('hazard')));
      return body(null, 204);
    })
    .post('/devices/:serial/local-silence', async ({ req, body }) => {
      await getDevice(req.param('serial')).repeatAlarms(true);
      return body(null, 204);
    })
    .post('/devices/:serial/episodes/:episode', async ({ req, body }) => {
      const episode = episodeSchema.parse(req.param('episode'));
      const device = getDevice(req.param('serial'));
      // The normal readings that were sent during the same minutes would interrupt the episode.
      await devServer.deleteReadings(device.identity, subMinutes(clock.getTime(), EPISODE_MINUTES));
      await device.sendEpisode(episode);
      return body(null, 204);
    })
    .post('/devices/:serial/outage', async ({ req, body }) => {
      await backdateOutage(getDevice(req.param('serial')), subHours(clock.getTime(), 1));
      return body(null, 204);
    })
    .post('/clock/advance', async ({ req, body }) => {
      await devServer.advanceClock(clockAdvanceSchema.parse(await req.json()).seconds);
      await clock.synchronize();
      await registry.checkInPairedDevices();
      return body(null, 204);
    })
    .post('/jobs/:name', async ({ req, body }) => {
      await devServer.runJob(req.param('name'));
      return body(null, 204);
    });
}
