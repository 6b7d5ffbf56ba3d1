import { useCurrentHome } from '@/application/current-home';
import { useDevicesQuery } from '@/application/queries/device-queries';
import { useOpenAlarmsQuery } from '@/application/queries/event-queries';
import { useHomeStatusQuery, usePresenceQuery } from '@/application/queries/home-queries';
import { useFreshness } from '@/application/use-freshness';

import { listProblems } from './problem-view-model';

export function useDashboardController() {
  const home = useCurrentHome();
  const devicesQuery = useDevicesQuery(home.id);
  const statusQuery = useHomeStatusQuery(home.id);
  const alarmsQuery = useOpenAlarmsQuery();
  const presenceQuery = usePresenceQuery(home.id);
  const freshness = useFreshness(statusQuery);

  const status = statusQuery.data;
  const devices = devicesQuery.data ?? [];
  const openAlarms = alarmsQuery.data?.filter(({ homeId }) => homeId === home.id) ?? [];

  return {
    home,
    devicesQuery,
    airDevice:
      devices.find(({ id }) => id === status?.worstAirDeviceId) ??
      devices.find(({ capabilities }) => capabilities.monitorsAir),
    summaryInput: {
      status,
      problems: listProblems({ role: home.role, status, devices, openAlarms }),
      freshness,
      updatedAt: new Date(statusQuery.dataUpdatedAt || devicesQuery.dataUpdatedAt),
      atHome: presenceQuery.data?.atHome,
    },
    refreshDashboard: () =>
      Promise.all([devicesQuery.refetch(), statusQuery.refetch(), alarmsQuery.refetch()]),
  };
}
