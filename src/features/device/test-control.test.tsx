import { act, screen } from '@testing-library/react-native';

import type { Acknowledgement } from '@/models';
import { buildDevice } from '@dev/in-memory-api/builders';
import { setControls } from '@dev/stand-ins/controls';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const device = buildDevice('smokeCo');
const options = { route: `/devices/${device.id}`, devices: [device] };
const unknownPresence = { ...options, testRefusals: { [device.id]: 'presenceUnknown' as const } };

const getTestButton = () => screen.getByRole('button', { name: 'Test alarm' });

async function startTest() {
  await pressButton('Test alarm');
  await pressButton('Start test');
  await screen.findByText(/Waiting for the result/);
}

it.each([
  ['away', /You’re away/],
  ['presenceUnknown', /can’t tell whether you’re home/],
  ['deviceOffline', /This device is offline/],
  ['alarmActive', /can’t run during an alarm/],
  ['testInProgress', /already running/],
] as const)('is disabled with a reason for the refusal %s', async (refusal, expectedReason) => {
  renderApp({ ...options, testRefusals: { [device.id]: refusal } });

  expect(await screen.findByText(expectedReason)).toBeVisible();
  expect(getTestButton()).toBeDisabled();
});

it('suggests a first test for a new device', async () => {
  renderApp(options);

  expect(await screen.findByText(/^Run a first test/)).toBeVisible();
});

it('is disabled until presence is refreshed', async () => {
  renderApp(options).api.hangRoute('PUT /v1/homes/{homeId}/presence');
  await screen.findByText('No smoke or CO');

  await advanceTime(2_000);

  expect(screen.getByText('Checking that you’re home…')).toBeVisible();
  expect(getTestButton()).toBeDisabled();
});

it('is disabled while the phone is offline', async () => {
  renderApp(options);
  await screen.findByRole('button', { name: 'Test alarm', disabled: false });

  act(() => setControls({ network: 'offline' }));

  expect(await screen.findByText(/A test needs a connection/)).toBeVisible();
  expect(getTestButton()).toBeDisabled();
});

it('opens the phone settings when the location permission is denied', async () => {
  const { services } = renderApp({
    ...unknownPresence,
    controls: { locationPermission: 'denied' },
  });

  await pressButton('Open phone settings');

  expect(services.phone.openSettings).toHaveBeenCalled();
});

it('is enabled after the user allows location', async () => {
  const { api } = renderApp({
    ...unknownPresence,
    controls: { locationPermission: 'undetermined' },
  });
  await screen.findByText('Allow location');
  api.records.testRefusals = {};

  await pressButton('Allow location');

  expect(await screen.findByRole('button', { name: 'Test alarm', disabled: false })).toBeVisible();
});

it.each<[Acknowledgement, string | RegExp]>([
  [{ ok: true }, 'Test passed'],
  [{ ok: false, reason: 'testFailed' }, 'Test failed'],
  [{ ok: false, reason: 'testInterrupted' }, 'Test interrupted'],
  [{ ok: false, reason: 'away' }, /You’re away/],
])('shows the outcome of %j', async (acknowledgement, expectedText) => {
  const { api } = renderApp(options);
  await startTest();

  api.realtime.answerCommand(acknowledgement);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows "Test not confirmed" after 30 s without an answer', async () => {
  renderApp(options);
  await startTest();

  await advanceTime(30_000);

  expect(await screen.findByText('Test not confirmed')).toBeVisible();
});
