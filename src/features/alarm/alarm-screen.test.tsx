import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Services } from '@/application/services';
import type { DeviceEvent } from '@/models';
import { buildAlarm, buildDevice, buildEvent } from '@dev/in-memory-api/builders';
import { buildAlarmPush } from '@dev/testing/build-push';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const device = buildDevice('smokeCo');
const smoke = buildAlarm(device, 'smoke', { notificationSequence: 1 });
const realarm = { ...smoke, notificationSequence: 2, revision: 2 };
const ACKNOWLEDGEMENT_ROUTE = 'POST /v1/events/{eventId}/acknowledgement';

async function openAlarmScreen(event: DeviceEvent = smoke) {
  const app = renderApp({ route: `/alarm/${event.id}`, devices: [device], events: [event] });
  await screen.findByText(/^Kitchen/);
  await advanceTime(100);
  return app;
}

/** Whether `start` has been called more often than the stop functions that it returned. */
function isRunning(start: Services['alarmSignal'][keyof Services['alarmSignal']]): boolean {
  return jest.mocked(start).mock.results.some(({ value }) => value.mock.calls.length === 0);
}

async function touchScreen() {
  fireEvent(screen.getByTestId('alarm-screen'), 'startShouldSetResponderCapture');
  await advanceTime(100);
}

