import { t } from 'i18next';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';

import type { TestBlocker } from '@/application/self-test/test-blocker';
import type { TestOutcome } from '@/application/self-test/test-outcome';
import { getRoomLabel } from '@/components/device/room-label';
import type { IconComponent, Tone } from '@/design-system';
import type { Device } from '@/models';
import { hasProblem } from '@/models/device-problems';

export interface CheckupState {
  /** `interrupted` is a stop because of a real alarm. */
  phase: 'intro' | 'running' | 'finished' | 'stopped' | 'interrupted';
  /** The device whose test is under way. Its test also continues after a stop. */
  testingDeviceId?: string;
  /** By device id. */
  outcomes: Partial<Record<string, TestOutcome>>;
}

export interface CheckupRow {
  device: Device;
  isTesting: boolean;
  /** The room, with the name if the room has several devices. */
  title: string;
  /** The name, the position in the queue, or the outcome with its next step. */
  detail: string;
  badge?: { label: string; tone: Tone };
}

export function listUnpassedDevices(devices: Device[], { outcomes }: CheckupState): Device[] {
  return devices.filter(({ id }) => outcomes[id]?.kind !== 'passed');
}

/** A passed test does not disprove these, so a checkup reports them too. */
const persistentProblemKinds = ['fault', 'endOfLife', 'powerLost', 'lowBattery'] as const;

function findProblemAfterPass(device: Device, { outcomes }: CheckupState) {
  if (outcomes[device.id]?.kind !== 'passed') return undefined;
  return persistentProblemKinds.find((kind) => hasProblem(device, kind));
}

/** An alarm on any device blocks a checkup. Another blocker does if it leaves nothing to test. */
export function getCheckupBlocker(
  devices: Device[],
  state: CheckupState,
  getBlocker: (deviceId: string) => TestBlocker | undefined,
): TestBlocker | undefined {
  if (devices.some(({ id }) => getBlocker(id) === 'alarmActive')) return 'alarmActive';
  if (state.testingDeviceId) return 'testInProgress';
  const blockers = listUnpassedDevices(devices, state).map(({ id }) => getBlocker(id));
  if (blockers.includes(undefined)) return undefined;
  return blockers.find((blocker) => blocker !== 'deviceOffline') ?? blockers[0];
}

export function listCheckupRows(devices: Device[], state: CheckupState): CheckupRow[] {
  const { phase, testingDeviceId, outcomes } = state;
  const nextDevice = devices.find(({ id }) => id !== testingDeviceId && !outcomes[id]);

  function describeUntested(device: Device): string {
    if (phase === 'intro') return device.name;
    if (phase !== 'running') return t('checkup.rows.untested');
    return t(device === nextDevice ? 'checkup.rows.upNext' : 'checkup.rows.queued');
  }

  function describeResult(device: Device): Pick<CheckupRow, 'detail' | 'badge'> {
    const outcome = outcomes[device.id];
    const problemKind = findProblemAfterPass(device, state);
    if (problemKind) {
      return {
        detail: t(`checkup.rows.passedWithProblem.${problemKind}`),
        badge: { label: t(`deviceStatus.problems.${problemKind}`), tone: 'warning' },
      };
    }
    if (outcome) {
      const { kind, tone, message } = outcome;
      return { detail: message, badge: { label: t(`checkup.badges.${kind}`), tone } };
    }
    return { detail: describeUntested(device), badge: getUntestedBadge(device) };
  }

  function getUntestedBadge({ id, connectionLost }: Device): CheckupRow['badge'] {
    if (id === testingDeviceId) return { label: t('checkup.badges.testing'), tone: 'info' };
    return connectionLost ? { label: t('checkup.badges.offline'), tone: 'warning' } : undefined;
  }

  return devices.map((device) => ({
    device,
    isTesting: device.id === testingDeviceId,
    title: phase === 'intro' ? device.room : getRoomLabel(device, devices),
    ...describeResult(device),
  }));
}

interface CheckupHeader {
  icon: IconComponent;
  title: string;
  message: string;
}

export function getCheckupHeader(devices: Device[], state: CheckupState): CheckupHeader {
  const total = devices.length;
  const unpassedCount = listUnpassedDevices(devices, state).length;
  const attentionCount =
    unpassedCount + devices.filter((device) => findProblemAfterPass(device, state)).length;

  switch (state.phase) {
    case 'intro':
      return {
        icon: ShieldCheck,
        title: t('checkup.intro.title', { count: total }),
        message: t('checkup.intro.message'),
      };
    case 'running': {
      const number = devices.findIndex(({ id }) => id === state.testingDeviceId) + 1;
      return {
        icon: BellRing,
        title: t('checkup.running.title', { number, total }),
        message: t('checkup.running.message'),
      };
    }
    case 'stopped':
      return { icon: Pause, ...t('checkup.summary.stopped', { returnObjects: true }) };
    case 'interrupted':
      return { icon: Siren, ...t('checkup.summary.alarm', { returnObjects: true }) };
    case 'finished':
      if (attentionCount === 0) {
        return { icon: Check, ...t('checkup.summary.passed', { returnObjects: true }) };
      }
      return {
        icon: ShieldAlert,
        title: t('checkup.summary.failed.title', { count: attentionCount }),
        message: t('checkup.summary.failed.message', { passedCount: total - unpassedCount, total }),
      };
  }
}
