import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { nameSchema, useFormSubmit } from '@/application/forms';
import { useUserQuery } from '@/application/queries/account-queries';
import { queryKeys } from '@/application/queries/query-keys';
import { useApi } from '@/application/use-api';
import { useFeedback } from '@/application/use-feedback';

const userSchema = z.object({ displayName: nameSchema });

export function useChangeNameController() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const displayName = useUserQuery().data?.displayName ?? '';
  const form = useForm({
    resolver: standardSchemaResolver(userSchema),
    values: { displayName },
    resetOptions: { keepDirtyValues: true, keepIsSubmitSuccessful: true },
  });

  const submitForm = useFormSubmit(form, async (body) => {
    queryClient.setQueryData(queryKeys.user, await api.sendRequest('PATCH /v1/me', { body }));
    showToast('success', t('account.name.done'));
  });

  return { control: form.control, submitForm };
}
