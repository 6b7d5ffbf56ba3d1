import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';

import type { LocationService } from '@/application/services/location';

import { convertPermission } from './permission-status';

export const GEOFENCE_TASK_NAME = 'home-geofence';

export const expoLocation: LocationService = {
  getPermission: async () => ({
    foreground: convertPermission(await Location.getForegroundPermissionsAsync()),
    background: convertPermission(await Location.getBackgroundPermissionsAsync()),
  }),

  requestForegroundPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  requestBackgroundPermission: async () =>
    convertPermission(await Location.requestBackgroundPermissionsAsync()),

  async getFix() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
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
      await Location.stopGeofencingAsync(GEOFENCE_TASK_NAME);
    }
  },
};
