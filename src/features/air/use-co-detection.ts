import { queryOptions, skipToken, useQueries } from '@tanstack/react-query';

import { getNewerReading, useDevicesQuery } from '@/application/queries/device-queries';
import { queryKeys } from '@/application/queries/query-keys';
import type { Reading } from '@/models';

import { findCoDetection, type CoDetection } from './air-summary-view-model';

/** The highest live CO level in the home. A reading without CO causes no re-render. */
export function useCoDetection(homeId: string, now: Date): CoDetection | undefined {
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
