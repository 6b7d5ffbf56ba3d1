import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import { cacheHome } from '@/application/home/home-selection';
import { codeSchema, useFormSubmit } from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useUserQuery } from '@/application/queries/account-queries';
import { selectHome } from '@/store/preferences-store';

const joinSchema = z.object({ code: codeSchema });

export function useJoinHomeController() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const { data: user } = useUserQuery();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useForm({ resolver: standardSchemaResolver(joinSchema), values: { code } });

  const submitForm = useFormSubmit(form, async (body) => {
    const home = await api.sendRequest('POST /v1/invitations/acceptance', { body });
    cacheHome(queryClient, home);
    selectHome(home.id);
    showToast('success', t('members.join.done', { name: home.name }));
  });

  return { control: form.control, submitForm, user, isFromLink: code !== '' };
}
