import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { DeviceEvent } from '@/models';
import { buildAlarm, buildDevice } from '@dev/in-memory-api/builders';
import { setControls, type StandInControls } from '@dev/stand-ins/controls';
import { advanceTime, renderApp } from '@dev/testing/render-app';

import { HOLD_DURATION_MS } from './hold-button';

const device = buildDevice('smokeCo');
const smoke = buildAlarm(device, 'smoke');
const expectedCommands = [{ name: 'silence', payload: { eventId: smoke.id } }];

const getSilenceButton = () => screen.getByRole('button', { name: 'Silence' });

async function renderControl(event: DeviceEvent = smoke, controls?: Partial<StandInControls>) {
  const { api } = renderApp({ route: `/alarm/${event.id}`, events: [event], controls });
  await screen.findByRole('button', { name: 'Silence' });
  await advanceTime(100);
  return api;
}

async function holdButton(durationMs = HOLD_DURATION_MS) {
  fireEvent(getSilenceButton(), 'pressIn');
  await advanceTime(durationMs);
}

async function sendSilence() {
  const api = await renderControl();
  await screen.findByText('Get everyone outside now');
  await holdButton();
  return api;
}

it('sends a command that names the Event after a full hold', async () => {
  const api = await sendSilence();

  expect(api.realtime.sentCommands).toEqual(expectedCommands);
});

it('sends nothing if the hold ends early', async () => {
  const api = await renderControl();
  await holdButton(HOLD_DURATION_MS - 100);

  fireEvent(getSilenceButton(), 'pressOut');
  await advanceTime(HOLD_DURATION_MS);

  expect(api.realtime.sentCommands).toEqual([]);
});

it('sends the command after a plain activation and a confirmation', async () => {
  const api = await renderControl();

  await userEvent.press(getSilenceButton());
  await userEvent.press(await screen.findByRole('button', { name: 'Silence alarm' }));

  await screen.findByRole('button', { name: 'Silencing…' });
  expect(api.realtime.sentCommands).toEqual(expectedCommands);
});

it.each([
  ['away', 'You’re not at home'],
  ['unavailable', 'We can’t tell if you’re home'],
] as const)('warns before sending when the location is %s', async (location, expectedTitle) => {
  const api = await renderControl(smoke, { location });

  await holdButton();

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(api.realtime.sentCommands).toEqual([]);
});

it('does not show the alarm as silenced before the device confirms', async () => {
  await sendSilence();

  expect(await screen.findByRole('button', { name: 'Silencing…' })).toBeBusy();
  expect(screen.getByRole('heading', { name: 'Smoke' })).toBeVisible();
});

it('shows a refusal with the next step', async () => {
  const api = await sendSilence();

  api.realtime.answerCommand({ ok: false, reason: 'deviceRefused' });

  expect(await screen.findByText(/too thick.*Get everyone out/)).toBeVisible();
});

it('shows the next step after 30 s without an answer', async () => {
  await sendSilence();

  await advanceTime(30_000);

  expect(await screen.findByText(/didn’t answer.*Try again/)).toBeVisible();
});

it.each([
  ['coTooHigh', /At 400 ppm or more/],
  ['coLevelUnknown', /level is unknown/],
] as const)('is disabled with the reason for %s', async (silenceRefusal, expectedReason) => {
  await renderControl(buildAlarm(device, 'co', { canSilence: false, silenceRefusal }));

  expect(getSilenceButton()).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeVisible();
});

it('is disabled with the reason while offline', async () => {
  await renderControl();

  act(() => setControls({ network: 'offline' }));

  expect(await screen.findByText(/Silence needs a connection/)).toBeVisible();
  expect(getSilenceButton()).toBeDisabled();
});

it('drops a refusal for the CO level once the level allows silence again', async () => {
  const co = buildAlarm(device, 'co');
  const api = await renderControl(co);
  await holdButton();
  api.realtime.answerCommand({ ok: false, reason: 'coTooHigh' });

  act(() => api.emitEvent({ ...co, canSilence: false, silenceRefusal: 'coTooHigh' }));
  await advanceTime(100);
  act(() => api.emitEvent(co));
  await advanceTime(100);

  expect(screen.queryByText(/At 400 ppm or more/)).toBeNull();
});
