import { z } from 'zod';

import { eventTypeValues, pushKindValues, type PushData } from './api-schema';

// An unreadable optional field is dropped, so that it never hides the alarm beside it.
const optionalText = z.string().optional().catch(undefined);

export const pushDataSchema = z.object({
  // A newer server can send a kind that this release does not know.
  kind: z.enum(pushKindValues).catch('home'),
  homeId: optionalText,
  homeName: optionalText,
  homeAddress: optionalText,
  deviceId: optionalText,
  deviceName: optionalText,
  room: optionalText,
  eventId: optionalText,
  eventType: z.enum(eventTypeValues).optional().catch(undefined),
  startedAt: z.iso.datetime({ offset: true }).optional().catch(undefined),
  coPpm: optionalText,
  notificationSequence: optionalText,
  weekStart: optionalText,
}) satisfies z.ZodType<PushData>;
