import type { Device, HomeStatus, Problem } from '@/models';
import { isHazard } from '@/models/hazard';

import type { Alarm } from '../alarm/alarm';
import { useOpenAlarms } from '../alarm/use-open-alarms';
import { useFreshness, type Freshness } from '../connectivity/use-freshness';
import { useDevicesQuery } from '../queries/device-queries';
import { useHomeStatusQuery } from '../queries/home-queries';

/** What the phone knows about the safety of one home. */
export interface HomeSnapshot {
  status?: HomeStatus;
  devices: Device[];
  openAlarms: Alarm[];
  freshness: Freshness;
}

/** `freshness` is that of the older response; `updatedAt` is the time of the newer one. */
export function useHomeSnapshot(homeId: string): HomeSnapshot & { updatedAt?: Date } {
  const statusQuery = useHomeStatusQuery(homeId);
  const devicesQuery = useDevicesQuery(homeId);
  const openAlarms = useOpenAlarms();
  const freshness = useFreshness({
    isError: statusQuery.isError || devicesQuery.isError,
    dataUpdatedAt: Math.min(statusQuery.dataUpdatedAt, devicesQuery.dataUpdatedAt),
  });
  const updatedAt = Math.max(statusQuery.dataUpdatedAt, devicesQuery.dataUpdatedAt);

  return {
    status: statusQuery.data,
    devices: devicesQuery.data ?? [],
    openAlarms: openAlarms.filter((alarm) => alarm.homeId === homeId),
    freshness,
    updatedAt: updatedAt > 0 ? new Date(updatedAt) : undefined,
  };
}

export function getProblemKey({ kind, deviceId }: Problem): string {
  return `${kind}:${deviceId}`;
}

function convertAlarm({ id, type, deviceId, startedAt }: Alarm): Problem {
  const hazard = isHazard(type) ? type : undefined;
  return { kind: type, hazard, deviceId, eventId: id, since: startedAt };
}

/**
 * The problems of a home, hazards first. The three sources arrive separately, and a problem in
 * any one of them counts, so that the slowest response never makes the home look safe.
 */
export function listProblems({ openAlarms, status, devices }: HomeSnapshot): Problem[] {
  const problems = [
    ...openAlarms.map(convertAlarm),
    ...(status?.problems ?? []),
    ...devices.flatMap((device) => device.problems),
  ];
  const hazards = problems.filter(({ kind }) => isHazard(kind));
  const problemsByKey = new Map(
    [...hazards, ...problems].map((problem) => [getProblemKey(problem), problem]),
  );
  return [...problemsByKey.values()];
}
