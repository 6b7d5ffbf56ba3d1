import type {
  Contact,
  ContactRequest,
  Device,
  DeviceList,
  DeviceModel,
  DeviceRegistration,
  DeviceUpdate,
  EventList,
  Home,
  Membership,
} from '@/models/api-schema';
import sampleData from '@dev/sample-data/sample-data.json';
import { devServer } from '@dev/simulator/dev-server-client';
import { generateSerial } from '@dev/simulator/hardware';

import { waitForEmailedCode } from './messages';
import type { TestAccount } from './test-account';
import { provisionDevice, TestDevice } from './test-device';
import { generatePhoneNumber } from './unique-values';

function createDeviceRequest(model: DeviceModel, overrides?: DeviceUpdate) {
  const { name, room } = sampleData.homes.mapleStreet.devices[model];
  return { serial: generateSerial(model), model, name, room, ...overrides };
}

/** A home, acted on through the API as `account`. */
export class TestHome {
  readonly id;
  readonly name;
  private readonly path;

  constructor(
    home: Home,
    readonly account: TestAccount,
  ) {
    this.id = home.id;
    this.name = home.name;
    this.path = `/v1/homes/${home.id}`;
  }

  /** Leaves the device in the `pairing` state. */
  registerDevice(model: DeviceModel, overrides?: DeviceUpdate) {
    const request = createDeviceRequest(model, overrides);
    return this.account.sendRequest<DeviceRegistration>('POST', `${this.path}/devices`, request);
  }

  /** Returns an online device with one reading. Its default name and room are the sample home's. */
  async pairDevice(model: Exclude<DeviceModel, 'camera'>, overrides?: DeviceUpdate) {
    const registration = await this.registerDevice(model, overrides);
    await provisionDevice(registration);
    return new TestDevice(registration.device, this.account);
  }

  async addRetiredCamera(overrides?: DeviceUpdate) {
    const { serial, name, room } = createDeviceRequest('camera', overrides);
    const id = await devServer.createRetiredCamera(this.id, { serial, name, room });
    return this.account.sendRequest<Device>('GET', `/v1/devices/${id}`);
  }

  async getDevice(model: DeviceModel) {
    const { items } = await this.account.sendRequest<DeviceList>('GET', `${this.path}/devices`);
    const device = items.find((item) => item.model === model);
    if (!device) throw new Error(`home ${this.name} has no device of model ${model}`);
    return new TestDevice(device, this.account);
  }

  /** The default is Rosa Marin, for every hazard, with a phone number that no other test has. */
  addContact(overrides?: Partial<ContactRequest>) {
    return this.account.sendRequest<Contact>('POST', `${this.path}/contacts`, {
      name: 'Rosa Marin',
      phone: generatePhoneNumber(),
      hazards: ['smoke', 'co', 'leak', 'freeze'],
      ...overrides,
    });
  }

  /** Returns the invitation code. */
  async inviteMember(email: string) {
    await this.account.sendRequest<Membership>('POST', `${this.path}/members`, { email });
    return waitForEmailedCode(email);
  }

  async addMember(member: TestAccount) {
    const code = await this.inviteMember(member.email);
    await member.sendRequest('POST', '/v1/invitations/acceptance', { code });
  }

  /** An open app overwrites the value with that of its stand-in location. */
  async reportPresence(atHome: boolean | null, user = this.account) {
    await user.sendRequest('PUT', `${this.path}/presence`, { atHome });
  }

  /** Newest first. */
  async listEvents() {
    return (await this.account.sendRequest<EventList>('GET', `${this.path}/events`)).items;
  }
}
