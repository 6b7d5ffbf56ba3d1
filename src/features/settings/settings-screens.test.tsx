import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { buildContact, buildDevice, defaultHome } from '@dev/in-memory-api/builders';
import { setControls } from '@dev/stand-ins/controls';
import { exampleUrls } from '@dev/stand-ins/example-urls';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

// Testing Library's role queries and `toBeChecked` recognize only the iOS switch.
const findSwitch = (label: string) => screen.findByLabelText(label);
const listSwitchProps = () => screen.UNSAFE_getAllByType(Switch).map(({ props }) => props);

async function turnOffSwitch(name: string) {
  fireEvent(await findSwitch(name), 'valueChange', false);
  await advanceTime(100);
}

it('shows the number of readiness issues', async () => {
  renderApp({
    route: '/settings',
    devices: [buildDevice('smokeCo')],
    contacts: [buildContact()],
    controls: { bypassesDoNotDisturb: false },
  });

  expect(await screen.findByText('1 to fix')).toBeVisible();
});

it('overrides the phone’s temperature unit with the user’s choice', async () => {
  renderApp({ route: '/settings' });
  await pressButton(/Units/);

  await userEvent.press(await screen.findByRole('radio', { name: /Fahrenheit/ }));
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Units/ })).toHaveTextContent(/Fahrenheit/);
});

it('shows the license of the font from About', async () => {
  renderApp({ route: '/about' });
  await pressButton('Open-source licenses');

  await pressButton(/Wanted Sans/);

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});

describe('Notifications', () => {
  const route = '/notifications';

  it('has no switch for alarms or the early carbon monoxide warning', async () => {
    renderApp({ route });
    await findSwitch('Air quality');

    expect(screen.queryByLabelText(/^Alarms|carbon monoxide/)).toBeNull();
  });

  it('keeps both of two quick changes on a slow connection', async () => {
    const { api } = renderApp({ route });
    const delaysMs = [2_000, 100];
    api.setHandler('PUT /v1/me/notification-preferences', async ({ body }, records) => {
      await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
      return Object.assign(records.notificationPreferences, body);
    });

    await turnOffSwitch('Air quality');
    await turnOffSwitch('Weekly reports');
    await advanceTime(3_000);

    expect(api.records.notificationPreferences).toEqual({
      airQuality: false,
      deviceHealth: true,
      reports: false,
    });
  });

  it('restores a switch whose change failed', async () => {
    const { api } = renderApp({ route });
    api.failRoute('PUT /v1/me/notification-preferences', 'internal');

    await turnOffSwitch('Device health');

    await screen.findByText('Something went wrong. Please try again.');
    expect(listSwitchProps()).toContainEqual(
      expect.objectContaining({ accessibilityLabel: 'Device health', value: true }),
    );
  });

  it('says why the switches are disabled offline', async () => {
    renderApp({ route });
    await findSwitch('Air quality');

    act(() => setControls({ network: 'offline' }));

    expect(await screen.findByText(/once you’re back online/)).toBeVisible();
  });

  it('lets the owner turn escalation off', async () => {
    const { api } = renderApp({ route });

    await turnOffSwitch('Escalate unanswered alarms');

    expect(api.records.homes).toMatchObject([{ escalationEnabled: false }]);
  });

  it('shows a member the escalation setting without a switch', async () => {
    renderApp({ route, homes: [{ ...defaultHome, role: 'member' }] });

    await screen.findByText('Set by the home’s owner');

    expect(screen.queryByLabelText(/Escalate/)).toBeNull();
  });
});

it.each([
  ['Privacy policy', exampleUrls.privacyUrl],
  ['Terms of use', exampleUrls.termsUrl],
])('opens "%s" from About', async (name, expectedUrl) => {
  const { services } = renderApp({ route: '/about' });

  await pressButton(name);

  expect(services.phone.openUrl).toHaveBeenCalledWith(expectedUrl);
});
