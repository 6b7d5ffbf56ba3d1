import { useHomeSnapshot } from '@/application/home/home-snapshot';
import { getDeviceStatus } from '@/components/device/device-status';

import { getHomeCardStatus } from './home-card-view-model';

export function useHomeCardController(homeId: string) {
  const snapshot = useHomeSnapshot(homeId);

  return {
    ...getHomeCardStatus(snapshot),
    deviceTones: snapshot.devices
      .filter(({ state }) => state !== 'retired')
      .map((device) => getDeviceStatus(device, snapshot.freshness === 'current').tone),
  };
}
