import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAlarm, buildDevice, buildEvent, defaultHome } from '@dev/in-memory-api/builders';
import { buildAlarmPush } from '@dev/testing/build-push';
import { changeAppState } from '@dev/testing/change-app-state';
import { fillForm } from '@dev/testing/fill-form';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const smokeAlarm = buildDevice('smokeCo');
const detector = buildDevice('leakFreeze');
const devices = [smokeAlarm, detector];
const smoke = buildAlarm(smokeAlarm, 'smoke', { notificationSequence: 1 });
const leak = buildAlarm(detector, 'leak', { notificationSequence: 1 });
const cabin = { ...defaultHome, id: 'home-cabin', name: 'Cabin' };

async function openDashboard() {
  const app = renderApp({ devices, homes: [defaultHome, cabin] });
  await screen.findByText('All clear');
  return app;
}

async function startDuringAlarm(event = smoke) {
  const app = renderApp({ devices, events: [event] });
  await app.waitForPathname(`/alarm/${event.id}`);
  return app;
}

describe('opening by itself', () => {
  it('shows the most urgent alarm at a start', async () => {
    const app = renderApp({ devices, events: [leak, smoke] });

    await app.waitForPathname(`/alarm/${smoke.id}`);
  });

  it('follows a socket alarm', async () => {
    const app = await openDashboard();

    act(() => app.api.emitEvent(smoke));

    await app.waitForPathname(`/alarm/${smoke.id}`);
  });

  it('follows a foreground push', async () => {
    const app = await openDashboard();
    const warning = buildEvent(smokeAlarm, { type: 'coElevated' });

    act(() => app.deliverPush({ data: buildAlarmPush(warning), wasTapped: false }));

    await app.waitForPathname(`/alarm/${warning.id}`);
  });

  it('names the home of an alarm outside the selected home', async () => {
    const { api } = await openDashboard();

    act(() => api.emitEvent({ ...smoke, homeId: cabin.id }));

    expect(await screen.findByText('This is at Cabin, another of your homes.')).toBeVisible();
  });

  it('does not reopen for the push of an alarm that was closed', async () => {
    const app = await startDuringAlarm();
    await pressButton('Close');

    act(() => app.deliverPush({ data: buildAlarmPush(smoke), wasTapped: false }));
    await advanceTime(30_000);

    expect(app.getPathname()).toBe('/');
  });

  it('reopens for a re-alarm', async () => {
    const app = await startDuringAlarm();
    await pressButton('Close');

    act(() => app.api.emitEvent({ ...smoke, notificationSequence: 2 }));

    await app.waitForPathname(`/alarm/${smoke.id}`);
  });

  it('reopens after "Sign in for updates"', async () => {
    const app = renderApp({ isSignedIn: false, devices, events: [smoke] });
    app.deliverPush({ data: buildAlarmPush(smoke), wasTapped: true });
    await pressButton('Sign in for updates');

    await fillForm({ 'E-mail': 'alex@example.com', Password: 'a long password' });
    await pressButton('Sign in');

    await app.waitForPathname(`/alarm/${smoke.id}`);
  });

  it('reopens on a return to the app', async () => {
    const app = await startDuringAlarm();
    await pressButton('Close');

    await changeAppState('background');
    await changeAppState('active');

    await app.waitForPathname(`/alarm/${smoke.id}`);
  });
});

it('points to a closed alarm from the other tabs', async () => {
  await startDuringAlarm();
  await pressButton('Close');

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('tab', { name: 'Alarm' })).toBeVisible();
});

describe('several alarms', () => {
  it('lets a more urgent alarm take over the one screen', async () => {
    const app = await startDuringAlarm(leak);
    act(() => app.api.emitEvent(smoke));
    await app.waitForPathname(`/alarm/${smoke.id}`);

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  it('lets any alarm take over from one in a home that the user was removed from', async () => {
    const app = renderApp({
      homes: [defaultHome, cabin],
      events: [{ ...smoke, homeId: cabin.id }],
    });
    await app.waitForPathname(`/alarm/${smoke.id}`);
    act(() => app.api.emitHomeRemoval(cabin.id));
    await screen.findByText(/You no longer belong to this home/);

    act(() => app.api.emitEvent(leak));

    await app.waitForPathname(`/alarm/${leak.id}`);
  });

  it('only lists a less urgent alarm', async () => {
    const app = await startDuringAlarm();

    act(() => app.api.emitEvent(leak));

    expect(await screen.findByText('Also: Water leak')).toBeVisible();
    expect(app.getPathname()).toBe(`/alarm/${smoke.id}`);
  });

  it('stays on the listed alarm that the user chose', async () => {
    const app = renderApp({ devices, events: [smoke, leak] });

    await userEvent.press(await screen.findByText('Also: Water leak'));
    await advanceTime(30_000);

    expect(app.getPathname()).toBe(`/alarm/${leak.id}`);
  });

  it('moves to the waiting alarm when the displayed one ends', async () => {
    const app = renderApp({ devices, events: [smoke, leak] });
    await screen.findByText('Also: Water leak');

    act(() => app.api.emitEvent({ ...smoke, phase: 'cleared', endedAt: smoke.startedAt }));

    await app.waitForPathname(`/alarm/${leak.id}`);
  });
});
