import { t } from 'i18next';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '../api/error-message';
import { useServices } from '../services';
import { ApiError } from '../services/api-transport';

const MAX_NAME_LENGTH = 40;
const MIN_PASSWORD_LENGTH = 8;

// Excludes the joiners U+200C and U+200D, which Persian, Indic scripts and emoji need.
const INVISIBLE_MARK_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

const requiredError = { error: () => t('errors.required') };

/** Removes stray white space, and the zero-width and direction marks that come with pasted text. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_MARK_PATTERN, '').replace(/\s+/g, ' ').trim().normalize();
}

const textSchema = z.string().overwrite(normalizeText);

/** Normalized text of at most `maxLength` characters, counted in code points as the server does. */
export function createTextSchema(maxLength: number) {
  return textSchema.refine((text) => [...text].length <= maxLength, {
    error: () => t('common.tooLong', { count: maxLength }),
  });
}

/** The name of a person, a home, a room or a device. */
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, requiredError);

/** An e-mail address or an empty string. Only the outline is checked; the server decides the rest. */
export const optionalEmailSchema = textSchema
  .normalize('NFKC')
  .toLowerCase()
  .regex(/^([^\s@]+@[^\s@.]+\.[^\s@]+)?$/, { error: () => t('errors.invalidEmail') });

export const emailSchema = optionalEmailSchema.min(1, requiredError);

export const currentPasswordSchema = z.string().min(1, requiredError);

export const newPasswordSchema = z
  .string()
  .refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, {
    error: () => t('errors.passwordTooShort'),
  });

/** An invitation or password reset code, or the pasted link that ends with one. */
export const codeSchema = textSchema
  .overwrite((text) => text.replace(/^.*\?code=/, ''))
  .min(1, requiredError);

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
  const message = getErrorMessage(error);
  form.setError(name, { message }, { shouldFocus: true });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Returns a handler that validates `form`, calls `saveValues` once and shows its rejection. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<void>,
): () => void {
  const { phone } = useServices();
  const { isSubmitting } = useFormState({ control: form.control });

  function reportFailure(error: unknown) {
    setSubmitError(form, error);
    phone.playHaptic('error');
  }

  return function submitForm() {
    if (isSubmitting) return;
    Keyboard.dismiss();
    void form.handleSubmit((values) => saveValues(values).catch(reportFailure))();
  };
}
