import { GeofencingEventType, type LocationRegion } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createCrossingReporter } from '@/application/presence/crossing-reporter';

import { createAxiosTransport } from './axios-transport';
import { GEOFENCE_TASK_NAME } from './expo-location';
import { secureTokenStorage } from './secure-token-storage';

interface GeofenceEvent {
  eventType: GeofencingEventType;
  region: LocationRegion;
}

/** Call at the top level of an entry: the phone starts the task without rendering the app. */
export function defineGeofenceTask(serverUrl: string): void {
  const reportCrossing = createCrossingReporter(
    createAxiosTransport(serverUrl),
    secureTokenStorage,
  );

  defineTask<GeofenceEvent>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
    if (error) throw new Error(`geofence monitoring failed: ${error.message}`);
    const homeId = data.region.identifier;
    if (homeId) await reportCrossing(homeId, data.eventType === GeofencingEventType.Enter);
  });
}
