import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import { codeSchema, newPasswordSchema, useFormSubmit } from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';

import { useStartSession } from './use-start-session';

const resetPasswordSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function useResetPasswordController() {
  const api = useApi();
  const startSession = useStartSession();
  const { showToast } = useFeedback();
  const { code = '', email } = useLocalSearchParams<{ code?: string; email?: string }>();
  const form = useForm({
    resolver: standardSchemaResolver(resetPasswordSchema),
    // Not `defaultValues`, because the e-mail's link can arrive while this screen is open.
    values: { code, password: '' },
  });
  const submitForm = useFormSubmit(form, async (body) => {
    await startSession(
      await api.sendRequest('POST /v1/auth/password-reset/confirmation', { body }),
    );
    showToast('success', t('auth.resetPassword.done'));
  });

  return { form, submitForm, email };
}
