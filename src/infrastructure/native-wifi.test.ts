import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import { createWifiHotspot, nativeWifiInspector } from './native-wifi';

const mockGetPermission = jest.fn(() => Promise.resolve({ granted: true }));

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: () => mockGetPermission(),
  requestForegroundPermissionsAsync: () => mockGetPermission(),
}));
jest.mock('react-native-wifi-reborn', () => ({
  getCurrentWifiSSID: jest.fn(() => Promise.resolve('Home')),
  getFrequency: jest.fn(() => Promise.resolve(5_180)),
  connectToSSID: jest.fn(),
  disconnectFromSSID: jest.fn(),
  connectToProtectedWifiSSID: jest.fn(),
  forceWifiUsageWithOptions: jest.fn(),
  isRemoveWifiNetwork: jest.fn(),
}));

const wifiManager = jest.mocked(WifiManager);
const device = { serial: 'CQ7K2M9X4T1B', model: 'coIaq' } as const;
const hotspot = createWifiHotspot('http://device.invalid');

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('reads the SSID without a frequency', async () => {
    expect(await nativeWifiInspector.getCurrentNetwork()).toEqual({ ssid: 'Home' });
  });

  it('does not ask for the SSID without the location permission', async () => {
    mockGetPermission.mockResolvedValueOnce({ granted: false });

    await expect(nativeWifiInspector.getCurrentNetwork()).rejects.toThrow('location permission');
    expect(wifiManager.getCurrentWifiSSID).not.toHaveBeenCalled();
  });

  it('joins the hotspot that is named after the serial', async () => {
    expect(await hotspot.joinHotspot(device)).toBe('http://device.invalid');
    expect(wifiManager.connectToSSID).toHaveBeenCalledWith('Larum-4T1B');
  });

  it('removes the hotspot configuration on leaving', async () => {
    await hotspot.leaveHotspot(device);

    expect(wifiManager.disconnectFromSSID).toHaveBeenCalledWith('Larum-4T1B');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('reads the SSID and the frequency', async () => {
    expect(await nativeWifiInspector.getCurrentNetwork()).toEqual({
      ssid: 'Home',
      frequencyMhz: 5_180,
    });
  });

  it('routes traffic to the hotspot on joining', async () => {
    await hotspot.joinHotspot(device);

    expect(wifiManager.forceWifiUsageWithOptions).toHaveBeenCalledWith(true, { noInternet: true });
  });

  it('restores routing and removes the hotspot on leaving', async () => {
    await hotspot.leaveHotspot(device);

    expect(wifiManager.forceWifiUsageWithOptions).toHaveBeenCalledWith(false, expect.anything());
    expect(wifiManager.isRemoveWifiNetwork).toHaveBeenCalledWith('Larum-4T1B');
  });

  it('ignores a failure to leave', async () => {
    wifiManager.isRemoveWifiNetwork.mockRejectedValueOnce(new Error('not joined'));

    await expect(hotspot.leaveHotspot(device)).resolves.toBeUndefined();
  });

  it.each([
    ['locationPermissionMissing', 'locationRequired'],
    ['locationServicesOff', 'locationRequired'],
    ['couldNotEnableWifi', 'wifiDisabled'],
    ['didNotFindNetwork', 'deviceNotFound'],
  ])('converts the error %s to %s', async (code, failure) => {
    wifiManager.connectToProtectedWifiSSID.mockRejectedValueOnce(
      Object.assign(new Error(), { code }),
    );

    await expect(hotspot.joinHotspot(device)).rejects.toMatchObject({ failure });
  });
});
