import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { useCurrentHome } from '@/application/home/current-home';
import { useSubscriptionQuery } from '@/application/queries/account-queries';
import { airQueryKey } from '@/application/queries/air-queries';
import { useDevicesQuery } from '@/application/queries/device-queries';
import { useHomeStatusQuery } from '@/application/queries/home-queries';

export function useAirController() {
  const home = useCurrentHome();
  const queryClient = useQueryClient();
  const params = useLocalSearchParams<{ deviceId?: string }>();
  const devicesQuery = useDevicesQuery(home.id);
  const subscriptionQuery = useSubscriptionQuery();
  const worstDeviceId = useHomeStatusQuery(home.id).data?.worstAirDeviceId;

  const airDevices = (devicesQuery.data ?? []).filter(
    ({ capabilities, state }) => capabilities.monitorsAir && state !== 'pairing',
  );
  const device = airDevices.find(({ id }) => id === params.deviceId) ?? airDevices[0];

  return {
    devicesQuery,
    airDevices,
    device,
    /** The device with the worst air, unless it is the displayed one. */
    worstOtherDevice: airDevices.find(({ id }) => id === worstDeviceId && id !== device?.id),
    selectDevice: (deviceId: string) => router.setParams({ deviceId }),
    refreshAir: () =>
      Promise.all([
        devicesQuery.refetch(),
        subscriptionQuery.refetch(),
        queryClient.invalidateQueries({ queryKey: airQueryKey }),
      ]),
  };
}
