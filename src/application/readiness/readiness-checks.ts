import type { Contact, DeliveryChannels, Device } from '@/models';
import { isUnreliable } from '@/models/device-problems';

import type { LocationPermission } from '../services/location';
import type { PushPermission } from '../services/push-notifications';

/** An absent input could not be read, or is not confirmed by the server. */
export interface ReadinessInput {
  pushPermission?: PushPermission;
  locationPermission?: LocationPermission;
  deliveryChannels?: DeliveryChannels;
  devices?: Device[];
  contacts?: Contact[];
}

export type ReadinessIssue =
  | 'notificationsUndetermined'
  | 'notificationsDenied'
  | 'pushNotConfigured'
  | 'pushTokenMissing'
  | 'doNotDisturb'
  | 'locationUndetermined'
  | 'locationDenied'
  | 'locationOff'
  | 'locationApproximate'
  | 'backgroundUndetermined'
  | 'backgroundDenied'
  | 'noDevices'
  | 'devicesOffline'
  | 'devicesUnreliable'
  | 'noContacts'
  | 'contactsWithoutEmail';

export type CheckId = 'notifications' | 'doNotDisturb' | 'presence' | 'devices' | 'contacts';

interface Finding {
  result: 'ready' | 'unknown' | ReadinessIssue;
  /** The devices or contacts that `result` is about. */
  subjects?: { id: string; name: string }[];
}

export interface ReadinessCheck extends Finding {
  id: CheckId;
}

export function isIssue(result: Finding['result']): result is ReadinessIssue {
  return result !== 'ready' && result !== 'unknown';
}

function checkNotifications({
  pushPermission,
  deliveryChannels,
}: ReadinessInput): Finding['result'] {
  if (pushPermission?.status === 'undetermined') return 'notificationsUndetermined';
  if (pushPermission?.status === 'denied') return 'notificationsDenied';
  if (!pushPermission || !deliveryChannels) return 'unknown';
  if (!deliveryChannels.pushConfigured) return 'pushNotConfigured';
  return deliveryChannels.hasPushToken ? 'ready' : 'pushTokenMissing';
}

function checkDoNotDisturb({ pushPermission }: ReadinessInput): Finding['result'] {
  if (!pushPermission) return 'unknown';
  const { status, bypassesDoNotDisturb } = pushPermission;
  return status === 'granted' && bypassesDoNotDisturb ? 'ready' : 'doNotDisturb';
}

function checkPresence({ locationPermission }: ReadinessInput): Finding['result'] {
  if (!locationPermission) return 'unknown';
  const { foreground, background, accuracy } = locationPermission;
  // iOS reports every permission as denied while location is switched off.
  if (accuracy === 'off') return 'locationOff';
  if (foreground === 'undetermined') return 'locationUndetermined';
  if (foreground === 'denied') return 'locationDenied';
  if (accuracy === 'approximate') return 'locationApproximate';
  if (background === 'undetermined') return 'backgroundUndetermined';
  return background === 'denied' ? 'backgroundDenied' : 'ready';
}

function checkDevices({ devices }: ReadinessInput): Finding {
  if (!devices) return { result: 'unknown' };
  const listRooms = (listed: Device[]) => listed.map(({ id, room }) => ({ id, name: room }));
  const alarms = devices.filter(
    ({ state, capabilities }) => state !== 'pairing' && capabilities.hazards.length > 0,
  );
  if (alarms.length === 0) return { result: 'noDevices' };

  const offline = alarms.filter(
    ({ state, connectionLost }) => connectionLost || state === 'offline',
  );
  if (offline.length > 0) return { result: 'devicesOffline', subjects: listRooms(offline) };

  const unreliable = alarms.filter(isUnreliable);
  if (unreliable.length > 0)
    return { result: 'devicesUnreliable', subjects: listRooms(unreliable) };
  return { result: 'ready', subjects: listRooms(alarms) };
}

function checkContacts({ contacts, deliveryChannels }: ReadinessInput): Finding {
  if (!contacts || !deliveryChannels) return { result: 'unknown' };
  if (contacts.length === 0) return { result: 'noContacts' };

  const unreachable = contacts.filter(({ email }) => !email && !deliveryChannels.smsConfigured);
  if (unreachable.length > 0) return { result: 'contactsWithoutEmail', subjects: unreachable };
  return { result: 'ready', subjects: contacts };
}

/** The checks with an issue first, in the order in which to fix them. */
export function listReadinessChecks(input: ReadinessInput): ReadinessCheck[] {
  const checks: ReadinessCheck[] = [
    { id: 'notifications', result: checkNotifications(input) },
    { id: 'doNotDisturb', result: checkDoNotDisturb(input) },
    { id: 'devices', ...checkDevices(input) },
    { id: 'presence', result: checkPresence(input) },
    { id: 'contacts', ...checkContacts(input) },
  ];
  return [
    ...checks.filter(({ result }) => isIssue(result)),
    ...checks.filter(({ result }) => !isIssue(result)),
  ];
}
