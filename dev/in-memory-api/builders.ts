import { addMinutes } from 'date-fns/addMinutes';

import type {
  Capabilities,
  Contact,
  Device,
  DeviceEvent,
  DeviceModel,
  Hazard,
  Home,
  Membership,
  Reading,
  User,
} from '@/models';

import { sampleHomeCoordinates } from '../stand-ins/location';

let idCounter = 0;

export function createId(prefix: string): string {
  idCounter += 1;
  return `${prefix}-${idCounter}`;
}

export const defaultUser: User = {
  id: 'user-alex',
  email: 'alex@example.com',
  displayName: 'Alex Rivera',
  createdAt: '2025-03-14T12:00:00Z',
};

export const defaultHome: Home = {
  id: 'home-maple',
  ownerId: defaultUser.id,
  name: 'Maple Street',
  address: '14 Maple Street',
  ...sampleHomeCoordinates,
  radiusM: 150,
  timezone: 'America/New_York',
  escalationEnabled: true,
  role: 'owner',
};

const noCapabilities: Capabilities = {
  hazards: [],
  measures: [],
  monitorsAir: false,
  mainsPowered: false,
  testable: false,
};
const alarmCapabilities = { ...noCapabilities, testable: true };
const airCapabilities: Capabilities = {
  ...alarmCapabilities,
  measures: ['coPpm', 'tvocPpb', 'co2eqPpm', 'tempC', 'humidityPct'],
  monitorsAir: true,
};

const modelDefaults: Record<DeviceModel, Pick<Device, 'name' | 'room' | 'capabilities'>> = {
  smokeCo: {
    name: 'Smoke alarm',
    room: 'Kitchen',
    capabilities: { ...alarmCapabilities, hazards: ['smoke', 'co'], measures: ['coPpm'] },
  },
  smokeCoIaq: {
    name: 'Smoke + air',
    room: 'Hallway',
    capabilities: { ...airCapabilities, hazards: ['smoke', 'co'] },
  },
  coIaq: {
    name: 'CO + air monitor',
    room: 'Bedroom',
    capabilities: { ...airCapabilities, hazards: ['co'], mainsPowered: true },
  },
  leakFreeze: {
    name: 'Leak detector',
    room: 'Basement',
    capabilities: { ...alarmCapabilities, hazards: ['leak', 'freeze'], measures: ['tempC'] },
  },
  camera: { name: 'Camera', room: 'Porch', capabilities: noCapabilities },
};

/** A healthy device in the default home. */
export function buildDevice(model: DeviceModel, overrides: Partial<Device> = {}): Device {
  return {
    id: createId('device'),
    homeId: defaultHome.id,
    serial: 'CQ7K2M9X4T1B',
    model,
    ...modelDefaults[model],
    firmware: '2.4.1',
    state: 'online',
    level: 'good',
    problems: [],
    connectionLost: false,
    canSilence: false,
    faults: [],
    batteryPct: 96,
    rssi: -52,
    signal: 'strong',
    installedAt: '2025-03-14',
    replaceBy: '2035-03-14',
    lastSeenAt: new Date().toISOString(),
    ...overrides,
  };
}

/** A current reading of good air. */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const at = overrides.at ?? new Date().toISOString();
  return {
    deviceId: createId('device'),
    at,
    staleAt: addMinutes(at, 30).toISOString(),
    tempC: 21.4,
    humidityPct: 46,
    tvocPpb: 142,
    tvocBand: 'good',
    co2eqPpm: 612,
    co2eqBand: 'good',
    coPpm: 0,
    coBand: 'none',
    airBand: 'good',
    ...overrides,
  };
}

/** An Event of `device` that starts now. */
export function buildEvent(
  device: Device,
  overrides: Pick<DeviceEvent, 'type'> & Partial<DeviceEvent>,
): DeviceEvent {
  return {
    id: createId('event'),
    deviceId: device.id,
    homeId: device.homeId,
    deviceName: device.name,
    deviceModel: device.model,
    room: device.room,
    severity: 'warning',
    startedAt: new Date().toISOString(),
    canSilence: false,
    connectionLost: false,
    revision: 1,
    ...overrides,
  };
}

/** A sounding alarm that can be silenced. */
export function buildAlarm(
  device: Device,
  type: Hazard,
  overrides: Partial<DeviceEvent> = {},
): DeviceEvent {
  return buildEvent(device, {
    type,
    severity: 'alarm',
    phase: 'sounding',
    canSilence: true,
    ...overrides,
  });
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: createId('membership'),
    homeId: defaultHome.id,
    userId: 'user-sam',
    displayName: 'Sam',
    email: 'sam@example.com',
    invitedEmail: 'sam@example.com',
    role: 'member',
    status: 'active',
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: createId('contact'),
    homeId: defaultHome.id,
    name: 'Rosa Marin',
    phone: '+12025550142',
    hazards: ['smoke', 'co'],
    ...overrides,
  };
}
