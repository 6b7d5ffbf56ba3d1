import { act, screen } from '@testing-library/react-native';

import { buildDevice, defaultHome } from '@dev/in-memory-api/builders';
import { enterWifiPassword, WIFI_PASSWORD } from '@dev/testing/add-device-steps';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const device = buildDevice('smokeCo', { lastSeenAt: '2026-01-01T12:00:00Z' });
const checkedInDevice = { ...device, lastSeenAt: '2026-01-01T12:05:00Z' };
const route = `/devices/${device.id}/wifi`;

async function submitCredentials() {
  await enterWifiPassword();
  await pressButton('Connect');
}

it('sends the credentials without pairing the device again', async () => {
  const { api, services } = renderApp({ route, devices: [device] });

  await submitCredentials();

  await screen.findByText(/Up to \d+ s more/);
  expect(services.deviceProvisioner.provisionDevice).toHaveBeenCalledWith(
    device,
    { ssid: 'MapleStreet', password: WIFI_PASSWORD },
    expect.anything(),
  );
  expect(api.listRequests('POST /v1/homes/{homeId}/devices')).toEqual([]);
});

it('finishes on the next check-in', async () => {
  const { api } = renderApp({ route, devices: [device] });
  await submitCredentials();
  await screen.findByText(/Up to \d+ s more/);

  act(() => api.emitDevice(checkedInDevice));

  expect(await screen.findByText('Smoke alarm is on the new network')).toBeOnTheScreen();
});

it('does not count a check-in after the device refused the network', async () => {
  const deviceProvisioner = { provisionDevice: () => Promise.resolve('wrongPassword' as const) };
  const { api } = renderApp({ route, devices: [device], services: { deviceProvisioner } });
  await submitCredentials();

  act(() => api.emitDevice(checkedInDevice));
  await advanceTime(5_000);

  expect(screen.getByText('Wrong Wi-Fi password')).toBeVisible();
});

it('gets a new pairing token for an unfinished pairing', async () => {
  const { api } = renderApp({ route, devices: [{ ...device, state: 'pairing' }] });

  await submitCredentials();

  await screen.findByText(/Up to \d+ s more/);
  expect(api.listRequests('POST /v1/homes/{homeId}/devices')).toMatchObject([
    { body: { serial: device.serial, name: device.name, room: device.room } },
  ]);
});

it('redirects a member to Device Detail', async () => {
  renderApp({ route, devices: [device], homes: [{ ...defaultHome, role: 'member' }] });

  expect(await screen.findByText('About this device')).toBeVisible();
});
