import type {
  AirAnalysis,
  AirSummary,
  Chart,
  Command,
  Contact,
  DeliveryChannels,
  Device,
  DeviceEvent,
  Home,
  HomeStatus,
  Membership,
  NotificationPreferences,
  Subscription,
  TestAlert,
  TestRefusal,
  TimelineEntry,
  User,
  WeeklyReport,
} from '@/models';

import { buildMembership, defaultHome, defaultUser } from './builders';

export const SESSION_TOKEN = 'test-session-token';

/** What the in-memory API serves. A test supplies each result that the real server would derive. */
export interface Records {
  user: User;
  subscription: Subscription;
  notificationPreferences: NotificationPreferences;
  deliveryChannels: DeliveryChannels;
  testAlert: TestAlert;
  homes: Home[];
  /** Overrides fields of the status of every home. */
  homeStatus: Partial<HomeStatus>;
  /** By home id. */
  presence: Record<string, boolean | null>;
  memberships: Membership[];
  contacts: Contact[];
  devices: Device[];
  /** By device id. */
  testRefusals: Record<string, TestRefusal>;
  commands: Command[];
  /** Newest first. */
  events: DeviceEvent[];
  /** By Event id. */
  timelines: Record<string, TimelineEntry[]>;
  airSummary: AirSummary;
  airAnalysis: AirAnalysis;
  dayChart?: Chart;
  weekChart?: Chart;
  reports: WeeklyReport[];
}

/** A deep copy without `undefined` fields, as if `value` had crossed the network. */
export function cloneJson<Value>(value: Value): Value {
  return value === undefined ? value : (JSON.parse(JSON.stringify(value)) as Value);
}

export function buildRecords(overrides: Partial<Records>): Records {
  const { id: userId, displayName, email } = defaultUser;
  // Cloned, so that a route never changes an object that several tests share.
  return cloneJson({
    user: defaultUser,
    subscription: { userId, active: false, discountPct: 10 },
    notificationPreferences: { airQuality: true, deviceHealth: true, reports: true },
    deliveryChannels: { pushConfigured: true, smsConfigured: true, hasPushToken: true },
    testAlert: { id: 'test-alert', channel: 'push', status: 'sent' },
    homes: [defaultHome],
    homeStatus: {},
    presence: {},
    memberships: [
      buildMembership({ userId, displayName, email, invitedEmail: email, role: 'owner' }),
    ],
    contacts: [],
    devices: [],
    testRefusals: {},
    commands: [],
    events: [],
    timelines: {},
    airSummary: {},
    airAnalysis: { measuredHourCount: 0, requiredHourCount: 24 },
    reports: [],
    ...overrides,
  });
}
