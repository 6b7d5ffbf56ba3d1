import { useConnectivityStore, useIsOffline } from '@/store/connectivity-store';

import { useNow } from '../lifecycle/use-now';

/** Whether the server has confirmed the data on screen. Only `current` data may look green. */
export type Freshness = 'current' | 'checking' | 'unreachable';

// Three polls. Older data is from the stored cache, or from before the app went to the background.
const MAX_CURRENT_AGE_MS = 90_000;

interface QueryState {
  isError: boolean;
  dataUpdatedAt: number;
}

/** The freshness of a query that uses `useLiveQueryOptions`. */
export function useFreshness({ isError, dataUpdatedAt }: QueryState): Freshness {
  const isOffline = useIsOffline();
  const hasServerAnswered = useConnectivityStore((state) => state.serverStatus === 'reachable');
  const ageMs = useNow().getTime() - dataUpdatedAt;

  if (isOffline || isError) return 'unreachable';
  return hasServerAnswered && ageMs <= MAX_CURRENT_AGE_MS ? 'current' : 'checking';
}
