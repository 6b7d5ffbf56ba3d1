import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { deviceModelValues, type DeviceIdentity } from '@/models';

// The server normalizes and validates the serial.
const serialFormSchema = z.object({
  serial: z
    .string()
    .trim()
    .min(1, { error: () => t('errors.required') }),
  model: z.enum(deviceModelValues, { error: () => t('addDevice.manual.modelRequired') }),
});

export function useSerialForm(initialIdentity: DeviceIdentity | undefined) {
  return useForm({
    resolver: standardSchemaResolver(serialFormSchema),
    defaultValues: initialIdentity ?? { serial: '' },
  });
}

export type SerialForm = ReturnType<typeof useSerialForm>;
