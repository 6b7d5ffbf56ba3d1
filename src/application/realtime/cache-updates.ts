import type { InfiniteData, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

import type { Device, DeviceEvent, EventList, Reading } from '@/models';
import { isHazard } from '@/models/hazard';

import { findCachedDevice, getNewerReading } from '../queries/device-queries';
import { listPagedEvents } from '../queries/event-queries';
import { queryKeys } from '../queries/query-keys';

/** Cancels first, because a response that is already under way can predate the change. */
function restartQueries(queryClient: QueryClient, filters: QueryFilters): void {
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** Changes cached data, if there is any, without letting an older response overwrite it. */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
  if (queryClient.isFetching({ queryKey }) > 0) restartQueries(queryClient, { queryKey });
}

export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const isListed = items.some(({ id }) => id === item.id);
  return isListed ? items.map((other) => (other.id === item.id ? item : other)) : [...items, item];
}

export function applyDevice(queryClient: QueryClient, device: Device): void {
  updateCachedData<Device>(queryClient, queryKeys.device(device.id), () => device);
  updateCachedData<Device[]>(queryClient, queryKeys.devices(device.homeId), (devices) =>
    upsertById(devices, device),
  );
  restartQueries(queryClient, { queryKey: queryKeys.homeStatus(device.homeId) });
  restartQueries(queryClient, { queryKey: queryKeys.testEligibility(device.homeId) });
}

export function applyReading(queryClient: QueryClient, reading: Reading): void {
  const queryKey = queryKeys.liveReading(reading.deviceId);
  const device = findCachedDevice(queryClient, reading.deviceId);
  const previous = getNewerReading(device?.latestReading, queryClient.getQueryData(queryKey));
  if (getNewerReading(previous, reading) !== reading) return;

  queryClient.setQueryData(queryKey, reading);

  // The bands decide the home's worst room and whether it is green.
  const hasSameBands = previous?.airBand === reading.airBand && previous?.coBand === reading.coBand;
  if (device && !hasSameBands) {
    restartQueries(queryClient, { queryKey: queryKeys.homeStatus(device.homeId) });
  }
}

function applyEventToPages(queryClient: QueryClient, event: DeviceEvent): void {
  const lists = queryClient.getQueriesData<InfiniteData<EventList>>({
    queryKey: queryKeys.eventPages(event.homeId),
  });
  for (const [queryKey, data] of lists) {
    const listed = listPagedEvents(data).find(({ id }) => id === event.id);
    // The server decides the position of a new Event and counts the contacts of an ended one.
    if (!listed || listed.endedAt !== event.endedAt) {
      restartQueries(queryClient, { queryKey, exact: true });
      continue;
    }
    const updated = { ...event, notifiedContactCount: listed.notifiedContactCount };
    updateCachedData<InfiniteData<EventList>>(queryClient, queryKey, ({ pages, pageParams }) => ({
      pageParams,
      pages: pages.map((page) => ({
        ...page,
        items: page.items.map((item) => (item.id === event.id ? updated : item)),
      })),
    }));
  }
}

export function applyEvent(queryClient: QueryClient, event: DeviceEvent): void {
  const cached = queryClient.getQueryData<DeviceEvent>(queryKeys.event(event.id));
  if (cached && cached.revision > event.revision) return;

  updateCachedData<DeviceEvent>(queryClient, queryKeys.event(event.id), () => event);
  if (isHazard(event.type)) {
    updateCachedData<DeviceEvent[]>(queryClient, queryKeys.openAlarms, (alarms) =>
      event.endedAt ? alarms.filter(({ id }) => id !== event.id) : upsertById(alarms, event),
    );
    // The alarm shows at once; the refetch restores the server's order of urgency.
    restartQueries(queryClient, { queryKey: queryKeys.openAlarms });
  }
  applyEventToPages(queryClient, event);
  restartQueries(queryClient, { queryKey: queryKeys.timeline(event.id) });
  restartQueries(queryClient, { queryKey: queryKeys.homeStatus(event.homeId) });
}

/** A push can be newer than the cache or hours old, so the server is asked which. */
export function applyAlarmPush(queryClient: QueryClient, eventId: string): void {
  restartQueries(queryClient, { queryKey: queryKeys.openAlarms });
  restartQueries(queryClient, { queryKey: queryKeys.event(eventId) });
}

export function applyHomeChange(queryClient: QueryClient, homeId: string): void {
  restartQueries(queryClient, { queryKey: queryKeys.homes });
  restartQueries(queryClient, { queryKey: queryKeys.openAlarms });
  restartQueries(queryClient, { queryKey: queryKeys.singleEvents });
  restartQueries(queryClient, { queryKey: queryKeys.singleDevices });
  restartQueries(queryClient, { queryKey: queryKeys.home(homeId) });
}

/** Refetches all server data, after a gap in which socket messages may have been missed. */
export function refetchServerData(queryClient: QueryClient): void {
  restartQueries(queryClient, { predicate: ({ meta }) => !meta?.isLocal });
}
