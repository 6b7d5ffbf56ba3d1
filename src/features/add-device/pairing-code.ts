import { z } from 'zod';

import { deviceModelValues, type DeviceIdentity } from '@/models';

const PAIRING_CODE_PREFIX = 'larum://pair?';

const identitySchema = z.object({ serial: z.string(), model: z.enum(deviceModelValues) });

/** Reads the parameters of a pairing link. The server validates the serial. */
export function parseIdentity(parameters: object): DeviceIdentity | undefined {
  return identitySchema.safeParse(parameters).data;
}

/** Returns undefined for a QR code that is not the pairing code of a known model. */
export function parsePairingCode(text: string): DeviceIdentity | undefined {
  if (!text.startsWith(PAIRING_CODE_PREFIX)) return undefined;
  const parameters = new URLSearchParams(text.slice(PAIRING_CODE_PREFIX.length).trim());
  return parseIdentity({ serial: parameters.get('serial'), model: parameters.get('model') });
}
