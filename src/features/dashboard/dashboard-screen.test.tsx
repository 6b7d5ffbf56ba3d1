import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAlarm, buildDevice, buildReading, defaultHome } from '@dev/in-memory-api/builders';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const smokeAlarm = buildDevice('smokeCo');

it('shows the empty state for a home without devices', async () => {
  renderApp();

  expect(await screen.findByText('No devices yet')).toBeVisible();
});

it('hides Add Device from a member', async () => {
  renderApp({ homes: [{ ...defaultHome, role: 'member' }] });

  await screen.findByText('No devices yet');

  expect(screen.queryByRole('button', { name: 'Add Device' })).toBeNull();
});

it('shows a skeleton while the devices load', async () => {
  renderApp({ prepareApi: (api) => api.hangRoute('GET /v1/homes/{homeId}/devices') });

  await screen.findByText(defaultHome.name);

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

it('loads the devices on Retry after a failure', async () => {
  const { api } = renderApp({
    devices: [smokeAlarm],
    prepareApi: (api) => api.failRoute('GET /v1/homes/{homeId}/devices', 'internal'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry', busy: false });
  api.restoreRoutes();

  await userEvent.press(retryButton);

  expect(await screen.findByText('All clear')).toBeVisible();
});

it('shows the name, room, status, battery and last check-in of a device', async () => {
  renderApp({ devices: [buildDevice('smokeCo')] });

  expect(
    await screen.findByLabelText('Smoke alarm, Kitchen, Online, Battery 96%, Just now'),
  ).toBeVisible();
});

it('shows no percentage for a missing battery level', async () => {
  renderApp({ devices: [buildDevice('smokeCo', { batteryPct: undefined })] });

  await screen.findByText('All clear');

  expect(screen.queryByText(/%/)).toBeNull();
});

it('is not green while the status request fails', async () => {
  renderApp({
    devices: [smokeAlarm],
    prepareApi: (api) => api.failRoute('GET /v1/homes/{homeId}/status', 'internal'),
  });

  expect(await screen.findByText('Can’t check')).toBeVisible();
});

it('shows no device as online while the device request fails', async () => {
  const { api } = renderApp({ devices: [smokeAlarm] });
  await screen.findByText('All clear');

  api.failRoute('GET /v1/homes/{homeId}/devices', 'internal');
  await advanceTime(30_000);

  expect(await screen.findByText('Was online')).toBeVisible();
});

it('shows an alarm before the devices have loaded', async () => {
  renderApp({
    events: [buildAlarm(smokeAlarm, 'smoke')],
    prepareApi: (api) => api.hangRoute('GET /v1/homes/{homeId}/devices'),
  });

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Open alarm' })).toBeVisible();
});

it('shows a device problem from the socket before the status is refetched', async () => {
  const { api } = renderApp({ devices: [smokeAlarm] });
  await screen.findByText('All clear');
  api.hangRoute('GET /v1/homes/{homeId}/status');

  act(() =>
    api.emitDevice({
      ...smokeAlarm,
      level: 'warning',
      problems: [{ kind: 'fault', deviceId: smokeAlarm.id }],
    }),
  );

  expect(await screen.findByRole('heading', { name: 'Device fault' })).toBeVisible();
});

it('lists the problems that follow the leading one', async () => {
  const deviceId = smokeAlarm.id;
  renderApp({
    devices: [smokeAlarm],
    homeStatus: {
      level: 'warning',
      problems: [
        { kind: 'fault', deviceId },
        { kind: 'lowBattery', deviceId },
      ],
    },
  });

  expect(await screen.findByRole('button', { name: /Battery low/ })).toBeVisible();
});

it('updates the air tile from a live reading', async () => {
  const monitor = buildDevice('coIaq');
  const { api } = renderApp({ devices: [monitor] });
  await screen.findByText('Waiting for the first reading');

  act(() => api.emitReading(buildReading({ deviceId: monitor.id, tvocPpb: 702, airBand: 'poor' })));

  expect(await screen.findByText('Poor air in the Bedroom')).toBeVisible();
});

it('does not call the air of a faulty monitor good', async () => {
  const monitor = buildDevice('coIaq', { latestReading: buildReading() });
  renderApp({ devices: [{ ...monitor, problems: [{ kind: 'fault', deviceId: monitor.id }] }] });

  await screen.findByText('Needs attention');

  expect(screen.getByText('Air in the Bedroom')).toBeVisible();
});

it('suggests air monitors to a home without one', async () => {
  renderApp({ devices: [smokeAlarm] });

  expect(await screen.findByText('See Larum’s air quality monitors')).toBeVisible();
});

it('opens the phone settings from the warning about denied notifications', async () => {
  const { services } = renderApp({ controls: { notificationPermission: 'denied' } });
  await screen.findByText('Notifications are off');

  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(services.phone.openSettings).toHaveBeenCalled();
});

it('removes the notification warning once the user allows notifications', async () => {
  renderApp({ controls: { notificationPermission: 'undetermined' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Allow' }));

  expect(screen.queryByText('Allow notifications')).toBeNull();
});
