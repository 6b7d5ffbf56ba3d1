import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { t } from 'i18next';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { MemberNames } from '@/application/home/use-member-names';
import { formatMeasure } from '@/content/format-measure';
import { joinDetails } from '@/content/format-text';
import { formatDuration } from '@/content/format-time';
import type { DeviceEvent, TestResult } from '@/models';

import { eventAppearances, type Appearance } from './event-appearance';

const testAppearances: Record<TestResult, Appearance> = {
  pending: { ...eventAppearances.test, tone: 'info' },
  passed: eventAppearances.test,
  failed: { icon: ShieldAlert, tone: 'danger' },
  notConfirmed: { icon: ShieldAlert, tone: 'warning' },
  interrupted: { icon: ShieldAlert, tone: 'neutral' },
};

export function getEventHeading({ type, testResult }: DeviceEvent): Appearance & { title: string } {
  return testResult
    ? { ...testAppearances[testResult], title: t(`history.testResults.${testResult}`) }
    : { ...eventAppearances[type], title: t(`history.types.${type}`) };
}

/** False for an Event that marks a moment, whose length means nothing to the user. */
export function hasDuration({ type }: DeviceEvent): boolean {
  return type !== 'test' && type !== 'replace' && type !== 'camMotion';
}

export function formatEventDuration(startedAt: string, endedAt: string): string {
  return formatDuration(differenceInSeconds(endedAt, startedAt));
}

function describeProgress(event: DeviceEvent): string | undefined {
  const { type, phase, startedAt, endedAt } = event;
  if (!hasDuration(event)) return undefined;
  if (!endedAt) return t('history.row.ongoing');
  if (phase === 'resolved') return t('history.row.notCleared');
  if (phase === 'deviceRemoved') return t('history.row.neverCleared');

  const duration = formatEventDuration(startedAt, endedAt);
  if (type === 'offline' || type === 'powerLost') return t('history.row.backAfter', { duration });
  if (type === 'lowBattery' || type === 'fault') return t('history.row.fixedAfter', { duration });
  return duration;
}

/** The single most useful fact about what happened. */
function describeOutcome(event: DeviceEvent, members: MemberNames): string | undefined {
  function getName(userId: string) {
    if (userId === members.currentUserId) return t('history.row.you');
    return members.getName(userId) ?? t('history.row.anotherMember');
  }
  const { peakValue, testedBy, silencedBy, resolvedBy, notifiedContactCount: count } = event;

  if (peakValue !== undefined) {
    const measure = event.type === 'iaqPoor' ? 'tvocPpb' : 'coPpm';
    return t('history.row.peak', { value: formatMeasure(measure, peakValue, 'celsius') });
  }
  if (testedBy) return t('history.row.testedBy', { name: getName(testedBy) });
  if (resolvedBy) return t('history.row.resolvedBy', { name: getName(resolvedBy) });
  if (silencedBy) return t('history.row.silencedBy', { name: getName(silencedBy) });
  if (event.silencedLocally) return t('history.row.silencedLocally');
  return count ? t('history.row.contactsTold', { count }) : undefined;
}

/** "Kitchen · 4 min · silenced by you" */
export function summarizeEvent(event: DeviceEvent, members: MemberNames): string {
  return joinDetails(event.room, describeProgress(event), describeOutcome(event, members));
}
