import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { DeviceEvent, EventList, EventType, Home } from '@/models';
import { useIsSignedIn } from '@/store/session-store';

import { persistedQueryOptions, useLiveQueryOptions } from './query-cache';
import { queryKeys } from './query-keys';
import { useApi } from '../api/use-api';

// Deliveries finish without a socket message, so a displayed timeline is polled.
const TIMELINE_POLL_INTERVAL_MS = 3_000;

export interface EventFilter {
  deviceId?: string;
  type?: EventType;
}

/** The open hazard Events of all the user's homes, most urgent first. */
export function useOpenAlarmsQuery() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    ...useLiveQueryOptions(),
    enabled: useIsSignedIn(),
    staleTime: 0,
    queryKey: queryKeys.openAlarms,
    queryFn: async () => (await api.sendRequest('GET /v1/me/alarms', {})).items,
  });
}

export function listPagedEvents(data: InfiniteData<EventList> | undefined): DeviceEvent[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The loaded pages of a home's Events as one list, newest first. */
export function useEventsQuery(homeId: string, filter: EventFilter) {
  const api = useApi();
  const isFiltered = filter.deviceId !== undefined || filter.type !== undefined;
  return useInfiniteQuery({
    ...(isFiltered ? {} : persistedQueryOptions),
    queryKey: [...queryKeys.eventPages(homeId), filter],
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.sendRequest('GET /v1/homes/{homeId}/events', {
        path: { homeId },
        query: { ...filter, cursor: pageParam ?? undefined },
      }),
    initialPageParam: null,
    getNextPageParam: (page: EventList) => page.nextCursor,
    select: listPagedEvents,
    ...usePagedPollingOptions(),
  });
}

/** A refetch requests every loaded page, so the interval grows with the page count. */
function usePagedPollingOptions() {
  const { refetchInterval } = useLiveQueryOptions();
  return {
    refetchInterval: (query: { state: { data?: InfiniteData<EventList> } }) =>
      refetchInterval * (query.state.data?.pages.length ?? 1),
  };
}

function findCachedEvent(queryClient: QueryClient, eventId: string): DeviceEvent | undefined {
  const homes = queryClient.getQueryData<Home[]>(queryKeys.homes) ?? [];
  const openAlarms = queryClient.getQueryData<DeviceEvent[]>(queryKeys.openAlarms) ?? [];
  const listedEvents = homes
    .flatMap(({ id }) =>
      queryClient.getQueriesData<InfiniteData<EventList>>({ queryKey: queryKeys.eventPages(id) }),
    )
    .flatMap(([, data]) => listPagedEvents(data));
  return [...openAlarms, ...listedEvents].find((event) => event.id === eventId);
}

/** Starts from the cached lists, so that an Event opens at once, and offline. */
export function useEventQuery(eventId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...useLiveQueryOptions(),
    enabled: useIsSignedIn(),
    queryKey: queryKeys.event(eventId),
    queryFn: () => api.sendRequest('GET /v1/events/{eventId}', { path: { eventId } }),
    initialData: () => findCachedEvent(queryClient, eventId),
    initialDataUpdatedAt: 0,
  });
}

export function useTimelineQuery(eventId: string) {
  const api = useApi();
  return useQuery({
    enabled: useIsSignedIn(),
    refetchInterval: TIMELINE_POLL_INTERVAL_MS,
    queryKey: queryKeys.timeline(eventId),
    queryFn: async () =>
      (await api.sendRequest('GET /v1/events/{eventId}/timeline', { path: { eventId } })).items,
  });
}
