import { createHmac } from 'node:crypto';

import { create, HttpStatusCode, isAxiosError } from 'axios';

import type {
  AlarmPayload,
  ClearPayload,
  DeviceCommand,
  DeviceCommandList,
  HeartbeatPayload,
  ReadingPayload,
} from '@/models/api-schema';

import { deviceMasterKey } from '../sample-data/sample-data.json';
import { urls } from '../scripts/addresses';

const POLL_TIMEOUT_SECONDS = 25;
const REQUEST_TIMEOUT_MS = 60_000;

export type Message =
  | { type: 'heartbeat'; payload: HeartbeatPayload }
  | { type: 'reading'; payload: ReadingPayload }
  | { type: 'alarm'; payload: AlarmPayload }
  | { type: 'clear'; payload: ClearPayload };

/** The public device protocol. */
export type DeviceCloud = {
  postMessage: (message: Message, ts: Date) => Promise<void>;
  pollCommands: (signal: AbortSignal) => Promise<DeviceCommand[]>;
};

export function createDeviceCloud(serial: string): DeviceCloud {
  const deviceKey = createHmac('sha256', deviceMasterKey).update(serial).digest('hex');
  const http = create({
    baseURL: `${urls.server}/v1/device-cloud`,
    headers: { Authorization: `Bearer ${deviceKey}` },
    timeout: REQUEST_TIMEOUT_MS,
    proxy: false,
  });
  return {
    async postMessage(message, ts) {
      await http.post('/messages', { serial, ts, ...message });
    },
    async pollCommands(signal) {
      const params = { serial, timeoutSeconds: POLL_TIMEOUT_SECONDS };
      const response = await http.get<DeviceCommandList>('/commands', { params, signal });
      return response.data.items;
    },
  };
}

/** Whether the server refused a request because no home has the device. */
export function isUnpairedError(error: unknown) {
  return (
    isAxiosError(error) &&
    (error.status === HttpStatusCode.NotFound || error.status === HttpStatusCode.Conflict)
  );
}
