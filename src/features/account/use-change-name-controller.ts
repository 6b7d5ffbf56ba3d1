import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import { nameSchema, useFormSubmit } from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useUserQuery } from '@/application/queries/account-queries';
import { queryKeys } from '@/application/queries/query-keys';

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
