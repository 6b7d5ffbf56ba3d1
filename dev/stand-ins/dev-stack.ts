import { create } from 'axios';

import { createHttpProvisioner } from '@/infrastructure/http-provisioner';
import type { PushWebhookRequest } from '@/models';

import { ports } from '../scripts/addresses';

const PUSH_RETRY_DELAY_MS = 2_000;

/** The dev server and the simulator listen beside the bundler that served the app. */
export function getDevStackUrls(bundlerHost: string) {
  const [hostname, port] = bundlerHost.split(':');
  // A bundle has no LARUM_DEV_PORT, so `ports` holds the defaults here.
  const portOffset = Number(port) - ports.app;
  return {
    serverUrl: `http://${hostname}:${ports.server + portOffset}`,
    simulatorUrl: `http://${hostname}:${ports.simulator + portOffset}`,
  };
}

/** The production HTTP client, pointed at the simulator in place of a device's hotspot. */
export function createSimulatorProvisioner(simulatorUrl: string) {
  return createHttpProvisioner({
    joinHotspot: ({ model, serial }) =>
      Promise.resolve(`${simulatorUrl}/hotspots/${model}/${serial}`),
    leaveHotspot: () => Promise.resolve(),
  });
}

interface SentPushes {
  items: PushWebhookRequest[];
  lastSequence: number;
}

/**
 * Reports every push that the dev server's gateway sends to `token`, until the app exits.
 * Resolves once polling has started, after which no push is missed.
 */
export async function pollSentPushes(
  serverUrl: string,
  token: string,
  onPush: (push: PushWebhookRequest) => void,
): Promise<void> {
  const client = create({ baseURL: serverUrl });

  async function fetchPushes(after?: number): Promise<SentPushes> {
    try {
      return (await client.get<SentPushes>('/dev/pushes', { params: { token, after } })).data;
    } catch {
      await new Promise((resolve) => setTimeout(resolve, PUSH_RETRY_DELAY_MS));
      return fetchPushes(after);
    }
  }

  function reportPushes({ items, lastSequence }: SentPushes) {
    items.forEach(onPush);
    void fetchPushes(lastSequence).then(reportPushes);
  }

  reportPushes(await fetchPushes());
}
