import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/application/app-providers';
import type { Services } from '@/application/services';
import { useConnectivityStore } from '@/store/connectivity-store';
import { usePreferencesStore } from '@/store/preferences-store';
import { useSessionStore } from '@/store/session-store';

import { InMemoryApi } from '../in-memory-api';
import { createTestServices } from './test-services';
import { buildRecords, SESSION_TOKEN, type Records } from '../in-memory-api/records';
import { defaultControls, useControls, type StandInControls } from '../stand-ins/controls';
import { createStandInPushNotifications } from '../stand-ins/push-notifications';

/** Records default to one owner with one empty home. */
interface RenderOptions extends Partial<Records> {
  route?: string;
  isSignedIn?: boolean;
  controls?: Partial<StandInControls>;
  services?: Partial<Services>;
  /** Runs before the first request, to make routes fail or hang from the start. */
  prepareApi?: (api: InMemoryApi) => void;
}

beforeEach(async () => {
  usePreferencesStore.setState({}, true);
  await AsyncStorage.clear();
});

/**
 * Starts the app with its real routes over stand-ins and the in-memory API, on fake timers.
 * A second call in one test, after `unmount`, is a cold start with the same phone storage.
 */
export function renderApp(options: RenderOptions = {}) {
  const {
    route = '/',
    isSignedIn = true,
    controls,
    services: overrides,
    prepareApi,
    ...records
  } = options;
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  useConnectivityStore.setState(useConnectivityStore.getInitialState(), true);
  useControls.setState({ ...defaultControls, ...controls }, true);

  const api = new InMemoryApi(buildRecords(records));
  prepareApi?.(api);
  const { pushNotifications, deliverPush } = createStandInPushNotifications('test-push-token');
  const services: Services = {
    ...createTestServices(api, isSignedIn ? SESSION_TOKEN : undefined),
    pushNotifications,
    ...overrides,
  };

  function Wrapper({ children }: { children: ReactNode }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }
  const view = renderRouter('./src/app', { initialUrl: route, wrapper: Wrapper });

  return {
    api,
    services,
    deliverPush,
    unmount: view.unmount,
    getPathname: () => view.getPathname(),
    waitForPathname: (expected: string) => waitFor(() => expect(view.getPathname()).toBe(expected)),
  };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
