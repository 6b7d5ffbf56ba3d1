import type {
  Device,
  DeviceModel,
  DeviceRegistration,
  EventList,
  EventType,
  Hazard,
} from '@/models/api-schema';
import { urls } from '@dev/scripts/addresses';
import type { UnpairedDevice } from '@dev/simulator/control-routes';
import type { DeviceSettings, Episode } from '@dev/simulator/schemas';

import { createHttpClient } from './http-client';
import type { TestAccount } from './test-account';

const sendSimulatorRequest = createHttpClient(urls.simulator);

function updateSettings(serial: string, settings: Partial<DeviceSettings>) {
  return sendSimulatorRequest('PATCH', `/api/devices/${serial}`, settings);
}

/** Returns a device for `scanQrCode` or manual entry. No other test uses its serial. */
export async function createUnpairedDevice(model: DeviceModel) {
  const device = await sendSimulatorRequest<UnpairedDevice>('POST', '/api/unpaired', { model });
  return {
    ...device,
    updateSettings: (settings: Partial<DeviceSettings>) => updateSettings(device.serial, settings),
  };
}

export async function provisionDevice({ device, pairingToken }: DeviceRegistration) {
  await sendSimulatorRequest('POST', `/hotspots/${device.model}/${device.serial}/provision`, {
    ssid: 'Test network',
    password: 'test-password',
    pairingToken,
  });
}

/** A paired device of the simulator. A method resolves after the server has stored its messages. */
export class TestDevice {
  readonly id;
  readonly serial;
  readonly name;
  readonly room;
  private readonly homeId;
  private readonly simulatorPath;

  constructor(
    device: Device,
    private readonly account: TestAccount,
  ) {
    this.id = device.id;
    this.serial = device.serial;
    this.name = device.name;
    this.room = device.room;
    this.homeId = device.homeId;
    this.simulatorPath = `/api/devices/${device.serial}`;
  }

  /** Returns the Event. Calling it again for `co` changes the level. */
  async raiseHazard(hazard: Hazard, level: { coPpm?: number } = {}) {
    await sendSimulatorRequest('PUT', `${this.simulatorPath}/hazards/${hazard}`, level);
    return this.getLatestEvent(hazard);
  }

  async clearHazard(hazard: Hazard) {
    await sendSimulatorRequest('DELETE', `${this.simulatorPath}/hazards/${hazard}`);
  }

  async silenceLocally() {
    await sendSimulatorRequest('POST', `${this.simulatorPath}/local-silence`);
  }

  /** Sends ten minutes of back-dated readings and returns the warning Event. */
  async sendEpisode(episode: Exclude<Episode, 'normalAir'>) {
    await sendSimulatorRequest('POST', `${this.simulatorPath}/episodes/${episode}`);
    return this.getLatestEvent(episode === 'poorAir' ? 'iaqPoor' : 'coElevated');
  }

  /** A connected device sends a heartbeat and a reading with the new values at once. */
  async updateSettings(settings: Partial<DeviceSettings>) {
    await updateSettings(this.serial, settings);
  }

  /** Disconnects the device an hour ago and runs the sweep. `isConnected: true` reverses it. */
  async takeOffline() {
    await sendSimulatorRequest('POST', `${this.simulatorPath}/outage`);
  }

  getDetails() {
    return this.account.sendRequest<Device>('GET', `/v1/devices/${this.id}`);
  }

  async getLatestEvent(type: EventType) {
    const path = `/v1/homes/${this.homeId}/events?deviceId=${this.id}&type=${type}`;
    const [event] = (await this.account.sendRequest<EventList>('GET', path)).items;
    if (!event) throw new Error(`device ${this.serial} has no Event of type ${type}`);
    return event;
  }
}
