import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/application/api/use-api';
import { useCurrentHome } from '@/application/home/current-home';
import type { DeviceIdentity } from '@/models';

/** Resolves to the identity with a normalized serial, if the device can be paired. */
export function useSerialCheck() {
  const api = useApi();
  const homeId = useCurrentHome().id;

  return useMutation({
    mutationFn: (body: DeviceIdentity) =>
      api.sendRequest('POST /v1/homes/{homeId}/serial-checks', { path: { homeId }, body }),
  });
}
