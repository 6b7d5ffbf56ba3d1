import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildContact, buildDevice, defaultHome } from '@dev/in-memory-api/builders';
import { setControls } from '@dev/stand-ins/controls';
import { renderApp } from '@dev/testing/render-app';

function renderReadiness(options?: Parameters<typeof renderApp>[0]) {
  return renderApp({
    route: '/readiness',
    devices: [buildDevice('smokeCo')],
    contacts: [buildContact()],
    ...options,
  });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('is all set when every check passes', async () => {
  renderReadiness();

  expect(await screen.findByText('All set')).toBeVisible();
});

it('is not all set once the server is unreachable', async () => {
  renderReadiness();
  await screen.findByText('All set');

  act(() => setControls({ network: 'offline' }));

  expect(await screen.findByRole('heading', { name: 'Can’t check' })).toBeVisible();
});

it('offers one fix at a time until none is left', async () => {
  renderReadiness({
    controls: {
      notificationPermission: 'undetermined',
      locationPermission: 'undetermined',
      backgroundLocationPermission: 'undetermined',
    },
  });

  await pressButton('Allow notifications');
  await pressButton('Allow location');
  await pressButton('Always allow location');

  expect(await screen.findByText('All set')).toBeVisible();
});

it('opens the phone settings for a denied permission', async () => {
  const { services } = renderReadiness({ controls: { locationPermission: 'denied' } });

  await pressButton('Open phone settings');

  await waitFor(() => expect(services.phone.openSettings).toHaveBeenCalled());
});

it('checks again on a return from the phone settings', async () => {
  renderReadiness({ controls: { bypassesDoNotDisturb: false } });
  await screen.findByText('An alarm may not wake you');

  act(() => {
    setControls({ bypassesDoNotDisturb: true });
    focusManager.onFocus();
  });

  expect(await screen.findByText('All set')).toBeVisible();
});

it('offers a member no fix that only the owner can make', async () => {
  renderReadiness({ contacts: [], homes: [{ ...defaultHome, role: 'member' }] });

  await screen.findByText('Ask the home’s owner to fix this.');

  expect(screen.queryByRole('button', { name: 'Open Emergency Contacts' })).toBeNull();
});

describe('the test alert', () => {
  it.each([
    ['push', 'sent', 'Test alert sent'],
    ['email', 'sent', 'Test alert sent by e-mail'],
    ['email', 'failed', 'The test alert didn’t go out'],
  ] as const)('reports the %s delivery status %s', async (channel, status, expected) => {
    renderReadiness({ testAlert: { id: 'test-alert', channel, status } });

    await pressButton('Send me a test alert');

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('has arrived when this phone receives its push', async () => {
    const { deliverPush } = renderReadiness();
    await pressButton('Send me a test alert');
    await screen.findByText('Test alert sent');

    act(() => deliverPush({ data: { kind: 'testAlert' }, wasTapped: false }));

    expect(await screen.findByText('The test alert arrived')).toBeVisible();
  });
});
