import { View } from 'react-native';

import type { Services } from '@/application/services';
import type { QrScannerProps } from '@/application/services/camera';
import type { ClipPlayerProps } from '@/application/services/clip-player';
import type { HomeMapProps } from '@/application/services/home-map';
import type { TokenStorage } from '@/application/services/phone';

import type { InMemoryApi } from '../in-memory-api';
import { createControlledServices } from '../stand-ins/controlled-services';
import { exampleUrls } from '../stand-ins/example-urls';

// Tests read the props of these views and call their handlers with `fireEvent`.
const QrScanner = (props: QrScannerProps) => <View testID="qr-scanner" {...props} />;
const HomeMap = (props: HomeMapProps) => <View testID="home-map" {...props} />;
const ClipPlayer = (props: ClipPlayerProps) => <View testID="clip-player" {...props} />;

function createMemoryTokenStorage(initialToken: string | undefined): TokenStorage {
  let storedToken = initialToken;
  function storeToken(token?: string) {
    storedToken = token;
    return Promise.resolve();
  }
  return {
    readToken: () => Promise.resolve(storedToken),
    writeToken: storeToken,
    deleteToken: storeToken,
  };
}

const createAsyncMock = () => jest.fn(() => Promise.resolve());

/** Stand-ins for screen tests. Services that only have effects are Jest mocks. */
export function createTestServices(
  api: InMemoryApi,
  token: string | undefined,
): Omit<Services, 'pushNotifications'> {
  return {
    ...createControlledServices(api, QrScanner),
    realtime: api.realtime,
    appInfo: { version: '1.0.0', ...exampleUrls },
    tokenStorage: createMemoryTokenStorage(token),
    phone: {
      getLocale: jest.fn(() => ({
        regionCode: 'US',
        timeZone: 'America/New_York',
        temperatureUnit: 'celsius',
      })),
      openUrl: createAsyncMock(),
      openSettings: createAsyncMock(),
      playHaptic: jest.fn(),
    },
    sharing: {
      copyText: createAsyncMock(),
      shareText: createAsyncMock(),
      shareCsv: createAsyncMock(),
    },
    alarmSignal: {
      startSignal: jest.fn(() => jest.fn()),
      keepScreenAwake: jest.fn(() => jest.fn()),
    },
    deviceProvisioner: { provisionDevice: jest.fn(() => Promise.resolve('accepted' as const)) },
    crashReporter: { reportError: jest.fn() },
    HomeMap,
    ClipPlayer,
  };
}
