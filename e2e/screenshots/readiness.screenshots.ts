import { expect, test } from '../fixtures';
import { LONG_NAMES } from '../support/long-names';

test('one fix and a test alert', async ({
  page,
  account,
  home,
  openApp,
  setControls,
  captureScreen,
}) => {
  await home.pairDevice('smokeCo');
  await home.pairDevice('coIaq');
  await home.addContact({ name: 'Rosa' });
  await home.addContact({ name: 'Dev' });
  await openApp({ account, route: '/readiness', controls: { bypassesDoNotDisturb: false } });
  await expect(page.getByText('4 of 5 ready')).toBeVisible();
  await captureScreen('one-to-fix');

  await page.getByRole('button', { name: 'Open phone settings' }).click();
  await page.getByRole('button', { name: 'Send me a test alert' }).click();
  await expect(page.getByText('The test alert arrived')).toBeVisible();
  await captureScreen('all-set');

  await setControls({ backgroundLocationPermission: 'undetermined' });
  await expect(page.getByText('Always allow location')).toBeVisible();
  await captureScreen('background-location');

  await setControls({ backgroundLocationPermission: 'granted', network: 'offline' });
  await page.reload();
  await expect(page.getByText('Needs a connection', { exact: true })).toBeVisible();
  await captureScreen('offline');
});

test('everything to fix', async ({ page, account, home, openApp, captureScreen }) => {
  await (await home.pairDevice('smokeCo', { room: LONG_NAMES.room })).takeOffline();
  await openApp({
    account,
    route: '/readiness',
    controls: { notificationPermission: 'denied', locationPermission: 'denied' },
  });
  await expect(page.getByText('Five to fix')).toBeVisible();
  await captureScreen('five-to-fix');

  await page.getByRole('button', { name: 'Send me a test alert' }).click();
  await expect(page.getByText('Test alert sent by e-mail')).toBeVisible();
  await captureScreen('test-by-email');
});
