import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { problemKindValues, type Device } from '@/models';
import { isHazard } from '@/models/hazard';
import {
  buildAlarm,
  buildDevice,
  buildEvent,
  buildReading,
  defaultHome,
} from '@dev/in-memory-api/builders';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const smokeAlarm = buildDevice('smokeCo');

function renderDevice(device: Device, options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ route: `/devices/${device.id}`, devices: [device], ...options });
}

it('shows only the measures that the model supports', async () => {
  renderDevice(buildDevice('leakFreeze', { latestReading: buildReading() }));

  expect(await screen.findByText('21.4')).toBeVisible();
  expect(screen.queryByText(/TVOC|carbon monoxide/i)).toBeNull();
});

it.each(problemKindValues.filter((kind) => !isHazard(kind) && kind !== 'noWorkingAlarm'))(
  'lists steps for the problem %s',
  async (kind) => {
    renderDevice({ ...smokeAlarm, level: 'warning', problems: [{ kind }] });

    expect((await screen.findAllByRole('listitem')).length).toBeGreaterThanOrEqual(2);
  },
);

it('shows an alarm that only the device reports so far', async () => {
  const since = new Date().toISOString();
  renderDevice({
    ...smokeAlarm,
    problems: [{ kind: 'smoke', hazard: 'smoke', eventId: 'event-1', since }],
  });

  expect(await screen.findByText('Alarm sounding')).toBeVisible();
  expect(screen.queryByText('No smoke or CO')).toBeNull();
});

it('withholds indoor advice during a smoke alarm', async () => {
  renderDevice({
    ...smokeAlarm,
    problems: [{ kind: 'smoke', hazard: 'smoke' }, { kind: 'iaqPoor' }],
  });
  await screen.findByText('The air is poor');

  await waitFor(() => expect(screen.queryByText(/Open windows/)).toBeNull());
});

it('offers Silence for a sounding alarm', async () => {
  const alarm = buildAlarm(smokeAlarm, 'smoke');
  const { getPathname } = renderDevice(smokeAlarm, { events: [alarm] });
  await waitFor(() => expect(getPathname()).toBe(`/alarm/${alarm.id}`));

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Open alarm' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Silence' })).toBeEnabled();
});

it('shows the alarm of another device in the home', async () => {
  const alarm = buildAlarm(buildDevice('leakFreeze'), 'leak');
  const { getPathname } = renderDevice(smokeAlarm, { events: [alarm] });
  await waitFor(() => expect(getPathname()).toBe(`/alarm/${alarm.id}`));

  act(() => router.back());

  expect(await screen.findByText('Water leak · Basement')).toBeVisible();
});

it('opens the history of the device in its own home', async () => {
  const cabin = { ...defaultHome, id: 'home-cabin' };
  const device = buildDevice('smokeCo', { homeId: cabin.id });
  const events = Array.from({ length: 5 }, () => buildEvent(device, { type: 'lowBattery' }));
  renderDevice(device, { homes: [defaultHome, cabin], events });

  await pressButton('See all');

  await waitFor(() => expect(screen.getAllByText('Battery low')).toHaveLength(5));
});

it('shares the readings as a CSV file', async () => {
  const { services } = renderDevice(smokeAlarm);

  await userEvent.press(await screen.findByText('Export readings'));

  await waitFor(() => expect(services.sharing.shareCsv).toHaveBeenCalled());
});

it('takes the role from the home of the device, not from the selected home', async () => {
  const sharedHome = { ...defaultHome, id: 'home-shared', role: 'member' as const };
  renderDevice({ ...smokeAlarm, homeId: sharedHome.id }, { homes: [defaultHome, sharedHome] });

  await screen.findByRole('button', { name: 'Test alarm', disabled: false });

  expect(screen.queryByRole('button', { name: /Manage|Rename|Wi-Fi|Remove/ })).toBeNull();
});

it('says so when the displayed device was removed elsewhere', async () => {
  const { api } = renderDevice(smokeAlarm);
  await screen.findByText('No smoke or CO');

  api.records.devices = [];
  await advanceTime(31_000);

  expect(screen.getByText('This device is gone')).toBeVisible();
});

describe('Remove', () => {
  it('returns to a Dashboard without the device', async () => {
    renderDevice(smokeAlarm);

    await pressButton('Remove');
    await pressButton('Remove device');

    expect(await screen.findByText('No devices yet')).toBeVisible();
  });

  it('warns that the removal ends an uncleared alarm', async () => {
    renderDevice({ ...smokeAlarm, problems: [{ kind: 'awaitingClear', hazard: 'smoke' }] });

    await pressButton('Remove');

    expect(screen.getByText(/ends the alarm on every phone/)).toBeVisible();
  });

  it('shows a failure in the confirmation', async () => {
    renderDevice(smokeAlarm).api.failRoute('DELETE /v1/devices/{deviceId}', 'unreachable');

    await pressButton('Remove');
    await pressButton('Remove device');

    expect(await screen.findByText(/Can’t reach Larum/)).toBeVisible();
  });
});

describe('Rename', () => {
  async function submitName(name: string) {
    await pressButton('Rename');
    await userEvent.paste(await screen.findByLabelText('Device name'), name);
    await pressButton('Save');
  }

  it('shows the new name on Device Detail', async () => {
    renderDevice(smokeAlarm);

    await submitName(' Over the stove ');

    expect(await screen.findByText('Over the stove')).toBeVisible();
  });

  it('keeps the typed name after a failure', async () => {
    renderDevice(smokeAlarm).api.failRoute('PATCH /v1/devices/{deviceId}', 'unreachable');

    await submitName('Over the stove');

    expect(await screen.findByText(/Can’t reach Larum/)).toBeVisible();
    expect(screen.getByLabelText('Device name')).toHaveDisplayValue('Over the stove');
  });
});
