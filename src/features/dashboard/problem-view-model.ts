import type { Href } from 'expo-router';
import { t } from 'i18next';

import { getProblemKey, listProblems, type HomeSnapshot } from '@/application/home/home-snapshot';
import { getAlarmHref, problemAppearances } from '@/components/events/problem-appearance';
import { joinDetails } from '@/content/format-text';
import type { IconComponent, Tone } from '@/design-system';
import type { Problem, Role } from '@/models';
import { isHazard } from '@/models/hazard';

export interface ProblemView {
  key: string;
  tone: Tone;
  icon: IconComponent;
  title: string;
  detail: string;
  since?: string;
  isAlarm: boolean;
  action?: { label: string; href: Href };
}

function getProblemHref(problem: Problem, role: Role): Href | undefined {
  if (problem.deviceId) return getAlarmHref(problem) ?? `/devices/${problem.deviceId}`;
  return role === 'owner' ? '/add-device' : undefined;
}

function describeProblem(problem: Problem, snapshot: HomeSnapshot, role: Role): ProblemView {
  const { kind, deviceId, eventId, hazard, since } = problem;
  const device = snapshot.devices.find(({ id }) => id === deviceId);
  const alarm = snapshot.openAlarms.find(({ id }) => id === eventId);
  const href = getProblemHref(problem, role);
  const isAlarm = isHazard(kind);

  return {
    key: getProblemKey(problem),
    tone: isAlarm && alarm?.phase !== 'silenced' ? 'danger' : 'warning',
    icon: problemAppearances[kind].icon,
    title: t(`dashboard.problems.${kind}.title`),
    detail: joinDetails(
      kind === 'noWorkingAlarm' && t('dashboard.noWorkingAlarm'),
      kind === 'awaitingClear' && hazard && t(`common.hazards.${hazard}`),
      device?.room ?? alarm?.room,
      device?.name ?? alarm?.deviceName,
    ),
    since,
    isAlarm,
    action: href ? { label: t(`dashboard.problems.${kind}.action`), href } : undefined,
  };
}

export function describeProblems(snapshot: HomeSnapshot, role: Role): ProblemView[] {
  return listProblems(snapshot).map((problem) => describeProblem(problem, snapshot, role));
}
