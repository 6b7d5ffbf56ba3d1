import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema, nameSchema } from '@/application/interaction/forms';

const MAX_ADDRESS_LENGTH = 120;

const pinSchema = z.object(
  { lat: z.number(), lon: z.number() },
  { error: () => t('homes.location.required') },
);

const homeSchema = z.object({
  name: nameSchema,
  // Null until the user places the pin.
  pin: pinSchema.nullable().pipe(pinSchema),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  // Not the request's `timezone`: it has no input, so its refusal goes to the form's error.
  timeZone: z.string(),
});

export function useHomeForm(defaultValues: z.input<typeof homeSchema>) {
  return useForm({ resolver: standardSchemaResolver(homeSchema), defaultValues });
}

export type HomeFormControl = ReturnType<typeof useHomeForm>['control'];
