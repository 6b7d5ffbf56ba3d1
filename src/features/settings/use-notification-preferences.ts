import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/application/api/use-api';
import { useFeedback } from '@/application/interaction/use-feedback';
import { persistedQueryOptions } from '@/application/queries/query-cache';
import { updateCachedData } from '@/application/realtime/cache-updates';
import type { NotificationPreferences } from '@/models';

const queryKey = ['notificationPreferences'];

export function useNotificationPreferences() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();

  const query = useQuery({
    ...persistedQueryOptions,
    queryKey,
    queryFn: () => api.sendRequest('GET /v1/me/notification-preferences', {}),
  });
  const { mutate, isPending, variables } = useMutation({
    // Mutations of one scope run in order, so the last of several quick changes is stored last.
    scope: { id: 'notificationPreferences' },
    mutationFn: (body: NotificationPreferences) =>
      api.sendRequest('PUT /v1/me/notification-preferences', { body }),
    onSuccess: (preferences) => updateCachedData(queryClient, queryKey, () => preferences),
    onError: showError,
  });

  return { query, pendingPreferences: isPending ? variables : undefined, savePreferences: mutate };
}
