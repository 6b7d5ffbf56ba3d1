import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationCache, QueryCache } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ProvisionFailure } from '@/application/services/device-provisioner';
import type { InMemoryApi } from '@dev/in-memory-api';
import { setControls } from '@dev/stand-ins/controls';
import { SERIAL, startPairing, WIFI_PASSWORD } from '@dev/testing/add-device-steps';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

import { CHECK_IN_TIMEOUT_MS } from './use-device-connection';

const COUNTDOWN_TEXT = /Up to \d+ s more/;

function createFailingServices(failure: ProvisionFailure) {
  return { deviceProvisioner: { provisionDevice: () => Promise.resolve(failure) } };
}

/** Stores a heartbeat without a socket message, so that only polling can find it. */
function storeCheckIn(api: InMemoryApi) {
  api.records.devices = api.records.devices.map((device) => ({
    ...device,
    state: 'online',
    lastSeenAt: new Date().toISOString(),
  }));
}

describe('Add Device', () => {
  const route = '/add-device';

  async function renderWaitingFlow() {
    const app = renderApp({ route });
    await startPairing();
    await screen.findByText(COUNTDOWN_TEXT);
    return app;
  }

  it('gives the device the untrimmed credentials and the pairing token', async () => {
    const { services } = await renderWaitingFlow();

    expect(services.deviceProvisioner.provisionDevice).toHaveBeenCalledWith(
      expect.objectContaining({ serial: SERIAL }),
      { ssid: 'MapleStreet', password: WIFI_PASSWORD, pairingToken: 'test-pairing-token' },
      expect.anything(),
    );
  });

  it('keeps the password out of requests, caches and storage', async () => {
    const querySpy = jest.spyOn(QueryCache.prototype, 'add');
    const mutationSpy = jest.spyOn(MutationCache.prototype, 'add');
    const requestSpy = jest.spyOn(renderApp({ route }).api, 'sendRequest');

    await startPairing();
    await advanceTime(5_000);

    const retainedData = JSON.stringify([
      requestSpy.mock.calls,
      querySpy.mock.calls.map(([{ queryKey, state }]) => [queryKey, state]),
      mutationSpy.mock.calls.map(([{ state }]) => state),
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    ]);
    expect(retainedData).toContain('Nursery');
    expect(retainedData).not.toContain(WIFI_PASSWORD.trim());
  });

  it('ends on Device Detail after the first check-in', async () => {
    const { api, getPathname } = await renderWaitingFlow();

    storeCheckIn(api);

    await waitFor(() => expect(getPathname()).toBe(`/devices/${api.records.devices[0]?.id}`));
  });

  it('finishes although the server was unreachable in between', async () => {
    const { api } = await renderWaitingFlow();
    act(() => setControls({ network: 'offline' }));
    storeCheckIn(api);
    await advanceTime(30_000);

    act(() => setControls({ network: 'online' }));

    expect(await screen.findByText('CO + air monitor is connected')).toBeOnTheScreen();
  });

  it('times out after 120 s', async () => {
    await renderWaitingFlow();
    await advanceTime(119_000);
    expect(screen.getByText(COUNTDOWN_TEXT)).toBeVisible();

    await advanceTime(1_000);

    expect(screen.getByText('It didn’t check in')).toBeVisible();
  });

  it('finishes on a check-in that arrives after the timeout', async () => {
    const { api } = await renderWaitingFlow();
    await advanceTime(CHECK_IN_TIMEOUT_MS);

    storeCheckIn(api);

    expect(await screen.findByText('CO + air monitor is connected')).toBeOnTheScreen();
  });

  it('attributes a timeout to the phone if it is still offline', async () => {
    await renderWaitingFlow();
    act(() => setControls({ network: 'offline' }));

    await advanceTime(CHECK_IN_TIMEOUT_MS);

    expect(screen.getByText('Can’t reach Larum')).toBeVisible();
  });

  it.each([
    ['wrongPassword', /Compare it with the label/],
    ['networkNotFound', /Use a 2.4 GHz network/],
    ['deviceNotFound', /Hold the device’s button/],
    ['wifiDisabled', /Turn on Wi-Fi/],
    ['locationRequired', /Allow precise location/],
  ] as const)('shows the retry steps for %s', async (failure, expectedStep) => {
    renderApp({ route, services: createFailingServices(failure) });

    await startPairing();

    expect(await screen.findByText(expectedStep)).toBeVisible();
  });

  it('shows the reason for a refused registration', async () => {
    renderApp({ route }).api.failRoute('POST /v1/homes/{homeId}/devices', 'deviceLimitReached');

    await startPairing();

    expect(await screen.findByText(/as many devices as it can hold/)).toBeVisible();
  });

  it('keeps the typed input after a failure', async () => {
    renderApp({ route, services: createFailingServices('wrongPassword') });
    await startPairing();

    await pressButton('Check Wi-Fi details');

    expect(screen.getByLabelText('Password')).toHaveProp('value', WIFI_PASSWORD);
    await pressButton('Next');
    expect(await screen.findByLabelText('Room')).toHaveDisplayValue('Nursery');
  });

  it('goes to the previous step on the system back action', async () => {
    renderApp({ services: createFailingServices('deviceNotFound') });
    await screen.findByText('No devices yet');
    act(() => router.push(route));
    await startPairing();
    await screen.findByText('Can’t find the device');

    act(() => router.back());

    expect(await screen.findByText('Where is it going?')).toBeVisible();
  });

  it('removes the unfinished pairing on cancel, once the server is reachable', async () => {
    const { api } = await renderWaitingFlow();
    act(() => setControls({ network: 'offline' }));

    await pressButton('Cancel setup');
    await pressButton('Yes, cancel it');
    act(() => setControls({ network: 'online' }));

    await waitFor(() => expect(api.records.devices).toEqual([]));
  });

  it('keeps a device that checked in before the cancellation reached the server', async () => {
    const { api } = await renderWaitingFlow();
    act(() => setControls({ network: 'offline' }));
    storeCheckIn(api);

    await pressButton('Cancel setup');
    await pressButton('Yes, cancel it');
    act(() => setControls({ network: 'online' }));
    await advanceTime(20_000);

    expect(api.records.devices).toHaveLength(1);
  });
});
