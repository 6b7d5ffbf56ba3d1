import { create } from 'zustand';

import type { BillingFailure } from '@/application/services/billing';
import type { WifiNetwork } from '@/application/services/device-provisioner';
import type { PermissionStatus } from '@/application/services/phone';

/** The simulated state of the phone, which every stand-in reads. */
export interface StandInControls {
  /** Relative to the sample home. `edge` is a fix whose accuracy circle crosses its radius. */
  location: 'home' | 'away' | 'edge' | 'unavailable';
  locationPermission: PermissionStatus;
  backgroundLocationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  /** The user's answer when an `undetermined` permission is requested. */
  permissionAnswer: 'granted' | 'denied';
  bypassesDoNotDisturb: boolean;
  network: 'online' | 'offline';
  /** `cancelled` and `refused` apply to buying; `unreachable` applies to every operation. */
  store: 'available' | BillingFailure;
  /** The receipt that the store account holds. */
  storeReceipt: string | null;
  /** Null if the phone does not reveal its network. */
  wifi: WifiNetwork | null;
}

export const defaultControls: StandInControls = {
  location: 'home',
  locationPermission: 'granted',
  backgroundLocationPermission: 'granted',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
  permissionAnswer: 'granted',
  bypassesDoNotDisturb: true,
  network: 'online',
  store: 'available',
  storeReceipt: null,
  wifi: { ssid: 'MapleStreet' },
};

export const useControls = create<StandInControls>(() => defaultControls);

export function setControls(controls: Partial<StandInControls>): void {
  useControls.setState(controls);
}

type PermissionName = Extract<keyof StandInControls, `${string}Permission`>;

export function requestStandInPermission(name: PermissionName): Promise<PermissionStatus> {
  const controls = useControls.getState();
  if (controls[name] === 'undetermined') setControls({ [name]: controls.permissionAnswer });
  return Promise.resolve(useControls.getState()[name]);
}
