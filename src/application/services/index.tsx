import { createContext, use, type ComponentType } from 'react';

import type { AlarmSignal } from './alarm-signal';
import type { ApiTransport } from './api-transport';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { ClipPlayerProps } from './clip-player';
import type { DeviceProvisioner, WifiInspector } from './device-provisioner';
import type { HomeMapProps } from './home-map';
import type { LocationService } from './location';
import type { AppInfo, CrashReporter, Network, Phone, Sharing, TokenStorage } from './phone';
import type { PushNotifications } from './push-notifications';
import type { Realtime } from './realtime';

/** Everything outside the app's own code. An entry point builds these and hands them in. */
export interface Services {
  appInfo: AppInfo;
  apiTransport: ApiTransport;
  realtime: Realtime;
  tokenStorage: TokenStorage;
  network: Network;
  phone: Phone;
  sharing: Sharing;
  pushNotifications: PushNotifications;
  alarmSignal: AlarmSignal;
  location: LocationService;
  camera: Camera;
  wifiInspector: WifiInspector;
  deviceProvisioner: DeviceProvisioner;
  billing: Billing;
  crashReporter: CrashReporter;
  /** Absent in an Android build without a Google Maps key. */
  HomeMap?: ComponentType<HomeMapProps>;
  ClipPlayer: ComponentType<ClipPlayerProps>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
