import { type Measure, measureValues } from '@/models/api-schema';

import type { Measurements } from './hardware';

/** The fraction of the distance to the baseline that one reading closes. */
const REVERSION_RATE = 0.04;

const maxStepByMeasure: Record<Measure, number> = {
  tempC: 0.1,
  humidityPct: 0.4,
  tvocPpb: 6,
  co2eqPpm: 12,
  coPpm: 0,
};

/** One step of a mean-reverting random walk, for each measure of `baseline`. */
export function driftMeasurements(previous: Measurements, baseline: Measurements) {
  const next: Measurements = {};
  for (const measure of measureValues) {
    const target = baseline[measure];
    if (target === undefined) continue;
    const maxStep = maxStepByMeasure[measure];
    // A sensor without noise, such as CO, must not keep a residue of an earlier level.
    const current = maxStep === 0 ? target : (previous[measure] ?? target);
    const step = (target - current) * REVERSION_RATE + (Math.random() * 2 - 1) * maxStep;
    next[measure] = Math.round((current + step) * 10) / 10;
  }
  return next;
}
