import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { getLinkingURL } from 'expo-linking';
import { getLastNotificationResponse, type NotificationResponse } from 'expo-notifications';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { isTaskDefined } from 'expo-task-manager';
import type { ComponentType } from 'react';
import { AppRegistry, Linking } from 'react-native';

import { GEOFENCE_TASK_NAME } from '@/infrastructure/expo-location';
import { useSessionStore } from '@/store/session-store';

jest.mock('./route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// A build embeds its config as JSON, which drops the values of unset variables.
jest.mock('expo-constants', () => {
  process.env.LARUM_SERVER_URL = 'https://server.invalid';
  const expoConfig = JSON.parse(JSON.stringify(jest.requireActual('../app.config').default));
  return {
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig, executionEnvironment: 'bare' },
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: true }),
}));
jest.mock('expo-notifications', () => {
  // jest-expo lacks the native modules that only Android has.
  Object.assign(globalThis.expo.modules, {
    ExpoNotificationChannelManager: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
  });
  return {
    ...jest.requireActual('expo-notifications'),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  };
});
jest.mock('expo-splash-screen');
// These throw on import without their native modules, which jest-expo does not mock.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: () => Promise.resolve(),
  createAudioPlayer: () => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() }),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => ({}));

const intlNamesMissingInHermes = [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

let App: ComponentType;

function launchApp({ url = null, pushData }: { url?: string | null; pushData?: object } = {}) {
  const response = { notification: { request: { identifier: 'id', content: { data: pushData } } } };
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValue(pushData ? (response as NotificationResponse) : null);
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  render(<App />);
}

beforeAll(() => {
  jest.useFakeTimers();
  intlNamesMissingInHermes.forEach((name) => Reflect.deleteProperty(Intl, name));
  axios.defaults.adapter = () => Promise.reject(new Error('network is unavailable'));
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
    App = getComponent();
    return name;
  });

  jest.requireActual('../index');
});

it('defines the geofence task without rendering the app', () => {
  expect(isTaskDefined(GEOFENCE_TASK_NAME)).toBe(true);
});

it('shows Welcome at the first launch', async () => {
  launchApp();

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeVisible();
});

it('hides the splash screen', async () => {
  launchApp();

  await screen.findByRole('heading', { name: 'Larum' });

  expect(hideSplashScreen).toHaveBeenCalled();
});

it('opens the link that launched it', async () => {
  launchApp({ url: 'larum://reset-password?code=ABCD-1234' });

  expect(await screen.findByDisplayValue('ABCD-1234')).toBeVisible();
});

it('opens the alarm whose push launched it', async () => {
  launchApp({
    pushData: { kind: 'alarm', eventId: 'event-id', eventType: 'smoke', room: 'Attic' },
  });

  expect(await screen.findByText('Attic')).toBeVisible();
});
