import { queryOptions, skipToken, useQueries } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';

import type { CoBand, Device, Reading } from '@/models';

import { useNow } from '../lifecycle/use-now';
import { getNewerReading, useDevicesQuery } from '../queries/device-queries';
import { queryKeys } from '../queries/query-keys';

export interface CoDetection {
  deviceId: string;
  room: string;
  coPpm: number;
  coBand: Exclude<CoBand, 'none'>;
  at: string;
}

/** The highest current CO level above 0 among `devices`. */
export function findCoDetection(
  devices: Pick<Device, 'room' | 'latestReading'>[],
  now: Date,
): CoDetection | undefined {
  const detections = devices.flatMap(({ room, latestReading }) => {
    if (!latestReading || isAfter(now, latestReading.staleAt)) return [];
    const { deviceId, coPpm = 0, coBand = 'none', at } = latestReading;
    return coBand === 'none' ? [] : [{ deviceId, room, coPpm, coBand, at }];
  });
  return detections.sort((first, second) => second.coPpm - first.coPpm)[0];
}

/** The highest live CO level in the home. A reading without CO causes no re-render. */
export function useCoDetection(homeId: string): CoDetection | undefined {
  const now = useNow();
  const { data: devices = [] } = useDevicesQuery(homeId);

  return useQueries({
    queries: devices.map(({ id }) =>
      queryOptions<Reading>({ queryKey: queryKeys.liveReading(id), queryFn: skipToken }),
    ),
    combine: (results) => {
      const rooms = devices.map(({ room, latestReading }, index) => ({
        room,
        latestReading: getNewerReading(latestReading, results[index]?.data),
      }));
      return findCoDetection(rooms, now);
    },
  });
}
