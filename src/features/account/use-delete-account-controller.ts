import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import { currentPasswordSchema, useFormSubmit } from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useSubscriptionQuery } from '@/application/queries/account-queries';
import { useHomesQuery } from '@/application/queries/home-queries';
import { useServices } from '@/application/services';
import { endSession } from '@/application/session/session';

const deletionSchema = z.object({ password: currentPasswordSchema });

export function useDeleteAccountController() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const homesQuery = useHomesQuery();
  const isSubscribed = useSubscriptionQuery().data?.active === true;
  const form = useForm({
    resolver: standardSchemaResolver(deletionSchema),
    defaultValues: { password: '' },
  });

  const submitForm = useFormSubmit(form, async (body) => {
    await api.sendRequest('DELETE /v1/me', { body });
    await endSession(services, queryClient, 'signedOut');
    showToast('success', t('account.delete.done'));
  });

  return { control: form.control, submitForm, homesQuery, isSubscribed };
}
