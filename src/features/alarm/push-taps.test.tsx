import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { PushData } from '@/models';
import { buildAlarm, buildDevice, defaultHome } from '@dev/in-memory-api/builders';
import { buildAlarmPush } from '@dev/testing/build-push';
import { fillForm } from '@dev/testing/fill-form';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const device = buildDevice('smokeCo');
const devices = [device];
const smoke = buildAlarm(device, 'smoke');
const cabin = { ...defaultHome, id: 'home-cabin', name: 'Cabin' };

async function openDashboard() {
  const app = renderApp({ devices, homes: [defaultHome, cabin] });
  await screen.findByText('All clear');
  return app;
}

it('is all clear after a tap on the old push of an ended alarm', async () => {
  const { deliverPush } = await openDashboard();
  await advanceTime(100);
  act(() => deliverPush({ data: buildAlarmPush(smoke), wasTapped: true }));

  await pressButton('Close');

  expect(await screen.findByText('All clear')).toBeVisible();
});

describe('a tap on the alarm push of another home', () => {
  async function openAndCloseCabinAlarm(app: ReturnType<typeof renderApp>) {
    const data = buildAlarmPush({ ...smoke, homeId: cabin.id });
    act(() => app.deliverPush({ data, wasTapped: true }));
    await app.waitForPathname(`/alarm/${smoke.id}`);
    await pressButton('Close');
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

describe('other pushes', () => {
  it.each<[PushData, string]>([
    [{ kind: 'event', eventId: smoke.id }, `/alerts/${smoke.id}`],
    [{ kind: 'device', deviceId: device.id }, `/devices/${device.id}`],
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
    act(() => app.deliverPush({ data: { kind: 'device', deviceId: device.id }, wasTapped: true }));
    await screen.findByRole('button', { name: 'Back' });

    act(() => app.deliverPush({ data: { kind: 'home' }, wasTapped: true }));

    await app.waitForPathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  it('does not navigate without a tap', async () => {
    const app = await openDashboard();

    act(() => app.deliverPush({ data: { kind: 'event', eventId: smoke.id }, wasTapped: false }));
    await advanceTime(100);

    expect(app.getPathname()).toBe('/');
  });
});
