import { createUnpairedDevice, expect, test } from './fixtures';
import { getButton, submitSetupForms, WIFI_PASSWORD } from './support/device-page';

test('a scanned device is online after its first heartbeat', async ({
  page,
  home,
  openApp,
  scanQrCode,
}) => {
  const device = await createUnpairedDevice('coIaq');
  await openApp({ account: home.account });
  await getButton(page, 'Add Device').last().click();

  await scanQrCode(device.qrText);
  await submitSetupForms(page);

  await expect(page.getByText('No carbon monoxide detected')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /air monitor, Bedroom, Online/ })).toBeVisible();
});

test('a typed serial pairs when the camera permission is denied', async ({
  page,
  home,
  openApp,
}) => {
  const { serial } = await createUnpairedDevice('leakFreeze');
  await openApp({ account: home.account, controls: { cameraPermission: 'denied' } });
  await getButton(page, 'Add Device').last().click();

  await page
    .getByLabel('Serial number')
    .fill(` ${serial.slice(0, 6)}-${serial.slice(6)}`.toLowerCase());
  await page.getByRole('radio', { name: /Leak and freeze/ }).click();
  await getButton(page, 'Next').click();
  await submitSetupForms(page);

  await expect(page.getByText('No leak or freeze risk')).toBeVisible();
  expect((await home.getDevice('leakFreeze')).serial).toBe(serial);
});

test('the retired camera is refused', async ({ page, home, openApp, scanQrCode }) => {
  const camera = await createUnpairedDevice('camera');
  await openApp({ account: home.account, route: '/add-device' });

  await scanQrCode(camera.qrText);

  await expect(page.getByText(/retired on January 7, 2024/)).toBeVisible();
});

test('a registered serial is refused before the Wi-Fi step', async ({
  page,
  home,
  openApp,
  scanQrCode,
}) => {
  const { serial } = await home.pairDevice('smokeCo');
  await openApp({ account: home.account, route: '/add-device' });

  await scanQrCode(`larum://pair?serial=${serial}&model=smokeCo`);

  await expect(page.getByText('Device already registered')).toBeVisible();
});

test('the Wi-Fi password goes to the device only', async ({ page, home, openApp, scanQrCode }) => {
  const device = await createUnpairedDevice('smokeCo');
  const recipientUrls: string[] = [];
  page.on('request', (request) => {
    const content = decodeURIComponent(request.url()) + request.postData();
    if (content.includes(WIFI_PASSWORD)) recipientUrls.push(request.url());
  });
  await openApp({ account: home.account, route: '/add-device' });

  await scanQrCode(device.qrText);
  await submitSetupForms(page);

  await expect(page.getByText('No smoke or CO')).toBeVisible();
  expect(recipientUrls).toEqual([expect.stringContaining(`${device.serial}/provision`)]);
  expect(JSON.stringify(await page.context().storageState())).not.toContain(WIFI_PASSWORD);
});

test('cancelling removes the unfinished pairing', async ({ page, home, openApp, scanQrCode }) => {
  const device = await createUnpairedDevice('smokeCo');
  await device.updateSettings({ provisioningOutcome: 'noCheckIn' });
  await openApp({ account: home.account, route: '/add-device' });
  await scanQrCode(device.qrText);
  await submitSetupForms(page);
  await expect(page.getByText(/Up to \d+ s more/)).toBeVisible();

  await getButton(page, 'Cancel setup').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('an unfinished pairing is completed from Device Detail', async ({ page, home, openApp }) => {
  const { device } = await home.registerDevice('smokeCo');
  await openApp({ account: home.account, route: `/devices/${device.id}` });

  await getButton(page, 'Finish setup').click();
  await page.getByLabel('Password', { exact: true }).fill(WIFI_PASSWORD);
  await getButton(page, 'Connect').click();

  await expect(page.getByText('No smoke or CO')).toBeVisible();
});

test('Change Wi-Fi keeps the device paired', async ({ page, home, openApp }) => {
  const device = await home.pairDevice('smokeCo');
  await openApp({ account: home.account, route: `/devices/${device.id}` });

  await getButton(page, 'Change Wi-Fi').click();
  await page.getByLabel('Password', { exact: true }).fill(WIFI_PASSWORD);
  await getButton(page, 'Connect').click();

  await expect(page.getByText(/is on the new network/)).toBeVisible();
  expect((await device.getDetails()).state).toBe('online');
});
