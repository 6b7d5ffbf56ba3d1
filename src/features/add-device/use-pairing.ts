import { useRef } from 'react';

import { useApi } from '@/application/use-api';
import { useRemoveDevice } from '@/application/use-remove-device';
import type { Device, DeviceRequest } from '@/models';

// The phone may still be on the hotspot. If every retry fails, the server expires the pairing.
const CANCEL_RETRY_COUNT = 4;

/** Starts a pairing on the server, and removes it if the user abandons it. */
export function usePairing(homeId: string) {
  const api = useApi();
  const { mutate: removeDevice } = useRemoveDevice({ retryCount: CANCEL_RETRY_COUNT });
  // A promise, so that a cancellation also covers a registration that is still in flight.
  const pairingDeviceRef = useRef<Promise<Device | undefined>>(undefined);

  function registerDevice(body: DeviceRequest) {
    const previousDevice = pairingDeviceRef.current;
    const request = api.sendRequest('POST /v1/homes/{homeId}/devices', { path: { homeId }, body });
    pairingDeviceRef.current = request.then(
      ({ device }) => device,
      () => previousDevice,
    );
    return request;
  }

  function cancelPairing() {
    void pairingDeviceRef.current?.then((device) => device && removeDevice(device));
    pairingDeviceRef.current = undefined;
  }

  return { registerDevice, cancelPairing };
}
