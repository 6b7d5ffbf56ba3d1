import { devServer, expect, test } from './fixtures';
import { getButton, setRemainingLife, startTest } from './support/device-page';

test('Test is disabled with a reason outside the home radius', async ({ page, home, openApp }) => {
  const device = await home.pairDevice('smokeCo');
  await home.reportPresence(true);

  await openApp({
    account: home.account,
    route: `/devices/${device.id}`,
    controls: { location: 'away' },
  });

  await expect(page.getByText(/You’re away\. Tests are loud/)).toBeVisible();
  await expect(getButton(page, 'Test alarm')).toBeDisabled();
});

test('a test at home passes and is logged as an Event', async ({ page, home, openApp }) => {
  const device = await home.pairDevice('coIaq');
  await openApp({ account: home.account, route: `/devices/${device.id}` });

  await startTest(page);

  await expect(page.getByText('Sensors, siren and battery work')).toBeVisible();
  expect((await device.getLatestEvent('test')).testResult).toBe('passed');
});

test('Checkup tests every alarm and is recorded', async ({ page, home, openApp }) => {
  await home.pairDevice('smokeCo');
  await home.pairDevice('leakFreeze');
  await home.addRetiredCamera();
  await openApp({ account: home.account });
  await getButton(page, 'Run checkup').click();

  await getButton(page, 'Start checkup').click();

  await expect(page.getByText('All passed')).toBeVisible();
  await expect(page.getByText('Passed', { exact: true })).toHaveCount(2);
  await expect
    .poll(() => home.account.sendRequest('GET', `/v1/homes/${home.id}/status`))
    .toHaveProperty('lastCheckupAt');
});

test('the daily job sends a notice 30 days before the replace-by date', async ({
  page,
  account,
  home,
  openApp,
}) => {
  await account.registerPushToken();
  const device = await home.pairDevice('smokeCo');
  await setRemainingLife(device, 30);

  await devServer.runJob('replacement');

  await expect
    .poll(() => devServer.listMessages({ recipient: account.email, channel: 'push' }))
    .toMatchObject([{ title: expect.stringMatching(/replace/i) }]);
  await openApp({ account, route: `/devices/${device.id}` });
  await expect(page.getByText('Replace this device soon')).toBeVisible();
});

test('a reading reaches Device Detail without a refresh', async ({ page, home, openApp }) => {
  const device = await home.pairDevice('coIaq');
  await openApp({ account: home.account, route: `/devices/${device.id}` });
  await expect(page.getByText('No carbon monoxide detected')).toBeVisible();

  await device.updateSettings({ fixedMeasurements: { coPpm: 12 } });

  await expect(page.getByText(/A low level of carbon monoxide/)).toBeVisible();
});

test('removing a device returns to the Dashboard', async ({ page, home, openApp }) => {
  const device = await home.pairDevice('smokeCo');
  await openApp({ account: home.account, route: `/devices/${device.id}` });

  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove device').click();

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a clip of the retired camera plays', async ({ page, home, openApp }) => {
  const camera = await home.addRetiredCamera();
  await openApp({ account: home.account, route: `/devices/${camera.id}` });

  await page
    .getByRole('button', { name: /Motion detected/ })
    .first()
    .click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
