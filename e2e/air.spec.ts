import { readFile } from 'node:fs/promises';

import { devServer, expect, test } from './fixtures';

test('mold risk is locked until a sandbox purchase, which also opens weekly reports', async ({
  page,
  home,
  openApp,
}) => {
  const device = await home.pairDevice('coIaq');
  await devServer.replaceReadings(device, { hourCount: 16 * 24 });
  await devServer.runJob('weekly-reports');
  await openApp({ account: home.account, route: '/air' });

  await page.getByRole('button', { name: /^Mold risk.*Locked$/ }).click();
  await page.getByRole('button', { name: 'Buy · $4.99 a month' }).click();
  await expect(page.getByText('Your 10% shop discount')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Mold risk, \d+ of 100/ })).toBeVisible();
  await page.getByRole('button', { name: /^Weekly Reports Latest/ }).click();
  await page
    .getByRole('button', { name: /% comfortable/ })
    .first()
    .click();
  await expect(page.getByRole('group', { name: /^Mold risk: average \d+/ })).toBeVisible();
});

test('72 hours at 75% humidity and 22 °C give a mold risk of 100, high', async ({
  page,
  home,
  openApp,
}) => {
  const fixedMeasurements = { humidityPct: 75, tempC: 22 };
  const device = await home.pairDevice('coIaq');
  await device.updateSettings({ fixedMeasurements });
  await devServer.replaceReadings(device, { hourCount: 72, fixedMeasurements });
  await home.account.startSubscription();

  await openApp({ account: home.account, route: '/air' });

  await expect(page.getByRole('button', { name: /^Mold risk, 100 of 100, High/ })).toBeVisible();
});

test('a free user exports readings as CSV', async ({ page, home, openApp }) => {
  const device = await home.pairDevice('coIaq');
  await devServer.replaceReadings(device, {
    hourCount: 2,
    fixedMeasurements: { tempC: 21.5, humidityPct: 48 },
  });
  await openApp({ account: home.account, route: '/air' });
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: /^Export readings/ }).click();

  const download = await downloadPromise;
  const [header, firstRow] = (await readFile(await download.path(), 'utf8')).split('\n');
  expect(download.suggestedFilename()).toMatch(/^larum-readings-.+\.csv$/);
  expect(header).toBe(
    'Time (UTC),Carbon monoxide (ppm),TVOC (ppb),CO2 estimate (ppm),Temperature (Celsius),Humidity (%)',
  );
  expect(firstRow).toMatch(/^[\d-]+T[\d:.]+Z,0,\d+,\d+,21\.5,48$/);
});

test('a purchase is activated by itself after its receipt failed to reach the server', async ({
  page,
  home,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/ERR_FAILED/);
  await openApp({ account: home.account, route: '/subscription' });
  const buyButton = page.getByRole('button', { name: 'Buy · $4.99 a month' });
  await page.route('**/v1/me/subscription', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await buyButton.click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/air');

  await expect(page.getByText('You have Larum Plus')).toBeVisible();
});
