import type { Services } from '@/application/services';
import { ApiError, type ApiTransport } from '@/application/services/api-transport';
import type { Camera } from '@/application/services/camera';

import { requestStandInPermission, useControls } from './controls';
import { standInLocation } from './location';
import { sandboxBilling } from './sandbox-billing';

const isOnline = () => useControls.getState().network === 'online';

/** The stand-ins that the browser and the screen tests share. */
export function createControlledServices(
  apiTransport: ApiTransport,
  QrScanner: Camera['QrScanner'],
) {
  return {
    apiTransport: {
      sendRequest: (route, input, token) =>
        isOnline()
          ? apiTransport.sendRequest(route, input, token)
          : Promise.reject(new ApiError({ code: 'unreachable', message: 'network is offline' })),
    },
    network: {
      subscribeToConnectivity(listener) {
        listener(isOnline());
        return useControls.subscribe(() => listener(isOnline()));
      },
    },
    camera: {
      getPermission: () => Promise.resolve(useControls.getState().cameraPermission),
      requestPermission: () => requestStandInPermission('cameraPermission'),
      QrScanner,
    },
    wifiInspector: {
      getCurrentNetwork() {
        const { wifi } = useControls.getState();
        return wifi ? Promise.resolve(wifi) : Promise.reject(new Error('SSID is unavailable'));
      },
    },
    location: standInLocation,
    billing: sandboxBilling,
  } satisfies Partial<Services>;
}
