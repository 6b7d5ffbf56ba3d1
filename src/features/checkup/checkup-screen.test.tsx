import { act, screen } from '@testing-library/react-native';

import type { ErrorCode } from '@/models';
import type { InMemoryApi } from '@dev/in-memory-api';
import { buildAlarm, buildDevice } from '@dev/in-memory-api/builders';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const RECORD_CHECKUP = 'POST /v1/homes/{homeId}/checkups';

const smokeAlarm = buildDevice('smokeCo');
const leakDetector = buildDevice('leakFreeze');
const options = { route: '/checkup', devices: [smokeAlarm, leakDetector] };

async function startCheckup() {
  const { api } = renderApp(options);
  await pressButton('Start checkup');
  return api;
}

/** Answers the running test, which passes unless it has a `reason`. */
async function answerTest(api: InMemoryApi, reason?: ErrorCode) {
  api.realtime.answerCommand({ ok: !reason, reason });
  await advanceTime(100);
}

it('leaves out retired and pairing devices', async () => {
  const devices = [buildDevice('camera'), buildDevice('coIaq', { state: 'pairing' })];

  renderApp({ ...options, devices });

  expect(await screen.findByText('Nothing to test yet')).toBeVisible();
});

it('cannot start while the user is away', async () => {
  renderApp({
    ...options,
    testRefusals: { [smokeAlarm.id]: 'deviceOffline', [leakDetector.id]: 'away' },
  });

  expect(await screen.findByText(/You’re away/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start checkup' })).toBeDisabled();
});

it('cannot start during an alarm on any device', async () => {
  renderApp({ ...options, testRefusals: { [leakDetector.id]: 'alarmActive' } });

  expect(await screen.findByText(/can’t run during an alarm/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start checkup' })).toBeDisabled();
});

it('can start with one device offline', async () => {
  renderApp({ ...options, testRefusals: { [smokeAlarm.id]: 'deviceOffline' } });

  await pressButton('Start checkup');

  expect(screen.getByText('Testing 1 of 2')).toBeVisible();
});

it('tests a device only after the previous one has answered', async () => {
  const api = await startCheckup();
  expect(api.realtime.sentCommands).toHaveLength(1);

  await answerTest(api);

  expect(api.realtime.sentCommands.map(({ payload }) => payload)).toEqual([
    { deviceId: smokeAlarm.id },
    { deviceId: leakDetector.id },
  ]);
});

it('records a finished checkup', async () => {
  const api = await startCheckup();

  await answerTest(api);
  await answerTest(api);

  expect(screen.getByText('All passed')).toBeVisible();
  expect(api.listRequests(RECORD_CHECKUP)).toHaveLength(1);
});

it('gives a next step for each failure', async () => {
  const api = await startCheckup();

  await answerTest(api, 'testFailed');
  await answerTest(api, 'deviceOffline');

  expect(screen.getByText(/If it fails twice, replace it/)).toBeVisible();
  expect(screen.getByText(/It’s offline. Check its power/)).toBeVisible();
});

it('does not call a device past its date fine because it passed', async () => {
  const oldAlarm = buildDevice('smokeCo', { problems: [{ kind: 'endOfLife' }] });
  const { api } = renderApp({ ...options, devices: [oldAlarm] });
  await pressButton('Start checkup');

  await answerTest(api);

  expect(screen.getByText('1 needs attention')).toBeVisible();
  expect(screen.getByText(/Replace it now/)).toBeVisible();
});

it('records nothing when the server refuses a test', async () => {
  const api = await startCheckup();
  await answerTest(api);

  await answerTest(api, 'away');

  expect(screen.getByText('Checkup stopped')).toBeVisible();
  expect(api.listRequests(RECORD_CHECKUP)).toEqual([]);
});

it('retests only the devices that did not pass', async () => {
  const api = await startCheckup();
  await answerTest(api);
  await answerTest(api, 'notConfirmed');

  await pressButton('Test that one again');

  expect(api.realtime.sentCommands.slice(2)).toMatchObject([
    { payload: { deviceId: leakDetector.id } },
  ]);
});

it.each(['Stop checkup', 'Close'])(
  'sends no further test and records nothing after %s',
  async (name) => {
    const api = await startCheckup();

    await pressButton(name);
    await answerTest(api);

    expect(api.realtime.sentCommands).toHaveLength(1);
    expect(api.listRequests(RECORD_CHECKUP)).toEqual([]);
  },
);

it('stops when an alarm interrupts a test', async () => {
  const api = await startCheckup();

  await answerTest(api, 'testInterrupted');

  expect(screen.getByText('Stopped for an alarm')).toBeVisible();
});

it('sends no further test when another device raises an alarm', async () => {
  const api = await startCheckup();
  act(() => api.emitEvent(buildAlarm(leakDetector, 'leak')));

  await answerTest(api);

  expect(api.realtime.sentCommands).toHaveLength(1);
});

it('records the checkup on Retry after a failure', async () => {
  const api = await startCheckup();
  api.failRoute(RECORD_CHECKUP, 'internal');
  await answerTest(api);
  await answerTest(api);

  await pressButton('Retry');

  expect(api.listRequests(RECORD_CHECKUP)).toHaveLength(2);
});
