import type { Href } from 'expo-router';
import { t } from 'i18next';

import { getAlarmHref, problemAppearances } from '@/components/problem-appearance';
import { joinDetails } from '@/content/format-text';
import type { IconComponent, Tone } from '@/design-system';
import type { Device, DeviceEvent, HomeStatus, Problem, ProblemKind, Role } from '@/models';
import { isHazard } from '@/models/hazard';

/** What the server last reported about one home. */
export interface HomeSnapshot {
  role: Role;
  status?: HomeStatus;
  devices: Device[];
  openAlarms: DeviceEvent[];
}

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

function getProblemKey({ kind, deviceId }: Problem): string {
  return `${kind}:${deviceId}`;
}

function getProblemHref(problem: Problem, role: Role): Href | undefined {
  if (problem.deviceId) return getAlarmHref(problem) ?? `/devices/${problem.deviceId}`;
  return role === 'owner' ? '/add-device' : undefined;
}

function describeProblem(problem: Problem, snapshot: HomeSnapshot): ProblemView {
  const { kind, deviceId, eventId, hazard, since } = problem;
  const device = snapshot.devices.find(({ id }) => id === deviceId);
  const alarm = snapshot.openAlarms.find(({ id }) => id === eventId);
  const href = getProblemHref(problem, snapshot.role);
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

function convertAlarm({ id, type, deviceId, startedAt }: DeviceEvent): Problem[] {
  if (!isHazard(type)) return [];
  return [{ kind: type, hazard: type, deviceId, eventId: id, since: startedAt }];
}

/**
 * The problems of a home, most urgent first. The three sources arrive separately, and a problem
 * in any one of them counts, so that the slowest response never makes the home look safe.
 */
export function listProblems(snapshot: HomeSnapshot): ProblemView[] {
  const problems = [
    ...snapshot.openAlarms.flatMap(convertAlarm),
    ...(snapshot.status?.problems ?? []),
    ...snapshot.devices.flatMap((device) => device.problems),
  ];
  const uniqueProblems = new Map(problems.map((problem) => [getProblemKey(problem), problem]));
  return [...uniqueProblems.values()].map((problem) => describeProblem(problem, snapshot));
}
