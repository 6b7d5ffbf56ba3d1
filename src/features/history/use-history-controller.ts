import { router, useLocalSearchParams } from 'expo-router';

import { useEventExport } from '@/application/api/use-csv-export';
import { useCurrentHome } from '@/application/home/current-home';
import { useDevicesQuery } from '@/application/queries/device-queries';
import { useEventsQuery, type EventFilter } from '@/application/queries/event-queries';
import { eventTypeValues } from '@/models';

export function useHistoryController() {
  const home = useCurrentHome();
  const params = useLocalSearchParams<{ deviceId?: string; type?: string }>();
  const { data: devices } = useDevicesQuery(home.id);

  // The parameter outlives a switch of home and the removal of its device.
  const isUnknownDevice = devices?.every(({ id }) => id !== params.deviceId);
  const filter: EventFilter = {
    deviceId: isUnknownDevice ? undefined : params.deviceId,
    type: eventTypeValues.find((type) => type === params.type),
  };

  return {
    devices: devices ?? [],
    filter,
    isFiltered: filter.deviceId !== undefined || filter.type !== undefined,
    eventsQuery: useEventsQuery(home.id, filter),
    eventExport: useEventExport(home.id),
    setFilter: ({ deviceId, type }: EventFilter) => router.setParams({ deviceId, type }),
  };
}
