import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useApi } from '@/application/api/use-api';
import { useRemoveDevice } from '@/application/device/use-remove-device';
import type { DeviceRequest } from '@/models';

// The phone may still be on the hotspot. If every retry fails, the server expires the pairing.
const CANCEL_RETRY_COUNT = 4;

/** Starts a pairing on the server, and removes it if the user abandons it. */
export function usePairing(homeId: string) {
  const api = useApi();
  const removeDevice = useRemoveDevice();
  const { mutate: removeUnpairedDevice } = useMutation({
    retry: CANCEL_RETRY_COUNT,
    mutationFn: async (deviceId: string) => {
      const device = await api.sendRequest('GET /v1/devices/{deviceId}', { path: { deviceId } });
      // A device that checked in meanwhile is a working alarm, which a late retry must not remove.
      if (device.state === 'pairing') await removeDevice(device);
    },
  });
  // A promise, so that a cancellation also covers a registration that is still in flight.
  const deviceIdRef = useRef<Promise<string | undefined>>(undefined);

  function registerDevice(body: DeviceRequest) {
    const previousDeviceId = deviceIdRef.current;
    const request = api.sendRequest('POST /v1/homes/{homeId}/devices', { path: { homeId }, body });
    deviceIdRef.current = request.then(
      ({ device }) => device.id,
      () => previousDeviceId,
    );
    return request;
  }

  function cancelPairing() {
    void deviceIdRef.current?.then((deviceId) => deviceId && removeUnpairedDevice(deviceId));
    deviceIdRef.current = undefined;
  }

  return { registerDevice, cancelPairing };
}
