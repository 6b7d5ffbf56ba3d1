import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { getAlarmScreen } from './support/alarm-screen';

async function waitUntilCached(page: Page, text: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('larum-query-cache')))
    .toContain(text);
}

const getOfflineBar = (page: Page) =>
  page.getByText('Offline — data may be old').filter({ visible: true });

test('a start in airplane mode shows cached devices with Test disabled', async ({
  page,
  account,
  home,
  openApp,
  setControls,
}) => {
  const device = await home.pairDevice('smokeCo');
  await openApp({ account });
  await waitUntilCached(page, device.serial);
  await setControls({ network: 'offline' });

  await page.reload();

  await expect(getOfflineBar(page)).toBeVisible();
  await page.getByRole('button', { name: /^Smoke alarm, Kitchen/ }).click();
  await expect(page.getByRole('button', { name: 'Test alarm' })).toBeDisabled();
});

test('a start in airplane mode keeps a cached alarm with Silence disabled', async ({
  page,
  account,
  home,
  openApp,
  setControls,
}) => {
  const device = await home.pairDevice('smokeCo');
  await device.raiseHazard('smoke');
  await openApp({ account });
  await waitUntilCached(page, device.serial);
  await waitUntilCached(page, '"phase":"sounding"');
  await setControls({ network: 'offline' });

  await page.goto('/');
  await page.getByRole('button', { name: 'Open alarm' }).click();

  await expect(getOfflineBar(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Silence' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Mark resolved' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Call emergency' })).toBeEnabled();
});

test('an alarm raised while the phone was offline opens on reconnection', async ({
  page,
  account,
  home,
  openApp,
  setControls,
}) => {
  const device = await home.pairDevice('leakFreeze');
  await openApp({ account, controls: { notificationPermission: 'denied' } });
  await expect(page.getByText('All clear')).toBeVisible();
  await setControls({ network: 'offline' });
  await expect(getOfflineBar(page)).toBeVisible();
  await device.raiseHazard('leak');

  await setControls({ network: 'online' });

  await expect(getAlarmScreen(page).getByRole('heading', { name: 'Water leak' })).toBeVisible();
});
