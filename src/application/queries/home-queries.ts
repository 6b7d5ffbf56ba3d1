import { skipToken, useQuery } from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session-store';

import { persistedQueryOptions, useLiveQueryOptions } from './query-cache';
import { queryKeys } from './query-keys';
import { useApi } from '../api/use-api';

export function useHomesQuery() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    ...useLiveQueryOptions(),
    enabled: useIsSignedIn(),
    queryKey: queryKeys.homes,
    queryFn: async () => (await api.sendRequest('GET /v1/homes', {})).items,
  });
}

export function useHomeStatusQuery(homeId: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    ...useLiveQueryOptions(),
    staleTime: 0,
    queryKey: queryKeys.homeStatus(homeId),
    queryFn: () => api.sendRequest('GET /v1/homes/{homeId}/status', { path: { homeId } }),
  });
}

export function useMembersQuery(homeId: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: queryKeys.members(homeId),
    queryFn: async () =>
      (await api.sendRequest('GET /v1/homes/{homeId}/members', { path: { homeId } })).items,
  });
}

export function useContactsQuery(homeId: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: queryKeys.contacts(homeId),
    queryFn: () => api.sendRequest('GET /v1/homes/{homeId}/contacts', { path: { homeId } }),
  });
}

/** The presence that the server currently counts for the user. */
export function usePresenceQuery(homeId: string | undefined) {
  const api = useApi();
  return useQuery({
    enabled: useIsSignedIn(),
    queryKey: queryKeys.presence(homeId ?? ''),
    queryFn: homeId
      ? () => api.sendRequest('GET /v1/homes/{homeId}/presence', { path: { homeId } })
      : skipToken,
  });
}
