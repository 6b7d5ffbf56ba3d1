import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import {
  currentPasswordSchema,
  newPasswordSchema,
  useFormSubmit,
} from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function useChangePasswordController() {
  const api = useApi();
  const { showToast } = useFeedback();
  const form = useForm({
    resolver: standardSchemaResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = useFormSubmit(form, async (body) => {
    await api.sendRequest('PUT /v1/me/password', { body });
    showToast('success', t('auth.resetPassword.done'));
  });

  return { form, submitForm };
}
