import { t } from 'i18next';
import { z } from 'zod';

import { nameSchema, normalizeText, optionalEmailSchema } from '@/application/interaction/forms';
import { hazardValues, type ContactRequest } from '@/models';

import { convertToE164 } from './phone-number';

/** Converts the contact form to its request. `regionCode` applies to national phone numbers. */
export function createContactSchema(regionCode: string | undefined) {
  return z
    .object({
      name: nameSchema,
      phone: z
        .string()
        .overwrite(normalizeText)
        .refine((phone) => phone === '' || convertToE164(phone, regionCode) !== undefined, {
          error: () => t('errors.invalidPhone'),
        }),
      email: optionalEmailSchema,
      hazards: z
        .array(z.enum(hazardValues))
        .min(1, { error: () => t('contacts.form.hazardRequired') }),
    })
    .refine(({ phone, email }) => phone !== '' || email !== '', {
      path: ['phone'],
      error: () => t('errors.contactAddressRequired'),
    })
    .transform(({ name, phone, email, hazards }): ContactRequest => ({
      name,
      phone: convertToE164(phone, regionCode),
      email: email || undefined,
      hazards,
    }));
}
