import { randomBytes } from 'node:crypto';

import type { DeviceIdentity, DeviceModel, Hazard, Measure } from '@/models/api-schema';

export type Measurements = Partial<Record<Measure, number>>;

type Hardware = {
  label: string;
  serialPrefix: string;
  hazards: Hazard[];
  /** One entry per sensor: the value that its readings drift around. */
  baseline: Measurements;
  isMainsPowered: boolean;
};

const INDOOR_AIR = { tempC: 21.4, humidityPct: 46, tvocPpb: 140, co2eqPpm: 610, coPpm: 0 };

export const hardwareByModel: Record<DeviceModel, Hardware> = {
  smokeCo: {
    label: 'Smoke + CO alarm',
    serialPrefix: 'LSC1',
    hazards: ['smoke', 'co'],
    baseline: { coPpm: 0 },
    isMainsPowered: false,
  },
  smokeCoIaq: {
    label: 'Smoke + CO + air',
    serialPrefix: 'LSA1',
    hazards: ['smoke', 'co'],
    baseline: INDOOR_AIR,
    isMainsPowered: false,
  },
  coIaq: {
    label: 'Plug-in CO + air',
    serialPrefix: 'LCA1',
    hazards: ['co'],
    baseline: INDOOR_AIR,
    isMainsPowered: true,
  },
  leakFreeze: {
    label: 'Leak + freeze',
    serialPrefix: 'LWF1',
    hazards: ['leak', 'freeze'],
    baseline: { tempC: 14, humidityPct: 55 },
    isMainsPowered: false,
  },
  camera: {
    label: 'Camera',
    serialPrefix: 'LCM1',
    hazards: [],
    baseline: {},
    isMainsPowered: false,
  },
};

export function generateSerial(model: DeviceModel) {
  return hardwareByModel[model].serialPrefix + randomBytes(4).toString('hex').toUpperCase();
}

export function formatQrText({ serial, model }: DeviceIdentity) {
  return `larum://pair?serial=${serial}&model=${model}`;
}
