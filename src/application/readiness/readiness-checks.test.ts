import { buildContact, buildDevice } from '@dev/in-memory-api/builders';

import { listReadinessChecks, type ReadinessInput, type ReadinessIssue } from './readiness-checks';

const location = { foreground: 'granted', background: 'granted', accuracy: 'precise' } as const;
const channels = { pushConfigured: true, smsConfigured: true, hasPushToken: true };
const readyInput: ReadinessInput = {
  pushPermission: { status: 'granted', bypassesDoNotDisturb: true },
  locationPermission: location,
  deliveryChannels: channels,
  devices: [buildDevice('smokeCo')],
  contacts: [buildContact()],
};

it.each<[ReadinessIssue, ReadinessInput]>([
  [
    'notificationsUndetermined',
    { pushPermission: { status: 'undetermined', bypassesDoNotDisturb: false } },
  ],
  ['notificationsDenied', { pushPermission: { status: 'denied', bypassesDoNotDisturb: true } }],
  ['pushNotConfigured', { deliveryChannels: { ...channels, pushConfigured: false } }],
  ['pushTokenMissing', { deliveryChannels: { ...channels, hasPushToken: false } }],
  ['doNotDisturb', { pushPermission: { status: 'granted', bypassesDoNotDisturb: false } }],
  ['locationUndetermined', { locationPermission: { ...location, foreground: 'undetermined' } }],
  ['locationDenied', { locationPermission: { ...location, foreground: 'denied' } }],
  ['locationOff', { locationPermission: { ...location, accuracy: 'off' } }],
  ['locationApproximate', { locationPermission: { ...location, accuracy: 'approximate' } }],
  ['backgroundUndetermined', { locationPermission: { ...location, background: 'undetermined' } }],
  ['backgroundDenied', { locationPermission: { ...location, background: 'denied' } }],
  ['noDevices', { devices: [buildDevice('camera'), buildDevice('smokeCo', { state: 'pairing' })] }],
  ['devicesOffline', { devices: [buildDevice('smokeCo', { connectionLost: true })] }],
  ['devicesUnreliable', { devices: [buildDevice('smokeCo', { problems: [{ kind: 'fault' }] })] }],
  ['noContacts', { contacts: [] }],
  ['contactsWithoutEmail', { deliveryChannels: { ...channels, smsConfigured: false } }],
])('lists %s first', (expected, overrides) => {
  const [first] = listReadinessChecks({ ...readyInput, ...overrides });

  expect(first?.result).toBe(expected);
});

it('passes no check whose input is absent', () => {
  expect(listReadinessChecks({}).map(({ result }) => result)).toEqual(Array(5).fill('unknown'));
});
