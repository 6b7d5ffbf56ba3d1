import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subHours } from 'date-fns/subHours';

import type {
  AirScales,
  ChartPoint,
  Device,
  MoldRisk,
  Reading,
  Subscription,
  WeeklyReport,
} from '@/models';

import { buildDevice, buildReading, defaultHome, defaultUser } from './builders';

export const airScales: AirScales = {
  tvocPpb: { lower: 220, upper: 660 },
  co2eqPpm: { lower: 1_000, upper: 2_000 },
  coPpm: { lower: 30, upper: 70 },
  moldRisk: { lower: 33, upper: 66 },
  dampHumidityPct: 70,
  comfortTempC: { min: 20, max: 26 },
  comfortHumidityPct: { min: 30, max: 60 },
};

export const activeSubscription: Subscription = {
  userId: defaultUser.id,
  active: true,
  expiresAt: '2035-03-14T12:00:00Z',
  discountCode: 'LARUM-7K2M-9X4T',
  discountPct: 10,
};

/** An air monitor with a current reading of good air. */
export function buildAirMonitor(room: string, reading: Partial<Reading> = {}): Device {
  const device = buildDevice('coIaq', { room });
  return { ...device, latestReading: buildReading({ deviceId: device.id, ...reading }) };
}

/** One point per hour, the last at `end`. A null is an hour without data. */
export function buildHourlyPoints(values: (number | null)[], end: Date): ChartPoint[] {
  return values.flatMap((value, index) =>
    value === null ? [] : [{ at: subHours(end, values.length - 1 - index).toISOString(), value }],
  );
}

export function buildMoldRisk(overrides: Partial<MoldRisk> = {}): MoldRisk {
  const { dampHourCount = 27 } = overrides;
  return {
    score: 38,
    band: 'medium',
    dampHourCount,
    hours: Array.from({ length: 72 }, (_, index) => (index < dampHourCount ? 'damp' : 'dry')),
    ...overrides,
  };
}

export function buildReport(overrides: Partial<WeeklyReport> = {}): WeeklyReport {
  const { weekStart = '2025-12-01' } = overrides;
  return {
    homeId: defaultHome.id,
    weekStart,
    band: 'good',
    metrics: {
      tempC: { min: 18.9, avg: 21.2, max: 23.8 },
      humidityPct: { min: 38, avg: 49, max: 74 },
      tvocPpb: { min: 61, avg: 168, max: 702 },
      moldRisk: { min: 0, avg: 6, max: 14 },
      thermalComfort: { min: 62, avg: 84, max: 100, change: 6 },
    },
    days: [92, 100, 88, 62, 70, 84, 92].map((comfortPct, index) => ({
      date: format(addDays(parseISO(weekStart), index), 'yyyy-MM-dd'),
      comfortPct,
      band: 'good',
    })),
    observations: [],
    generatedAt: addDays(parseISO(weekStart), 7).toISOString(),
    ...overrides,
  };
}
