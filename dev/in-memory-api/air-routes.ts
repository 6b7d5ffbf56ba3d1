import { subDays } from 'date-fns/subDays';

import type { Chart, Device } from '@/models';

import { airScales } from './air-builders';
import { filterByHome, getById, requireRecord, type RouteHandlers } from './handlers';

function buildEmptyChart({ capabilities }: Device, dayCount: number): Chart {
  const now = new Date();
  return {
    from: subDays(now, dayCount).toISOString(),
    to: now.toISOString(),
    bucketSeconds: 3_600,
    series: capabilities.measures.map((measure) => ({ measure, points: [] })),
  };
}

export const airRoutes = {
  'GET /v1/air-scales': () => airScales,
  'GET /v1/devices/{deviceId}/air-summary': (_, { airSummary }) => airSummary,
  'GET /v1/devices/{deviceId}/air-analysis': (_, { airAnalysis }) => airAnalysis,
  'GET /v1/devices/{deviceId}/day-chart': ({ path }, { dayChart, devices }) =>
    dayChart ?? buildEmptyChart(getById(devices, path.deviceId), 1),
  'GET /v1/devices/{deviceId}/week-chart': ({ path }, { weekChart, devices }) =>
    weekChart ?? buildEmptyChart(getById(devices, path.deviceId), 7),
  'GET /v1/devices/{deviceId}/readings/export': ({ path }, { devices }) =>
    ['time_utc', getById(devices, path.deviceId).latestReading?.at].join('\n'),
  'GET /v1/homes/{homeId}/reports': ({ path }, { reports }) => ({
    items: filterByHome(reports, path.homeId),
  }),
  'GET /v1/homes/{homeId}/reports/{weekStart}': ({ path }, { reports }) =>
    requireRecord(reports.find(({ weekStart }) => weekStart === path.weekStart)),
} satisfies Partial<RouteHandlers>;
