import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { toString as renderQrCode } from 'qrcode';

import type { Clock } from '../clock';
import type { DeviceRegistry } from '../device-registry';
import { formatQrText } from '../hardware';
import { identitySchema } from '../schemas';
import {
  renderHomes,
  renderMessages,
  renderServerControls,
  renderUnpairedDevices,
} from './sections';

/** The control page: a static shell that polls its server-rendered sections. */
export function createPageRoutes(registry: DeviceRegistry, clock: Clock) {
  return new Hono()
    .get('/sections/homes', ({ html }) => html(renderHomes(registry)))
    .get('/sections/unpaired', ({ html }) => html(renderUnpairedDevices(registry)))
    .get('/sections/server', ({ html }) => html(renderServerControls(clock)))
    .get('/sections/messages', ({ html }) => html(renderMessages()))
    .get('/qr-codes/:model/:serial', async ({ req, body }) => {
      const qrText = formatQrText(identitySchema.parse(req.param()));
      const svg = await renderQrCode(qrText, { type: 'svg' });
      return body(svg, 200, { 'Content-Type': 'image/svg+xml' });
    })
    .get('/fonts/*', serveStatic({ root: path.join(__dirname, '../../../assets') }))
    .get('/*', serveStatic({ root: path.join(__dirname, 'static') }));
}
