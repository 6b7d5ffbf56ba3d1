import { z } from 'zod';

import { deviceModelValues, hazardValues, measureValues } from '@/models/api-schema';

export const commandResponses = ['confirm', 'refuse', 'ignore'] as const;
export const provisioningOutcomes = [
  'success',
  'wrongPassword',
  'networkNotFound',
  'deviceNotFound',
  'noCheckIn',
] as const;

const settingsSchema = z.strictObject({
  batteryPct: z.number().min(0).max(100),
  rssi: z.number().min(-100).max(0),
  onMainsPower: z.boolean(),
  faults: z.array(z.string()),
  /** A disconnected device sends nothing and answers no command. */
  isConnected: z.boolean(),
  commandResponse: z.enum(commandResponses),
  commandDelayMs: z.number().min(0).max(60_000),
  provisioningOutcome: z.enum(provisioningOutcomes),
  /** Values that replace those of the sensors until they are removed. */
  fixedMeasurements: z.partialRecord(z.enum(measureValues), z.number()),
});
export type DeviceSettings = z.infer<typeof settingsSchema>;

export const settingsUpdateSchema = settingsSchema.partial();

export const hazardSchema = z.enum(hazardValues);
export const hazardLevelSchema = z.strictObject({ coPpm: z.number().optional() });

export const episodeSchema = z.enum(['poorAir', 'elevatedCo', 'normalAir']);
export type Episode = z.infer<typeof episodeSchema>;

export const identitySchema = z.object({
  serial: z.string().regex(/^[A-Z0-9]{12}$/),
  model: z.enum(deviceModelValues),
});
export const modelSchema = identitySchema.pick({ model: true });

export const provisionRequestSchema = z.object({
  ssid: z.string().min(1),
  password: z.string(),
  pairingToken: z.string().optional(),
});

export const clockAdvanceSchema = z.strictObject({ seconds: z.number().positive() });
