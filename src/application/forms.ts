import { t } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from './error-message';
import { ApiError } from './services/api-transport';

const MAX_NAME_LENGTH = 40;

/** Trimmed text of at most `maxLength` characters, counted in code points as the server does. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .normalize()
    .refine((text) => [...text].length <= maxLength, {
      error: () => t('common.tooLong', { count: maxLength }),
    });
}

/** The name of a person, a home, a room or a device. */
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, {
  error: () => t('errors.required'),
});

function isFormField<Values extends FieldValues>(
  values: Values,
  field: string | undefined,
): field is Path<Values> {
  return field !== undefined && field in values;
}

/** Shows a refusal under the field that it names, or else in the form's `FormError`. */
export function setSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : undefined;
  const name = isFormField(form.getValues(), field) ? field : 'root';
  form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
}
