import { parseArgs } from 'node:util';

import { serve } from '@hono/node-server';
import { isAxiosError } from 'axios';
import { type ErrorHandler, Hono } from 'hono';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

import { Clock } from './clock';
import { createPageRoutes } from './control-page/page-routes';
import { createControlRoutes } from './control-routes';
import { DeviceRegistry } from './device-registry';
import { createHotspotRoutes } from './hotspot-routes';
import { LOOPBACK_HOST, ports, urls } from '../scripts/addresses';
import { waitForUrl } from '../scripts/wait-for-url';

const handleError: ErrorHandler = (error, { text }) => {
  if (error instanceof HTTPException) return error.getResponse();
  if (error instanceof z.ZodError) return text(z.prettifyError(error), 400);
  if (error instanceof SyntaxError) return text(error.message, 400);
  if (isAxiosError(error)) {
    return text(
      `server request failed: ${JSON.stringify(error.response?.data ?? error.code)}`,
      502,
    );
  }
  console.error(error);
  return text(error.message, 500);
};

async function startSimulator() {
  const { values } = parseArgs({ options: { host: { type: 'string', default: LOOPBACK_HOST } } });
  await waitForUrl(`${urls.server}/readyz`);

  const clock = new Clock();
  await clock.synchronize();
  const registry = new DeviceRegistry(clock);
  await registry.restorePairedDevices();

  const app = new Hono()
    .use(cors())
    .route('/api', createControlRoutes(registry, clock))
    .route('/hotspots', createHotspotRoutes(registry))
    .route('/', createPageRoutes(registry, clock))
    .onError(handleError);
  serve({ fetch: app.fetch, hostname: values.host, port: ports.simulator });
}

void startSimulator();
