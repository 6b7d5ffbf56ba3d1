import { useQuery } from '@tanstack/react-query';

import { useIsOffline } from '@/store/connectivity-store';

import { getTestBlocker, type TestBlocker } from './test-blocker';
import { useApi } from '../api/use-api';
import { useRefreshPresence } from '../presence/use-refresh-presence';
import { useLocationPermissionQuery } from '../queries/permission-queries';
import { useLiveQueryOptions } from '../queries/query-cache';
import { queryKeys } from '../queries/query-keys';

/** Refreshes the user's presence, and returns a lookup of each device's blocker. */
export function useTestBlockers(homeId: string): (deviceId: string) => TestBlocker | undefined {
  const api = useApi();
  const { data: eligibilities, isError } = useQuery({
    ...useLiveQueryOptions(),
    staleTime: 0,
    queryKey: queryKeys.testEligibility(homeId),
    queryFn: () => api.sendRequest('GET /v1/homes/{homeId}/test-eligibility', { path: { homeId } }),
  });
  const conditions = {
    isOffline: useIsOffline(),
    isRefreshingPresence: useRefreshPresence(homeId),
    hasCheckFailed: isError,
    permission: useLocationPermissionQuery().data,
  };

  return (deviceId) =>
    getTestBlocker(
      eligibilities?.items.find((eligibility) => eligibility.deviceId === deviceId),
      conditions,
    );
}
