import type { LocationService } from '@/application/services/location';

import { requestStandInPermission, useControls } from './controls';

export const sampleHomeCoordinates = { lat: 40.7411, lon: -73.9897 };

const fixes = {
  home: { ...sampleHomeCoordinates, accuracyM: 15 },
  edge: { ...sampleHomeCoordinates, accuracyM: 400 },
  away: { lat: 40.7812, lon: -73.9665, accuracyM: 15 },
};

const accuracies = {
  home: 'precise',
  away: 'precise',
  edge: 'approximate',
  unavailable: 'off',
} as const;

export const standInLocation: LocationService = {
  getPermission() {
    const controls = useControls.getState();
    const foreground = controls.locationPermission;
    const background =
      foreground === 'granted' ? controls.backgroundLocationPermission : foreground;
    return Promise.resolve({ foreground, background, accuracy: accuracies[controls.location] });
  },
  requestForegroundPermission: () => requestStandInPermission('locationPermission'),
  requestBackgroundPermission: () => requestStandInPermission('backgroundLocationPermission'),
  getFix() {
    const { location, locationPermission } = useControls.getState();
    if (location === 'unavailable' || locationPermission !== 'granted') {
      return Promise.reject(new Error('location is unavailable'));
    }
    return Promise.resolve(fixes[location]);
  },
  setGeofences: () => Promise.resolve(),
};
