import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { html } from 'hono/html';

import type { Urgency } from '@/models/api-schema';

import type { Clock } from '../clock';
import { devServer, type SentMessage } from '../dev-server-client';
import type { DeviceRegistry } from '../device-registry';
import { renderBadge, renderButton, type Tone } from './controls';
import { renderPairedDeviceCard } from './paired-device-card';
import { renderUnpairedDeviceCard } from './unpaired-device-card';

const MAX_MESSAGE_COUNT = 40;

const clockSteps = { '+2 min': 120, '+10 min': 600, '+1 hour': 3600, '+1 day': 86_400 };
const channelLabels = { push: 'Push', sms: 'Text', email: 'E-mail' };
const toneByUrgency: Record<Urgency, Tone> = {
  critical: 'danger',
  high: 'warning',
  normal: 'neutral',
};

export async function renderHomes(registry: DeviceRegistry) {
  const storedDevices = await devServer.listPairedDevices();
  const homes = new Map(storedDevices.map((stored) => [stored.homeId, stored]));
  const sections = [...homes.values()].map(({ homeId, homeName, ownerEmail }) => {
    const cards = storedDevices.flatMap((stored) => {
      const device = registry.findDevice(stored.serial);
      return device && stored.homeId === homeId ? [renderPairedDeviceCard(device, stored)] : [];
    });
    return html`<h2>${homeName} <span class="caption">${ownerEmail}</span></h2>
      <div class="grid">${cards}</div>`;
  });
  return html`${sections}`;
}

export function renderUnpairedDevices(registry: DeviceRegistry) {
  return html`<h2>Unpaired devices <span class="caption">Scan one in Add Device</span></h2>
    <div class="grid compact">${registry.listOfferedDevices().map(renderUnpairedDeviceCard)}</div>`;
}

export async function renderServerControls({ offsetMs }: Clock) {
  const clockButtons = Object.entries(clockSteps).map(([label, seconds]) =>
    renderButton(label, { method: 'POST', url: '/api/clock/advance', body: { seconds } }),
  );
  const jobButtons = (await devServer.listJobNames()).map((name) =>
    renderButton(name, { method: 'POST', url: `/api/jobs/${name}` }),
  );
  const clockStatus = offsetMs === 0 ? 'on time' : `${formatDistanceStrict(0, offsetMs)} ahead`;
  return html`<h2>Server</h2>
    <div class="card">
      <h3>Advance the clock <span class="caption">${clockStatus}</span></h3>
      <div class="row">${clockButtons}</div>
      <h3>Run a job</h3>
      <div class="row">${jobButtons}</div>
    </div>`;
}

export async function renderMessages() {
  const messages = (await devServer.listMessages()).slice(-MAX_MESSAGE_COUNT).reverse();
  return html`<h2>Sent messages</h2>
    ${
      messages.length === 0 &&
      html`<p class="caption">Nothing yet. Raise a hazard to see its pushes, texts and e-mails.</p>`
    }
    ${messages.map(renderMessage)}`;
}

function renderMessage({ channel, recipient, sentAt, title, body, push }: SentMessage) {
  return html`<article class="message">
    <header>
      ${renderBadge(channelLabels[channel], push ? toneByUrgency[push.urgency] : 'water')}
      <span class="caption">${recipient}</span>
      <time class="caption">${new Date(sentAt).toLocaleTimeString()}</time>
    </header>
    ${title && html`<h3>${title}</h3>`}
    <p>${body}</p>
  </article>`;
}
