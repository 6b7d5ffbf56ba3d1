import { useQuery } from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session-store';

import { persistedQueryOptions } from './query-cache';
import { queryKeys } from './query-keys';
import { useApi } from '../api/use-api';

export function useUserQuery() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    enabled: useIsSignedIn(),
    queryKey: queryKeys.user,
    queryFn: () => api.sendRequest('GET /v1/me', {}),
  });
}

export function useSubscriptionQuery() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: queryKeys.subscription,
    queryFn: () => api.sendRequest('GET /v1/me/subscription', {}),
  });
}
