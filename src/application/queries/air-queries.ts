import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { WeeklyReportList } from '@/models';
import { useIsSignedIn } from '@/store/session-store';

import { persistedQueryOptions } from './query-cache';
import { useApi } from '../api/use-api';
import { usePremiumApi } from '../api/use-premium-api';

/** The prefix of every query in this file. */
export const airQueryKey = ['air'];

// A device reports once a minute, so nothing derived from its readings changes faster.
const derivedDataOptions = { refetchInterval: millisecondsInMinute };

export function useAirScalesQuery() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    enabled: useIsSignedIn(),
    staleTime: millisecondsInHour,
    queryKey: [...airQueryKey, 'scales'],
    queryFn: () => api.sendRequest('GET /v1/air-scales', {}),
  });
}

/** Today's temperature and humidity ranges, and the 24-hour CO peak. */
export function useAirSummaryQuery(deviceId: string) {
  const api = useApi();
  return useQuery({
    ...derivedDataOptions,
    queryKey: [...airQueryKey, 'summary', deviceId],
    queryFn: () =>
      api.sendRequest('GET /v1/devices/{deviceId}/air-summary', { path: { deviceId } }),
  });
}

export type ChartPeriod = 'day' | 'week';

/** The `week` period needs a subscription. */
export function useChartQuery(deviceId: string, period: ChartPeriod) {
  const api = usePremiumApi();
  return useQuery({
    ...derivedDataOptions,
    queryKey: [...airQueryKey, 'chart', deviceId, period],
    queryFn: () =>
      api.sendRequest(`GET /v1/devices/{deviceId}/${period}-chart`, { path: { deviceId } }),
  });
}

/** Mold risk and thermal comfort. It needs a subscription. */
export function useAirAnalysisQuery(deviceId: string) {
  const api = usePremiumApi();
  return useQuery({
    ...derivedDataOptions,
    queryKey: [...airQueryKey, 'analysis', deviceId],
    queryFn: () =>
      api.sendRequest('GET /v1/devices/{deviceId}/air-analysis', { path: { deviceId } }),
  });
}

/** The loaded pages of a home's reports as one list, newest first. It needs a subscription. */
export function useReportsQuery(homeId: string) {
  const api = usePremiumApi();
  return useInfiniteQuery({
    queryKey: [...airQueryKey, 'reports', homeId],
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      api.sendRequest('GET /v1/homes/{homeId}/reports', { path: { homeId }, query: { cursor } }),
    initialPageParam: undefined,
    getNextPageParam: (page: WeeklyReportList) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useReportQuery(homeId: string, weekStart: string) {
  const api = usePremiumApi();
  return useQuery({
    queryKey: [...airQueryKey, 'report', homeId, weekStart],
    queryFn: () =>
      api.sendRequest('GET /v1/homes/{homeId}/reports/{weekStart}', {
        path: { homeId, weekStart },
      }),
  });
}
