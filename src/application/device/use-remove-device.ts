import { useQueryClient } from '@tanstack/react-query';

import type { Device } from '@/models';

import { useApi } from '../api/use-api';
import { queryKeys } from '../queries/query-keys';
import { applyHomeChange } from '../realtime/cache-updates';

/** Returns a function that removes a device from its home, or cancels its unfinished pairing. */
export function useRemoveDevice(): (device: Device) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return async function removeDevice({ id, homeId }) {
    await api.sendRequest('DELETE /v1/devices/{deviceId}', { path: { deviceId: id } });
    queryClient.setQueryData<Device[]>(queryKeys.devices(homeId), (devices) =>
      devices?.filter((device) => device.id !== id),
    );
    applyHomeChange(queryClient, homeId);
  };
}
