import { QueryClient } from '@tanstack/react-query';

import { useConnectivityStore } from '@/store/connectivity-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The data is kept on the phone for a start without a network. */
      isPersisted?: boolean;
      /** The query is not a copy of server data, so a reconnect does not refetch it. */
      isLocal?: boolean;
    };
  }
}

const STALE_TIME_MS = 10_000;
const POLL_INTERVAL_WITHOUT_SOCKET_MS = 5_000;
// Also bounds how long a stalled server goes unnoticed while its socket stays open.
const POLL_INTERVAL_WITH_SOCKET_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Without a network a request fails at once. Nothing is paused and sent later.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Spread into the options of a query whose data must be available offline. */
export const persistedQueryOptions = { gcTime: Infinity, meta: { isPersisted: true } };

/** Spread into the options of a query that the socket updates, so that polling covers its gaps. */
export function useLiveQueryOptions() {
  const isHealthy = useConnectivityStore(
    (state) => state.isLive && state.serverStatus !== 'unreachable',
  );
  return {
    refetchInterval: isHealthy ? POLL_INTERVAL_WITH_SOCKET_MS : POLL_INTERVAL_WITHOUT_SOCKET_MS,
    refetchOnWindowFocus: 'always',
  } as const;
}
