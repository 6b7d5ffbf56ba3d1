import type { Hazard } from '@/models';
import { isHazard } from '@/models/hazard';

import { useCoDetection, type CoDetection } from './use-co-detection';
import { useOpenAlarms } from '../alarm/use-open-alarms';
import { useFreshness, type Freshness } from '../connectivity/use-freshness';
import { useDevicesQuery } from '../queries/device-queries';

/** A hazard that is sounding, silenced, or marked resolved and not yet cleared by its device. */
export interface OpenHazard {
  hazard: Hazard;
  room: string;
  eventId?: string;
}

interface AirConfidence {
  freshness: Freshness;
  openHazard?: OpenHazard;
  coDetection?: CoDetection;
  /** Air is called good only on confirmed data, in a home without an open hazard or any CO. */
  canSayGood: boolean;
}

export function useAirConfidence(homeId: string): AirConfidence {
  const devicesQuery = useDevicesQuery(homeId);
  const devices = devicesQuery.data ?? [];
  const freshness = useFreshness(devicesQuery);
  const coDetection = useCoDetection(homeId);
  const alarms = useOpenAlarms();

  const alarmHazards = alarms
    .filter((alarm) => alarm.homeId === homeId)
    .flatMap(({ id, type, room = '' }) =>
      isHazard(type) ? [{ hazard: type, room, eventId: id }] : [],
    );
  const deviceHazards = devices.flatMap(({ room, problems }) =>
    problems.flatMap(({ hazard, eventId }) => (hazard ? [{ hazard, room, eventId }] : [])),
  );
  const openHazard = alarmHazards[0] ?? deviceHazards[0];

  const hasCoWarning = devices.some(({ problems }) =>
    problems.some(({ kind }) => kind === 'coElevated'),
  );
  const canSayGood = freshness === 'current' && !openHazard && !coDetection && !hasCoWarning;
  return { freshness, openHazard, coDetection, canSayGood };
}
