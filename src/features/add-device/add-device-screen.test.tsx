import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { defaultHome } from '@dev/in-memory-api/builders';
import { scanCode, SERIAL } from '@dev/testing/add-device-steps';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const route = '/add-device';
const SERIAL_CHECK = 'POST /v1/homes/{homeId}/serial-checks';

describe('scanning', () => {
  it('shows the scanned device on the Wi-Fi step', async () => {
    renderApp({ route });

    await scanCode();

    expect(await screen.findByText(`Serial ${SERIAL}`)).toBeVisible();
  });

  it('explains a foreign QR code', async () => {
    renderApp({ route });

    await scanCode('https://example.com');

    expect(screen.getByText('That isn’t a Larum code')).toBeVisible();
  });

  it.each([
    ['deviceAlreadyRegistered', /Device already registered/],
    ['deviceRetired', /retired on January 7, 2024/],
    ['invalidSerial', /serial isn’t valid/],
  ] as const)('explains the refusal %s', async (code, expectedText) => {
    renderApp({ route, prepareApi: (api) => api.failRoute(SERIAL_CHECK, code) });

    await scanCode();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('checks a code that stays in view once', async () => {
    const { api } = renderApp({ route });
    api.failRoute(SERIAL_CHECK, 'deviceRetired');
    await scanCode();
    await screen.findByText('No longer supported');

    await scanCode();

    expect(api.listRequests(SERIAL_CHECK)).toHaveLength(1);
  });

  it('checks the code again on Retry after a temporary failure', async () => {
    const { api } = renderApp({ route });
    api.failRoute(SERIAL_CHECK, 'rateLimited');
    await scanCode();
    await screen.findByText('Couldn’t check this code');
    api.restoreRoutes();

    await pressButton('Retry');

    expect(await screen.findByText('Join your Wi-Fi')).toBeVisible();
  });

  it('turns on the torch', async () => {
    renderApp({ route });

    await pressButton('Turn on the flashlight');

    expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
  });

  it('starts once the user grants the camera permission', async () => {
    renderApp({ route, controls: { cameraPermission: 'undetermined' } });

    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  it.each(['denied', 'undetermined'] as const)(
    'opens when the user refuses a camera permission that was %s',
    async (cameraPermission) => {
      renderApp({ route, controls: { cameraPermission, permissionAnswer: 'denied' } });

      expect(await screen.findByLabelText('Serial number')).toBeVisible();
    },
  );

  it('opens when the camera fails to start', async () => {
    renderApp({ route });

    fireEvent(await screen.findByTestId('qr-scanner'), 'error');

    expect(await screen.findByLabelText('Serial number')).toBeVisible();
  });

  it('is prefilled from a pairing link', async () => {
    renderApp({ route: `/pair?serial=${SERIAL}&model=coIaq` });

    expect(await screen.findByLabelText('Serial number')).toHaveDisplayValue(SERIAL);
    expect(screen.getByRole('radio', { name: /Plug-in CO/ })).toBeChecked();
  });

  it('requires a model', async () => {
    renderApp({ route, controls: { cameraPermission: 'denied' } });
    await userEvent.paste(await screen.findByLabelText('Serial number'), SERIAL);

    await pressButton('Next');

    expect(await screen.findByText('Choose which device it is.')).toBeVisible();
  });

  it('keeps a refused serial and shows the reason', async () => {
    const { api } = renderApp({ route, controls: { cameraPermission: 'denied' } });
    api.failRoute(SERIAL_CHECK, 'invalidSerial', 'serial');
    await userEvent.paste(await screen.findByLabelText('Serial number'), 'cq7k-2m');
    await userEvent.press(screen.getByRole('radio', { name: /Plug-in CO/ }));

    await pressButton('Next');

    expect(await screen.findByText('A serial has 12 letters and numbers.')).toBeVisible();
    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('cq7k-2m');
  });
});

describe('Wi-Fi step', () => {
  it('warns about a 5 GHz network without blocking', async () => {
    renderApp({ route, controls: { wifi: { ssid: 'MapleStreet_5G' } } });
    await scanCode();
    await screen.findByText('This looks like a 5 GHz network');

    await pressButton('Next');

    expect(await screen.findByText('Where is it going?')).toBeVisible();
  });

  it('requires a network name if the phone reveals none', async () => {
    renderApp({ route, controls: { wifi: null } });
    await scanCode();

    await pressButton('Next');

    expect(await screen.findByText('Fill this in to continue.')).toBeVisible();
  });
});

it('tells a member that the owner adds devices', async () => {
  renderApp({ route, homes: [{ ...defaultHome, role: 'member' }] });

  expect(await screen.findByText(/Ask the owner of Maple Street/)).toBeVisible();
});
