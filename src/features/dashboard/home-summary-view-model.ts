import type { Href } from 'expo-router';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { Freshness } from '@/application/connectivity/use-freshness';
import { formatAge, formatPreciseAge, formatTimeOrDate } from '@/content/format-time';
import type { IconComponent, Tone } from '@/design-system';
import type { HomeStatus } from '@/models';

import type { ProblemView } from './problem-view-model';

export interface HomeSummaryInput {
  status?: HomeStatus;
  problems: ProblemView[];
  freshness: Freshness;
  updatedAt?: Date;
  atHome?: boolean | null;
}

interface HomeSummary {
  tone: Tone;
  icon: IconComponent;
  eyebrow: string;
  title: string;
  detail: string;
  statistic?: { label: string; value: string };
  action?: { label: string; href: Href; icon?: IconComponent };
}

function getPresenceLabel(atHome: boolean | null | undefined): string {
  if (atHome === true) return t('dashboard.allClear.atHome');
  if (atHome === false) return t('dashboard.allClear.away');
  return t('dashboard.allClear.unknownPresence');
}

function getProblemEyebrow(problem: ProblemView, problems: ProblemView[]): string {
  const count = problems.filter(({ tone }) => tone === 'danger').length;
  if (count > 0) return t('dashboard.eyebrows.sounding', { count });
  return t(problem.isAlarm ? 'dashboard.eyebrows.silenced' : 'dashboard.eyebrows.attention');
}

function getProblemStatistic({ since, isAlarm }: ProblemView, now: Date): HomeSummary['statistic'] {
  if (!since) return undefined;
  const time = formatTimeOrDate(since, now);
  return isAlarm
    ? { label: t('dashboard.started', { time }), value: formatPreciseAge(since, now) }
    : { label: t('dashboard.since', { time }), value: formatAge(since, now) };
}

/** The problem that the status panel shows: a sounding alarm leads a silenced one. */
export function getLeadingProblem(problems: ProblemView[]): ProblemView | undefined {
  return problems.find(({ tone }) => tone === 'danger') ?? problems[0];
}

export function getHomeSummary(input: HomeSummaryInput, now: Date): HomeSummary {
  const { status, problems, freshness, updatedAt } = input;
  const isCurrent = freshness === 'current';
  const lastUpdated = updatedAt
    ? t('dashboard.unconfirmed.lastUpdated', { time: formatTimeOrDate(updatedAt, now) })
    : t('dashboard.unconfirmed.neverUpdated');

  const problem = getLeadingProblem(problems);
  if (problem) {
    const { icon, title, detail, action } = problem;
    return {
      // A cached silence may have expired, so an unconfirmed alarm is always red.
      tone: problem.isAlarm && !isCurrent ? 'danger' : problem.tone,
      eyebrow: isCurrent ? getProblemEyebrow(problem, problems) : lastUpdated,
      statistic: getProblemStatistic(problem, now),
      icon,
      title,
      detail,
      action,
    };
  }

  if (!isCurrent || status?.level !== 'good') {
    const reason = freshness === 'unreachable' ? 'unreachable' : 'checking';
    return {
      tone: 'neutral',
      icon: reason === 'unreachable' ? CloudOff : RefreshCw,
      eyebrow: lastUpdated,
      title: t(`dashboard.unconfirmed.${reason}.title`),
      detail: t(`dashboard.unconfirmed.${reason}.detail`),
    };
  }

  const { lastCheckupAt, workingDeviceCount } = status;
  return {
    tone: 'good',
    icon: Check,
    eyebrow: getPresenceLabel(input.atHome),
    title: t('dashboard.allClear.title'),
    detail: t('dashboard.allClear.detail', { count: workingDeviceCount }),
    statistic: {
      label: t('dashboard.allClear.lastCheckup'),
      value: lastCheckupAt ? formatAge(lastCheckupAt, now) : t('dashboard.allClear.noCheckup'),
    },
    action: { label: t('dashboard.allClear.runCheckup'), href: '/checkup', icon: ShieldCheck },
  };
}