describe('without the server', () => {
  it('draws the alarm from a push without a session', async () => {
    const { deliverPush } = renderApp({ isSignedIn: false, controls: { network: 'offline' } });

    deliverPush({
      data: buildAlarmPush(buildAlarm(device, 'co', { coPpm: 450 })),
      wasTapped: true,
    });

    expect(await screen.findByText('Kitchen · 450 ppm')).toBeVisible();
    expect(screen.getByText('Send help to 14 Maple Street')).toBeVisible();
  });

  it('keeps the alarm after a 401', async () => {
    const { api } = await openAlarmScreen();

    api.failAllRoutes('unauthenticated');
    await advanceTime(5_000);

    expect(screen.getByText(/You’re signed out/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Smoke' })).toBeVisible();
  });

  it('offers Call emergency when nothing is known about the alarm', async () => {
    renderApp({ route: '/alarm/unknown', controls: { network: 'offline' } });

    await screen.findByText('We can’t get the details right now');

    expect(screen.getByRole('button', { name: 'Call emergency · 911' })).toBeEnabled();
  });
});

describe('after the user is removed from the home', () => {
  async function removeMember() {
    const app = await openAlarmScreen();
    act(() => app.api.emitHomeRemoval(smoke.homeId));
    await screen.findByText(/You no longer belong to this home/);
    return app;
  }

  it('offers Call emergency and no command', async () => {
    await removeMember();

    expect(screen.getByRole('button', { name: /Call emergency/ })).toBeEnabled();
    expect(screen.queryByRole('button', { name: /Silence|Mark resolved/ })).toBeNull();
  });

  it('stops the phone signal', async () => {
    const { services } = await removeMember();

    expect(isRunning(services.alarmSignal.startSignal)).toBe(false);
  });
});

it('announces the hazard, the room and the home', async () => {
  await openAlarmScreen();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Smoke. Kitchen. Maple Street',
  );
});

describe('the phone signal', () => {
  it('sounds and keeps the screen awake', async () => {
    const { alarmSignal } = (await openAlarmScreen()).services;

    expect(alarmSignal.startSignal).toHaveBeenCalledWith('smoke');
    expect(isRunning(alarmSignal.keepScreenAwake)).toBe(true);
  });

  it('stays off for a warning', async () => {
    const { services } = await openAlarmScreen(buildEvent(device, { type: 'coElevated' }));

    expect(services.alarmSignal.startSignal).not.toHaveBeenCalled();
  });

  it.each(['Mute this phone', 'Call emergency · 911', 'Close'])('stops on %s', async (name) => {
    const { services } = await openAlarmScreen();

    await pressButton(name);

    expect(isRunning(services.alarmSignal.startSignal)).toBe(false);
  });

  it('sounds again after a mute when the alarm is notified again', async () => {
    const { api, services } = await openAlarmScreen();
    await pressButton('Mute this phone');

    act(() => api.emitEvent(realarm));

    await waitFor(() => expect(isRunning(services.alarmSignal.startSignal)).toBe(true));
  });

  it('stays off during a call when another alarm takes over', async () => {
    const { api, services } = await openAlarmScreen(buildAlarm(device, 'co'));
    await pressButton(/Call emergency/);

    act(() => api.emitEvent(smoke));
    await screen.findByRole('heading', { name: 'Smoke' });

    expect(isRunning(services.alarmSignal.startSignal)).toBe(false);
  });
});

describe('Call emergency', () => {
  it('dials the number of the region', async () => {
    const { services } = await openAlarmScreen();

    await pressButton(/Call emergency/);

    await waitFor(() => expect(services.phone.openUrl).toHaveBeenCalledWith('tel:911'));
  });

  it('gives the number if the phone cannot dial', async () => {
    const { services } = await openAlarmScreen();
    jest.mocked(services.phone.openUrl).mockRejectedValue(new Error('no app handles tel:'));

    await pressButton(/Call emergency/);

    expect(await screen.findByText(/Dial 911 yourself/)).toBeVisible();
  });
});

describe('acknowledgement', () => {
  it('is not sent when the screen opens', async () => {
    const { api } = await openAlarmScreen();

    expect(api.listRequests(ACKNOWLEDGEMENT_ROUTE)).toEqual([]);
  });

  it('is sent once for repeated touches', async () => {
    const { api } = await openAlarmScreen();

    await touchScreen();
    await touchScreen();

    expect(api.listRequests(ACKNOWLEDGEMENT_ROUTE)).toEqual([{ path: { eventId: smoke.id } }]);
  });

  it('is sent again on the first touch after a re-alarm', async () => {
    const { api } = await openAlarmScreen();
    await touchScreen();
    act(() => api.emitEvent(realarm));
    await advanceTime(100);

    await touchScreen();

    expect(api.listRequests(ACKNOWLEDGEMENT_ROUTE)).toHaveLength(2);
  });

  it('is sent again on the next touch after a failure', async () => {
    const { api } = await openAlarmScreen();
    api.failRoute(ACKNOWLEDGEMENT_ROUTE, 'internal');
    await touchScreen();

    await touchScreen();

    expect(api.listRequests(ACKNOWLEDGEMENT_ROUTE)).toHaveLength(2);
  });
});

describe('Mark resolved', () => {
  it('sends nothing before the confirmation', async () => {
    const { api } = await openAlarmScreen();

    await pressButton('Mark resolved');

    expect(api.listRequests('POST /v1/events/{eventId}/resolution')).toEqual([]);
  });

  it('says that the device has not cleared the alarm', async () => {
    await openAlarmScreen();

    await pressButton('Mark resolved');
    await pressButton('Yes, it’s resolved');

    expect(await screen.findByText('The device hasn’t cleared it')).toBeVisible();
  });

  it.each<[string, DeviceEvent]>([
    ['is notified again', realarm],
    ['ends', { ...smoke, phase: 'cleared', endedAt: smoke.startedAt, revision: 2 }],
  ])('closes the confirmation when the alarm %s', async (_, event) => {
    const { api } = await openAlarmScreen();
    await pressButton('Mark resolved');

    act(() => api.emitEvent(event));

    await waitFor(() => expect(screen.queryByText('Mark this alarm resolved?')).toBeNull());
  });

  it('shows a failure in the confirmation', async () => {
    const { api } = await openAlarmScreen();
    api.failRoute('POST /v1/events/{eventId}/resolution', 'internal');

    await pressButton('Mark resolved');
    await pressButton('Yes, it’s resolved');

    expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  });
});
