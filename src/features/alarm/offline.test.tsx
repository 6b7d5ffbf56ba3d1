import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { ApiError } from '@/application/services/api-transport';
import type { DeviceEvent } from '@/models';
import { buildAlarm, buildDevice } from '@dev/in-memory-api/builders';
import { setControls } from '@dev/stand-ins/controls';
import { buildAlarmPush } from '@dev/testing/build-push';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const OFFLINE_TEXT = 'Offline — data may be old';
const REQUEST_TIMEOUT_MS = 10_000;
const CACHE_WRITE_DELAY_MS = 3_000;

const device = buildDevice('smokeCo');
const smoke = buildAlarm(device, 'smoke');

// The cache persister is throttled, and never writes again if a test discards its pending timer.
async function quitApp() {
  cleanup();
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);
}

afterEach(quitApp);

async function runOnlineSession(events: DeviceEvent[] = []) {
  renderApp({ devices: [device], events });
  await screen.findByLabelText(/^Smoke alarm, Kitchen/, { includeHiddenElements: true });
  await quitApp();
}

describe('a cold start without a network', () => {
  const startOffline = () => renderApp({ devices: [device], controls: { network: 'offline' } });

  it('shows the cached devices under the offline bar', async () => {
    await runOnlineSession();

    startOffline();

    expect(await screen.findByLabelText(/^Smoke alarm, Kitchen/)).toBeVisible();
    expect(screen.getByText(OFFLINE_TEXT)).toBeVisible();
  });

  it('keeps a cached alarm with its commands disabled', async () => {
    await runOnlineSession([smoke]);
    startOffline();

    await pressButton('Open alarm');

    expect(await screen.findByRole('button', { name: 'Silence' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Mark resolved' })).toBeDisabled();
  });

  it('never sounds for a cached alarm that has ended since', async () => {
    await runOnlineSession([smoke]);
    const { services } = startOffline();
    await screen.findByRole('button', { name: 'Open alarm' });

    act(() => setControls({ network: 'online' }));
    await screen.findByText('All clear');

    expect(services.alarmSignal.startSignal).not.toHaveBeenCalled();
  });
});

describe('a server slower than the request timeout', () => {
  async function startWithSlowServer() {
    await runOnlineSession();
    const timeout = new ApiError({ code: 'unreachable', message: 'request timed out' });
    const sendRequest = () =>
      new Promise<never>((_, reject) => setTimeout(() => reject(timeout), REQUEST_TIMEOUT_MS));
    renderApp({ services: { apiTransport: { sendRequest } } });
    await screen.findByLabelText(/^Smoke alarm, Kitchen/);
  }

  it('is not shown as all clear while requests are pending', async () => {
    await startWithSlowServer();

    expect(screen.queryByText('All clear')).toBeNull();
  });

  it('counts as offline after the timeout', async () => {
    await startWithSlowServer();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(OFFLINE_TEXT)).toBeVisible();
  });
});

it('does not confirm an old status because another request succeeded', async () => {
  await runOnlineSession();
  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  renderApp({
    devices: [{ ...device, room: 'Attic' }],
    prepareApi: (api) => api.hangRoute('GET /v1/homes/{homeId}/status'),
  });
  await screen.findByText('Attic');

  expect(screen.queryByText('All clear')).toBeNull();
});

it('lists a second alarm that only its push reports', async () => {
  const { deliverPush } = renderApp({ prepareApi: (api) => api.failAllRoutes('unreachable') });
  deliverPush({ data: buildAlarmPush(smoke), wasTapped: true });
  await screen.findByText(/This is the last we heard/);

  act(() => deliverPush({ data: buildAlarmPush(buildAlarm(device, 'co')), wasTapped: false }));

  expect(await screen.findByText('Also: Carbon monoxide')).toBeVisible();
});

it('keeps an alarm that only its push reports on the Dashboard', async () => {
  const { api, deliverPush } = renderApp({ devices: [device] });
  await screen.findByText('All clear');
  api.failAllRoutes('unreachable');
  await advanceTime(100);
  act(() => deliverPush({ data: buildAlarmPush(smoke), wasTapped: false }));

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Open alarm' })).toBeVisible();
});

describe('an alarm raised while the socket is down', () => {
  async function raiseAlarmInGap() {
    const app = renderApp({ devices: [device] });
    await screen.findByText('All clear');
    act(() => app.api.realtime.setAvailable(false));
    await advanceTime(100);
    app.api.emitEvent(smoke);
    return app;
  }

  it('opens at the next poll', async () => {
    const { waitForPathname } = await raiseAlarmInGap();

    await advanceTime(5_000);

    await waitForPathname(`/alarm/${smoke.id}`);
  });

  it('opens on reconnection, before the next poll', async () => {
    const { api, getPathname } = await raiseAlarmInGap();

    act(() => api.realtime.setAvailable(true));

    await waitFor(() => expect(getPathname()).toBe(`/alarm/${smoke.id}`), { timeout: 1_000 });
  });
});
