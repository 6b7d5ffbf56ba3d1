import { createUnpairedDevice, expect, test } from '../fixtures';
import { getButton, submitSetupForms, WIFI_PASSWORD } from '../support/device-page';
import { LONG_NAMES } from '../support/long-names';

test('the four steps', async ({ page, home, openApp, scanQrCode, captureScreen }) => {
  await home.pairDevice('smokeCo', { room: LONG_NAMES.room });
  const device = await createUnpairedDevice('coIaq');
  await device.updateSettings({ provisioningOutcome: 'noCheckIn' });
  await page.clock.install();
  const controls = { wifi: { ssid: 'MapleStreet_5G' } };
  await openApp({ account: home.account, route: '/add-device', controls });
  await expect(getButton(page, 'Turn on the flashlight')).toBeVisible();
  await captureScreen('scan');

  await scanQrCode((await createUnpairedDevice('camera')).qrText);
  await expect(page.getByText('No longer supported')).toBeVisible();
  await captureScreen('scan-refused');

  await scanQrCode(device.qrText);
  await page.getByLabel('Password', { exact: true }).fill(WIFI_PASSWORD);
  await captureScreen('wifi');

  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: 'Nursery' }).click();
  await captureScreen('room');

  await getButton(page, 'Connect').click();
  await expect(page.getByText(/Up to \d+ s more/)).toBeVisible();
  await captureScreen('waiting');

  await page.clock.fastForward('02:00');
  await expect(page.getByText('It didn’t check in')).toBeVisible();
  await captureScreen('failure-timeout');

  await getButton(page, 'Cancel setup').click();
  await captureScreen('cancel');
});

test('manual entry', async ({ page, home, openApp, captureScreen }) => {
  const { serial } = await home.pairDevice('smokeCo');
  const controls = { cameraPermission: 'denied' } as const;
  await openApp({ account: home.account, route: '/add-device', controls });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen('manual');

  await page.getByLabel('Serial number').fill(serial);
  await page.getByRole('radio').first().click();
  await getButton(page, 'Next').click();
  await expect(page.getByText('Device already registered')).toBeVisible();
  await captureScreen('manual-refused');
});

test('provisioning failures', async ({
  page,
  home,
  openApp,
  scanQrCode,
  captureScreen,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/status of 503/);
  const device = await createUnpairedDevice('smokeCo');
  await device.updateSettings({ provisioningOutcome: 'deviceNotFound' });
  await openApp({ account: home.account, route: '/add-device' });
  await scanQrCode(device.qrText);
  await submitSetupForms(page);
  await expect(page.getByText('Can’t find the device')).toBeVisible();
  await captureScreen('failure-device');

  await device.updateSettings({ provisioningOutcome: 'networkNotFound' });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Network not found')).toBeVisible();
  await captureScreen('failure-network');

  await device.updateSettings({ provisioningOutcome: 'wrongPassword' });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Wrong Wi-Fi password')).toBeVisible();
  await captureScreen('failure-password');
});

test('Change Wi-Fi', async ({ page, home, openApp, setControls, captureScreen }) => {
  const device = await home.pairDevice('leakFreeze');
  const controls = { wifi: { ssid: 'MapleStreet', frequencyMhz: 5_180 } };
  await openApp({ account: home.account, route: `/devices/${device.id}/wifi`, controls });
  await expect(page.getByText('Your phone is on 5 GHz')).toBeVisible();
  await captureScreen('change-wifi');

  await setControls({ network: 'offline' });
  await getButton(page, 'Connect').click();
  await expect(page.getByRole('heading', { name: 'Can’t reach Larum' })).toBeVisible();
  await captureScreen('failure-offline');
});
