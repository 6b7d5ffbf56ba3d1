import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import type { PushData } from '@/models';
import { buildAlarm, buildDevice, buildEvent, defaultHome } from '@dev/in-memory-api/builders';
import { buildAlarmPush } from '@dev/testing/build-push';
import { fillForm } from '@dev/testing/fill-form';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const smokeAlarm = buildDevice('smokeCo');
const detector = buildDevice('leakFreeze');
const devices = [smokeAlarm, detector];
const smoke = buildAlarm(smokeAlarm, 'smoke', { notificationSequence: 1 });
const leak = buildAlarm(detector, 'leak', { notificationSequence: 1 });
const cabin = { ...defaultHome, id: 'home-cabin', name: 'Cabin' };

type App = ReturnType<typeof renderApp>;

const waitForPath = (app: App, path: string) => waitFor(() => expect(app.getPathname()).toBe(path));
const closeAlarmScreen = () => pressButton('Close');

async function openDashboard() {
  const app = renderApp({ devices, homes: [defaultHome, cabin] });
  await screen.findByText('All clear');
  return app;
}

async function startDuringAlarm(event = smoke) {
  const app = renderApp({ devices, events: [event] });
  await waitForPath(app, `/alarm/${event.id}`);
  return app;
}

async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
  act(() => subscriptions.forEach(([, listener]) => listener(state)));
  await advanceTime(100);
}

describe('opening by itself', () => {
  it('shows the most urgent alarm at a start', async () => {
    const app = renderApp({ devices, events: [leak, smoke] });

    await waitForPath(app, `/alarm/${smoke.id}`);
  });

  it('follows a socket alarm', async () => {
    const app = await openDashboard();

    act(() => app.api.emitEvent(smoke));

    await waitForPath(app, `/alarm/${smoke.id}`);
  });

  it('follows a foreground push', async () => {
    const app = await openDashboard();
    const warning = buildEvent(smokeAlarm, { type: 'coElevated' });

    act(() => app.deliverPush({ data: buildAlarmPush(warning), wasTapped: false }));

    await waitForPath(app, `/alarm/${warning.id}`);
  });

  it('names the home of an alarm outside the selected home', async () => {
    const { api } = await openDashboard();

    act(() => api.emitEvent({ ...smoke, homeId: cabin.id }));

    expect(await screen.findByText('This is at Cabin, another of your homes.')).toBeVisible();
  });

  it('does not reopen for the push of an alarm that was closed', async () => {
    const app = await startDuringAlarm();
    await closeAlarmScreen();

    act(() => app.deliverPush({ data: buildAlarmPush(smoke), wasTapped: false }));
    await advanceTime(30_000);

    expect(app.getPathname()).toBe('/');
  });

  it('reopens for a re-alarm', async () => {
    const app = await startDuringAlarm();
    await closeAlarmScreen();

    act(() => app.api.emitEvent({ ...smoke, notificationSequence: 2 }));

    await waitForPath(app, `/alarm/${smoke.id}`);
  });

  it('reopens after "Sign in for updates"', async () => {
    const app = renderApp({ isSignedIn: false, devices, events: [smoke] });
    app.deliverPush({ data: buildAlarmPush(smoke), wasTapped: true });
    await pressButton('Sign in for updates');

    await fillForm({ 'E-mail': 'alex@example.com', Password: 'a long password' });
    await pressButton('Sign in');

    await waitForPath(app, `/alarm/${smoke.id}`);
  });

  it('reopens on a return to the app', async () => {
    const app = await startDuringAlarm();
    await closeAlarmScreen();

    await changeAppState('background');
    await changeAppState('active');

    await waitForPath(app, `/alarm/${smoke.id}`);
  });
});

it('points to a closed alarm from the other tabs', async () => {
  await startDuringAlarm();
  await closeAlarmScreen();

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('tab', { name: 'Alarm' })).toBeVisible();
});

