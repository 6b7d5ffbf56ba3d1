import { t } from 'i18next';
import { Platform } from 'react-native';

import {
  isIssue,
  type ReadinessCheck,
  type ReadinessIssue,
} from '@/application/readiness/readiness-checks';
import { formatList } from '@/content/format-text';
import type { Tone } from '@/design-system';
import type { Role } from '@/models';

export type Fix =
  | 'requestNotifications'
  | 'openSettings'
  | 'openAlarmSettings'
  | 'registerToken'
  | 'requestLocation'
  | 'requestBackgroundLocation'
  | 'addDevice'
  | 'openDevice'
  | 'openContacts';

/** `danger` marks an issue with which no alarm reaches this phone. */
const issueTraits: Record<ReadinessIssue, { tone: Tone; fix?: Fix; isOwnerOnly?: boolean }> = {
  notificationsUndetermined: { tone: 'danger', fix: 'requestNotifications' },
  notificationsDenied: { tone: 'danger', fix: 'openSettings' },
  pushNotConfigured: { tone: 'danger' },
  pushTokenMissing: { tone: 'danger', fix: 'registerToken' },
  doNotDisturb: { tone: 'warning', fix: 'openAlarmSettings' },
  locationUndetermined: { tone: 'warning', fix: 'requestLocation' },
  locationDenied: { tone: 'warning', fix: 'openSettings' },
  locationOff: { tone: 'warning', fix: 'openSettings' },
  locationApproximate: { tone: 'warning', fix: 'openSettings' },
  backgroundUndetermined: { tone: 'warning', fix: 'requestBackgroundLocation' },
  backgroundDenied: { tone: 'warning', fix: 'openSettings' },
  noDevices: { tone: 'warning', fix: 'addDevice', isOwnerOnly: true },
  devicesOffline: { tone: 'warning', fix: 'openDevice' },
  devicesUnreliable: { tone: 'warning', fix: 'openDevice' },
  noContacts: { tone: 'warning', fix: 'openContacts', isOwnerOnly: true },
  contactsWithoutEmail: { tone: 'warning', fix: 'openContacts', isOwnerOnly: true },
};

export function getCheckTone({ result }: ReadinessCheck): Tone {
  if (isIssue(result)) return issueTraits[result].tone;
  return result === 'ready' ? 'good' : 'neutral';
}

export function describeCheck(
  { id, result, subjects = [] }: ReadinessCheck,
  isChecking: boolean,
): string {
  const values = { names: formatList(subjects.map(({ name }) => name)), count: subjects.length };
  if (isIssue(result)) return t(`readiness.issues.${result}.detail`, values);
  if (result === 'ready') return t(`readiness.ready.${id}`, values);
  return t(isChecking ? 'readiness.checking' : 'readiness.unknown');
}

function listIssues(checks: ReadinessCheck[]) {
  return checks.flatMap(({ result, subjects }) =>
    isIssue(result) ? { issue: result, subjectId: subjects?.[0]?.id, ...issueTraits[result] } : [],
  );
}

export function summarizeChecks(checks: ReadinessCheck[], isChecking: boolean) {
  const readyCount = checks.filter(({ result }) => result === 'ready').length;
  const eyebrow = t('readiness.summary.progress', { readyCount, checkCount: checks.length });
  const [leading, ...others] = listIssues(checks);

  if (leading) {
    const title = t('readiness.summary.issueCounts', { returnObjects: true })[others.length] ?? '';
    return {
      tone: leading.tone,
      eyebrow,
      title,
      detail: t(`readiness.issues.${leading.issue}.risk`),
    };
  }
  const pendingState = isChecking ? 'checking' : 'unknown';
  const state = readyCount === checks.length ? 'ready' : pendingState;
  const tone: Tone = state === 'ready' ? 'good' : 'neutral';
  return { tone, eyebrow, ...t(`readiness.summary.${state}`, { returnObjects: true }) };
}

function getInstruction(issue: ReadinessIssue): string {
  const texts = t(`readiness.issues.${issue}`, { returnObjects: true });
  return Platform.OS === 'android' && 'androidInstruction' in texts
    ? texts.androidInstruction
    : texts.instruction;
}

interface NextStep {
  instruction: string;
  fix?: Fix;
  subjectId?: string;
}

/** The first issue that `role` can fix, or else the advice for the first issue. */
export function getNextStep(checks: ReadinessCheck[], role: Role): NextStep | undefined {
  const steps = listIssues(checks).map(({ issue, fix, subjectId, isOwnerOnly }): NextStep => {
    if (isOwnerOnly && role !== 'owner') return { instruction: t('readiness.askOwner') };
    return { instruction: getInstruction(issue), fix, subjectId };
  });
  return steps.find(({ fix }) => fix) ?? steps[0];
}
