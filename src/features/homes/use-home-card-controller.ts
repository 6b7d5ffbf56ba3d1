import { useDevicesQuery } from '@/application/queries/device-queries';
import { useOpenAlarmsQuery } from '@/application/queries/event-queries';
import { useHomeStatusQuery } from '@/application/queries/home-queries';
import { useFreshness } from '@/application/use-freshness';
import { getDeviceStatus } from '@/components/device-status';

import { getHomeCardStatus } from './home-card-view-model';

export function useHomeCardController(homeId: string) {
  const statusQuery = useHomeStatusQuery(homeId);
  const freshness = useFreshness(statusQuery);
  const devices = useDevicesQuery(homeId).data ?? [];
  const openAlarms = useOpenAlarmsQuery().data?.filter((alarm) => alarm.homeId === homeId) ?? [];

  return {
    ...getHomeCardStatus({ status: statusQuery.data, devices, openAlarms, freshness }),
    deviceTones: devices
      .filter(({ state }) => state !== 'retired')
      .map((device) => getDeviceStatus(device, freshness === 'current').tone),
  };
}