it('is all clear after a tap on the old push of an ended alarm', async () => {
  const { deliverPush } = await openDashboard();
  await advanceTime(100);
  act(() => deliverPush({ data: buildAlarmPush(smoke), wasTapped: true }));

  await closeAlarmScreen();

  expect(await screen.findByText('All clear')).toBeVisible();
});

describe('a tap on the alarm push of another home', () => {
  async function openAndCloseCabinAlarm(app: App) {
    const data = buildAlarmPush({ ...smoke, homeId: cabin.id });
    act(() => app.deliverPush({ data, wasTapped: true }));
    await waitForPath(app, `/alarm/${smoke.id}`);
    await closeAlarmScreen();
  }

  it('selects that home', async () => {
    await openAndCloseCabinAlarm(await openDashboard());

    expect(await screen.findByRole('button', { name: 'Cabin. Switch home' })).toBeVisible();
  });

  it('keeps what was typed in a form of the selected home', async () => {
    const app = renderApp({ route: '/contacts/new', homes: [defaultHome, cabin] });
    await fillForm({ Name: 'Rosa' });

    await openAndCloseCabinAlarm(app);

    expect(screen.getByDisplayValue('Rosa')).toBeVisible();
  });
});

describe('several alarms', () => {
  it('lets a more urgent alarm take over the one screen', async () => {
    const app = await startDuringAlarm(leak);
    act(() => app.api.emitEvent(smoke));
    await waitForPath(app, `/alarm/${smoke.id}`);

    await closeAlarmScreen();

    expect(app.getPathname()).toBe('/');
  });

  it('lets any alarm take over from one in a home that the user was removed from', async () => {
    const app = renderApp({
      homes: [defaultHome, cabin],
      events: [{ ...smoke, homeId: cabin.id }],
    });
    await waitForPath(app, `/alarm/${smoke.id}`);
    act(() => app.api.emitHomeRemoval(cabin.id));
    await screen.findByText(/You no longer belong to this home/);

    act(() => app.api.emitEvent(leak));

    await waitForPath(app, `/alarm/${leak.id}`);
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

    await waitForPath(app, `/alarm/${leak.id}`);
  });
});

describe('other pushes', () => {
  it.each<[PushData, string]>([
    [{ kind: 'event', eventId: smoke.id }, `/alerts/${smoke.id}`],
    [{ kind: 'device', deviceId: detector.id }, `/devices/${detector.id}`],
    [{ kind: 'report', weekStart: '2027-01-04' }, '/reports/2027-01-04'],
    [{ kind: 'testAlert' }, '/readiness'],
  ])('opens the screen of a tap on %j at a cold start', async (data, expectedPath) => {
    const app = renderApp({ devices });

    app.deliverPush({ data, wasTapped: true });

    await screen.findByRole('button', { name: 'Back' });
    expect(app.getPathname()).toBe(expectedPath);
  });

  it('selects the home of a tapped push', async () => {
    const { deliverPush } = await openDashboard();

    act(() => deliverPush({ data: { kind: 'home', homeId: cabin.id }, wasTapped: true }));

    expect(await screen.findByText(cabin.name)).toBeVisible();
  });

  it('closes the open screens for a tapped home push', async () => {
    const app = await openDashboard();
    act(() =>
      app.deliverPush({ data: { kind: 'device', deviceId: detector.id }, wasTapped: true }),
    );
    await screen.findByRole('button', { name: 'Back' });

    act(() => app.deliverPush({ data: { kind: 'home' }, wasTapped: true }));

    await waitForPath(app, '/');
    expect(router.canGoBack()).toBe(false);
  });

  it('does not navigate without a tap', async () => {
    const app = await openDashboard();

    act(() => app.deliverPush({ data: { kind: 'event', eventId: smoke.id }, wasTapped: false }));
    await advanceTime(100);

    expect(app.getPathname()).toBe('/');
  });
});
