import { expect, signInSample, test } from '../fixtures';
import { pressButton } from '../support/forms';
import { LONG_NAMES } from '../support/long-names';

test('all clear, then offline', async ({ page, openApp, setControls, captureScreen }) => {
  await openApp({ account: await signInSample('owner') });
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen('all-clear');

  await setControls({ network: 'offline', notificationPermission: 'denied' });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen('offline');
});

test('empty', async ({ page, home, openApp, captureScreen }) => {
  await openApp({ account: home.account });
  await expect(page.getByText('No devices yet')).toBeVisible();
  await captureScreen('empty');
});

test('loading, then failed', async ({ page, home, openApp, captureScreen }) => {
  await page.route('**/v1/homes/*/devices', () => undefined);
  await openApp({ account: home.account, controls: { notificationPermission: 'undetermined' } });
  await expect(page.getByText('Allow notifications')).toBeVisible();
  await captureScreen('loading');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('failed');
});

test('alarm', async ({ page, home, openApp, captureScreen }) => {
  const smokeAlarm = await home.pairDevice('smokeCo');
  await home.pairDevice('coIaq');
  await home.pairDevice('leakFreeze');
  await home.pairDevice('smokeCoIaq');
  await smokeAlarm.raiseHazard('smoke');
  await openApp({ account: home.account });
  await pressButton(page, 'Close');
  await expect(page.getByText('Alarm sounding')).toBeVisible();
  await captureScreen('alarm');

  await smokeAlarm.silenceLocally();
  await expect(page.getByText('Alarm silenced')).toBeVisible();
  await captureScreen('silenced');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('tab', { name: 'Alarm' })).toBeVisible();
  await captureScreen('alarm-tab');
});

test('alarm in another home', async ({ page, home, openApp, captureScreen }) => {
  await home.pairDevice('smokeCo');
  const otherHome = await home.account.createHome({ name: 'Lake House' });
  await (await otherHome.pairDevice('leakFreeze')).raiseHazard('leak');
  await openApp({ account: home.account });
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /Switch home/ }).click();
  await page.getByRole('button', { name: /^Maple Street/ }).click();
  await expect(page.getByText('Water leak at Lake House')).toBeVisible();
  await captureScreen('other-home-alarm');
});

test('warnings with long names', async ({ page, account, openApp, captureScreen }) => {
  const home = await account.createHome({ name: LONG_NAMES.home });
  const names = { name: LONG_NAMES.device, room: LONG_NAMES.room };
  await (await home.pairDevice('coIaq', names)).updateSettings({ onMainsPower: false });
  await (await home.pairDevice('leakFreeze')).updateSettings({ batteryPct: 9 });
  await (await home.pairDevice('smokeCo', names)).takeOffline();
  await openApp({ account });
  await expect(page.getByText('Also needs attention')).toBeVisible();
  await captureScreen('warnings');

  await page.getByRole('button', { name: /Battery 9%/ }).scrollIntoViewIfNeeded();
  await captureScreen('warning-cards');
});

test('no working alarm', async ({ page, home, openApp, captureScreen }) => {
  await home.addRetiredCamera();
  await home.registerDevice('smokeCo');
  await openApp({ account: home.account });
  await expect(page.getByText('No working alarm')).toBeVisible();
  await captureScreen('no-working-alarm');
});
