import { expect, signInSample, test } from '../fixtures';
import { LONG_NAMES } from '../support/long-names';

const route = '/history';

test('list and filters', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: await signInSample('owner'), route });
  await expect(page.getByText('Water leak').first()).toBeVisible();
  await captureScreen('list');

  await page.getByRole('button', { name: 'Device: All devices' }).click();
  await captureScreen('device-filter');
  await page.getByRole('radio', { name: /Kitchen/ }).click();
  await page.getByRole('button', { name: 'Type: All types' }).click();
  await captureScreen('type-filter');

  await page.getByRole('radio', { name: 'Freeze risk' }).click();
  await expect(page.getByText('Nothing matches these filters.')).toBeVisible();
  await captureScreen('no-matches');
});

test('empty', async ({ page, home, openApp, captureScreen }) => {
  await openApp({ account: home.account, route });
  await expect(page.getByText('No alerts recorded')).toBeVisible();
  await captureScreen('empty');
});

test('ended alert', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: await signInSample('owner'), route: `${route}?type=smoke` });
  await page
    .getByText(/silenced by/)
    .first()
    .click();
  await expect(page.getByText('Smoke cleared')).toBeVisible();
  await captureScreen('alert-ended');
});

test('ongoing alert with long names', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('coIaq', { name: LONG_NAMES.device, room: LONG_NAMES.room });
  const warning = await device.sendEpisode('poorAir');
  await openApp({ account: home.account, route: `/alerts/${warning.id}` });
  await expect(page.getByText(`${device.name}, ${device.room}`)).toBeVisible();
  await captureScreen('alert-ongoing');
});
