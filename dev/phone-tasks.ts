import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { defineGeofenceTask } from '@/infrastructure/geofence-task';

import { getDevStackUrls } from './stand-ins/dev-stack';

// Separate from `phone-app`, which loads at the first render and so never in a background start.
if (Platform.OS !== 'web') {
  defineGeofenceTask(getDevStackUrls(Constants.expoConfig?.hostUri ?? '').serverUrl);
}
