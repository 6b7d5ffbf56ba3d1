import type { Home } from '@/models';

import type { PermissionStatus } from './phone';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
}

export interface LocationPermission {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** `off` means that location is switched off for the whole phone. */
  accuracy: 'precise' | 'approximate' | 'off';
}

export type Geofence = Pick<Home, 'id' | 'lat' | 'lon' | 'radiusM'>;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<PermissionStatus>;
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Rejects without permission, or if the phone cannot find its position. */
  getFix(): Promise<LocationFix>;
  /** Replaces the monitored geofences. An empty list stops monitoring. */
  setGeofences(geofences: Geofence[]): Promise<void>;
}
