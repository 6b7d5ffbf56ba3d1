import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';

import type { Device, Home, Reading } from '@/models';

import { persistedQueryOptions, useLiveQueryOptions } from './query-cache';
import { queryKeys } from './query-keys';
import { useApi } from '../api/use-api';

export function useDevicesQuery(homeId: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    ...useLiveQueryOptions(),
    queryKey: queryKeys.devices(homeId),
    queryFn: async () =>
      (await api.sendRequest('GET /v1/homes/{homeId}/devices', { path: { homeId } })).items,
  });
}

export function findCachedDevice(queryClient: QueryClient, deviceId: string): Device | undefined {
  const homes = queryClient.getQueryData<Home[]>(queryKeys.homes) ?? [];
  return homes
    .flatMap((home) => queryClient.getQueryData<Device[]>(queryKeys.devices(home.id)) ?? [])
    .find((device) => device.id === deviceId);
}

/** Starts from the cached device list, so that a device opens at once, and offline. */
export function useDeviceQuery(deviceId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: queryKeys.device(deviceId),
    queryFn: () => api.sendRequest('GET /v1/devices/{deviceId}', { path: { deviceId } }),
    initialData: () => findCachedDevice(queryClient, deviceId),
    initialDataUpdatedAt: 0,
  });
}

export function getNewerReading(first?: Reading, second?: Reading): Reading | undefined {
  if (!first || !second) return first ?? second;
  return isAfter(second.at, first.at) ? second : first;
}

/**
 * The current reading of `device`. Live readings have their own cache entry, so that one
 * re-renders only the components that call this hook.
 */
export function useLatestReading(device: Device): Reading | undefined {
  const { data: liveReading } = useQuery<Reading>({
    queryKey: queryKeys.liveReading(device.id),
    queryFn: skipToken,
  });
  return getNewerReading(device.latestReading, liveReading);
}
