import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { classifyFix } from './classify-fix';
import { useApi } from '../api/use-api';
import { useHomesQuery } from '../queries/home-queries';
import { useLocationPermissionQuery } from '../queries/permission-queries';
import { queryKeys } from '../queries/query-keys';
import { useServices } from '../services';
import type { Geofence, LocationPermission } from '../services/location';

const REPORT_INTERVAL_MS = 120_000;

/** Whether the phone monitors `homes` in the background. Undefined until that is known. */
function useGeofences(homes?: Geofence[], permission?: LocationPermission): boolean | undefined {
  const { location } = useServices();
  const canMonitor = permission?.background === 'granted' && permission.accuracy === 'precise';
  const geofences = canMonitor && homes ? homes : [];

  const { data, isFetched } = useQuery({
    enabled: homes !== undefined && permission !== undefined,
    queryKey: ['geofences', geofences],
    queryFn: () => location.setGeofences(geofences).then(() => canMonitor),
    staleTime: Infinity,
    // A set that was monitored earlier must be registered again when it returns.
    gcTime: 0,
    meta: { isLocal: true },
  });
  return isFetched ? data === true : undefined;
}

/**
 * Reports presence at mount, on a return to the foreground and every `REPORT_INTERVAL_MS`, for
 * `homeId` or else for all homes. Returns true until the first reports have finished.
 */
export function useRefreshPresence(homeId?: string): boolean {
  const api = useApi();
  const queryClient = useQueryClient();
  const { location } = useServices();
  const { data: permission } = useLocationPermissionQuery();
  const homes = useHomesQuery().data?.map(({ id, lat, lon, radiusM }) => ({
    id,
    lat,
    lon,
    radiusM,
  }));
  const hasGeofence = useGeofences(homes, permission);

  async function getVerdict(home: Geofence) {
    if (permission?.foreground !== 'granted') return 'unknown';
    try {
      // The reports of several homes share one fix.
      const fix = await queryClient.fetchQuery({
        queryKey: ['locationFix'],
        queryFn: () => location.getFix(),
        staleTime: 0,
        meta: { isLocal: true },
      });
      const verdict = classifyFix(fix, home);
      // Approximate location stops the geofence, so an earlier "home" would outlast a departure.
      return verdict === 'undecided' && permission.accuracy === 'approximate' ? 'unknown' : verdict;
    } catch {
      // Suspending the app fails a pending fix, which must not overwrite the geofence's report.
      return AppState.currentState === 'background' ? 'undecided' : 'unknown';
    }
  }

  async function reportPresence(home: Geofence) {
    const verdict = await getVerdict(home);
    if (verdict !== 'undecided') {
      const presence = await api.sendRequest('PUT /v1/homes/{homeId}/presence', {
        path: { homeId: home.id },
        body: { atHome: verdict === 'unknown' ? null : verdict === 'home', hasGeofence },
      });
      await queryClient.cancelQueries({ queryKey: queryKeys.presence(home.id) });
      queryClient.setQueryData(queryKeys.presence(home.id), presence);
    }
    // Cancelled first, because a response that is under way can predate the report.
    const eligibility = { queryKey: queryKeys.testEligibility(home.id) };
    await queryClient.cancelQueries(eligibility);
    await queryClient.invalidateQueries(eligibility);
    return verdict;
  }

  const reportedHomes = homes?.filter(({ id }) => homeId === undefined || id === homeId) ?? [];
  const reports = useQueries({
    queries: reportedHomes.map((home) => ({
      enabled: hasGeofence !== undefined,
      queryKey: ['presenceReport', home, permission, hasGeofence],
      queryFn: () => reportPresence(home),
      staleTime: 0,
      refetchInterval: REPORT_INTERVAL_MS,
    })),
  });
  return reports.some(({ isFetchedAfterMount }) => !isFetchedAfterMount);
}
