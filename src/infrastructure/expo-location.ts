import * as Location from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';

import type { LocationPermission, LocationService } from '@/application/services/location';

import { convertPermission } from './permission-status';

export const GEOFENCE_TASK_NAME = 'home-geofence';

const FIX_TIMEOUT_MS = 15_000;

async function getPermission(): Promise<LocationPermission> {
  const [foreground, background, isSwitchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const isApproximate =
    foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
  const grantedAccuracy = isApproximate ? 'approximate' : 'precise';
  return {
    foreground: convertPermission(foreground),
    background: convertPermission(background),
    accuracy: isSwitchedOn ? grantedAccuracy : 'off',
  };
}

// expo-location has no timeout of its own, and indoors a request can stay pending.
function getPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Fixes are also taken during an alarm, which a system dialog must not cover.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocation: LocationService = {
  getPermission,

  requestForegroundPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  requestBackgroundPermission: async () =>
    convertPermission(await Location.requestBackgroundPermissionsAsync()),

  async getFix() {
    const { coords } = await getPosition();
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? Infinity };
  },

  async setGeofences(geofences) {
    if (geofences.length > 0) {
      const regions = geofences.map(({ id, lat, lon, radiusM }) => ({
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusM,
      }));
      await Location.startGeofencingAsync(GEOFENCE_TASK_NAME, regions);
    } else if (await isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
      // On Android, `stopGeofencingAsync` rejects once background permission is revoked.
      await unregisterTaskAsync(GEOFENCE_TASK_NAME);
    }
  },
};
