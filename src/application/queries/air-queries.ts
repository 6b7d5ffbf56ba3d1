import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { useApi } from '../use-api';
import { persistedQueryOptions } from './query-cache';

// A device reports once a minute, so nothing derived from its readings changes faster.
const derivedDataOptions = { refetchInterval: millisecondsInMinute };

export function useAirScalesQuery() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    staleTime: millisecondsInHour,
    queryKey: ['airScales'],
    queryFn: () => api.sendRequest('GET /v1/air-scales', {}),
  });
}

/** Today's temperature and humidity ranges, and the 24-hour CO peak. */
export function useAirSummaryQuery(deviceId: string) {
  const api = useApi();
  return useQuery({
    ...derivedDataOptions,
    queryKey: ['airSummary', deviceId],
    queryFn: () =>
      api.sendRequest('GET /v1/devices/{deviceId}/air-summary', { path: { deviceId } }),
  });
}

export type ChartPeriod = 'day' | 'week';

/** The `week` period needs a subscription. */
export function useChartQuery(deviceId: string, period: ChartPeriod) {
  const api = useApi();
  return useQuery({
    ...derivedDataOptions,
    queryKey: ['chart', deviceId, period],
    queryFn: () =>
      api.sendRequest(`GET /v1/devices/{deviceId}/${period}-chart`, { path: { deviceId } }),
  });
}

/** Mold risk and thermal comfort. It needs a subscription. */
export function useAirAnalysisQuery(deviceId: string) {
  const api = useApi();
  return useQuery({
    ...derivedDataOptions,
    queryKey: ['airAnalysis', deviceId],
    queryFn: () =>
      api.sendRequest('GET /v1/devices/{deviceId}/air-analysis', { path: { deviceId } }),
  });
}
