import { unregisterTaskAsync } from 'expo-task-manager';

import { expoLocation, GEOFENCE_TASK_NAME } from './expo-location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(() => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  isTaskRegisteredAsync: () => true,
  unregisterTaskAsync: jest.fn(),
}));
jest.useFakeTimers();

const location = jest.requireMock('expo-location');

it.each([
  ['precise', { ios: { accuracy: 'full' } }, true],
  ['approximate', { ios: { accuracy: 'reduced' } }, true],
  ['approximate', { android: { accuracy: 'coarse' } }, true],
  ['off', {}, false],
])('reports the accuracy %s for %j', async (expected, details, isSwitchedOn) => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
  location.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);

  expect((await expoLocation.getPermission()).accuracy).toBe(expected);
});

it('gives a fix without an accuracy an infinite circle', async () => {
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40, longitude: -74, accuracy: null },
  });

  expect(await expoLocation.getFix()).toEqual({ lat: 40, lon: -74, accuracyM: Infinity });
});

it('rejects a fix that takes 15 s', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const fix = expoLocation.getFix();
  jest.advanceTimersByTime(15_000);

  await expect(fix).rejects.toThrow('no location fix');
});

it('identifies each region by its home id', async () => {
  await expoLocation.setGeofences([{ id: 'home-id', lat: 40, lon: -74, radiusM: 150 }]);

  expect(location.startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME, [
    { identifier: 'home-id', latitude: 40, longitude: -74, radius: 150 },
  ]);
});

it('stops monitoring for an empty list', async () => {
  await expoLocation.setGeofences([]);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME);
});
