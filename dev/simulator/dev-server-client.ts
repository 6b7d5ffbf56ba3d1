import { create } from 'axios';

import type { DeliveryChannel, DeviceIdentity, PushData, Urgency } from '@/models/api-schema';

import type { Measurements } from './hardware';
import { urls } from '../scripts/addresses';

export type PairedDevice = DeviceIdentity & {
  name: string;
  room: string;
  homeId: string;
  homeName: string;
  ownerEmail: string;
  batteryPct?: number;
  rssi?: number;
  measurements: Measurements;
};

export type SentMessage = {
  sequence: number;
  channel: DeliveryChannel;
  sentAt: string;
  /** A phone number for a text; the e-mail address of the user or contact otherwise. */
  recipient: string;
  /** The title of a push or the subject of an e-mail. */
  title?: string;
  body: string;
  push?: { urgency: Urgency; data: PushData };
};

type DeviceFacts = {
  /** `yyyy-MM-dd` */
  installedAt?: string;
  /** `yyyy-MM-dd` */
  replaceBy?: string;
  lastSeenAt?: Date;
};

type ReadingsHistory = {
  hourCount: number;
  /** Defaults to now. Later readings are deleted, so an earlier end leaves an old current value. */
  endsAt?: Date;
  /** Constant values. The other measures follow a daily pattern. */
  fixedMeasurements?: Measurements;
};

const http = create({ baseURL: `${urls.server}/dev`, proxy: false });

async function getItems<Item>(path: string, params?: object) {
  const response = await http.get<{ items: Item[] }>(path, { params });
  return response.data.items;
}

/** The routes that only the dev entry of the server has. */
export const devServer = {
  listPairedDevices: () => getItems<PairedDevice>('/devices'),

  /** Oldest first. */
  listMessages: (filter?: { recipient?: string; channel?: DeliveryChannel }) =>
    getItems<SentMessage>('/messages', filter),

  listJobNames: () => getItems<string>('/jobs'),

  async runJob(name: string) {
    await http.post(`/jobs/${encodeURIComponent(name)}`);
  },

  async getClockOffsetMs() {
    const response = await http.get<{ offsetMs: number }>('/clock');
    return response.data.offsetMs;
  },

  async advanceClock(seconds: number) {
    await http.post('/clock/advance', { seconds });
  },

  async setDeviceFacts({ serial }: { serial: string }, facts: DeviceFacts) {
    await http.patch(`/devices/${serial}`, facts);
  },

  /** Replaces the stored readings of the period. */
  async replaceReadings({ serial }: { serial: string }, history: ReadingsHistory) {
    await http.put(`/devices/${serial}/readings`, history);
  },

  async deleteReadings({ serial }: { serial: string }, since: Date) {
    await http.delete(`/devices/${serial}/readings`, { data: { since } });
  },

  /** Returns the device ID. The camera has the sample clips. */
  async createRetiredCamera(
    homeId: string,
    camera: Pick<PairedDevice, 'serial' | 'name' | 'room'>,
  ) {
    const response = await http.post<{ id: string }>('/cameras', { homeId, ...camera });
    return response.data.id;
  },
};
