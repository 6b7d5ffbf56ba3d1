import { expect, test } from '../fixtures';
import { getButton } from '../support/device-page';
import { LONG_NAMES } from '../support/long-names';

test('stopped, then passed', async ({ page, home, openApp, captureScreen }) => {
  await home.pairDevice('smokeCo');
  await (await home.pairDevice('coIaq')).updateSettings({ commandDelayMs: 25_000 });
  await home.pairDevice('smokeCoIaq');
  await openApp({ account: home.account, route: '/checkup' });
  await expect(getButton(page, 'Start checkup')).toBeEnabled();
  await captureScreen('intro');

  await getButton(page, 'Start checkup').click();
  await expect(page.getByText('Testing 2 of 3')).toBeVisible();
  await captureScreen('running');

  await getButton(page, 'Stop checkup').click();
  await captureScreen('stopped');

  await getButton(page, 'Continue checkup').click();
  await expect(page.getByText('All passed')).toBeVisible();
  await captureScreen('passed');
});

test('away, then failures', async ({ page, home, openApp, setControls, captureScreen }) => {
  await home.pairDevice('smokeCo');
  const names = { name: LONG_NAMES.device, room: LONG_NAMES.room };
  await (await home.pairDevice('coIaq', names)).updateSettings({ commandResponse: 'refuse' });
  await (await home.pairDevice('leakFreeze')).takeOffline();
  await openApp({ account: home.account, route: '/checkup', controls: { location: 'away' } });
  await expect(page.getByText(/You’re away\. Tests/)).toBeVisible();
  await captureScreen('away');

  await setControls({ location: 'home' });
  await getButton(page, 'Start checkup').click();
  await expect(page.getByText('2 need attention')).toBeVisible();
  await captureScreen('failures');
});

test('no alarms', async ({ page, home, openApp, captureScreen }) => {
  await openApp({ account: home.account, route: '/checkup' });
  await expect(page.getByText('Nothing to test yet')).toBeVisible();
  await captureScreen('empty');
});
