import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Device } from '@/models';

import { queryKeys } from './queries/query-keys';
import { applyHomeChange } from './realtime/cache-updates';
import { useApi } from './use-api';

/** Removes a device from its home, or cancels its unfinished pairing. */
export function useRemoveDevice({ retryCount = 0 } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    retry: retryCount,
    mutationFn: ({ id }: Device) =>
      api.sendRequest('DELETE /v1/devices/{deviceId}', { path: { deviceId: id } }),
    onSuccess: (_, { id, homeId }) => {
      queryClient.setQueryData<Device[]>(queryKeys.devices(homeId), (devices) =>
        devices?.filter((device) => device.id !== id),
      );
      applyHomeChange(queryClient, homeId);
    },
  });
}
