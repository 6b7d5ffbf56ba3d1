import { useQueryClient } from '@tanstack/react-query';

import { useCurrentHome } from '@/application/home/current-home';
import { useHomeSnapshot } from '@/application/home/home-snapshot';
import { useDevicesQuery } from '@/application/queries/device-queries';
import { usePresenceQuery } from '@/application/queries/home-queries';
import { queryKeys } from '@/application/queries/query-keys';

import { describeProblems } from './problem-view-model';

export function useDashboardController() {
  const queryClient = useQueryClient();
  const home = useCurrentHome();
  const devicesQuery = useDevicesQuery(home.id);
  const atHome = usePresenceQuery(home.id).data?.atHome;
  const snapshot = useHomeSnapshot(home.id);
  const { status, devices, freshness, updatedAt } = snapshot;
  const problems = describeProblems(snapshot, home.role);

  function refreshDashboard() {
    const displayedKeys = [queryKeys.home(home.id), queryKeys.openAlarms];
    return Promise.all(
      displayedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  return {
    home,
    devicesQuery,
    devices,
    airDevice:
      devices.find(({ id }) => id === status?.worstAirDeviceId) ??
      devices.find(({ capabilities }) => capabilities.monitorsAir),
    summaryInput: { status, problems, freshness, updatedAt, atHome },
    refreshDashboard,
  };
}
