import type { Page } from '@playwright/test';

import { expect, signInSample, test } from '../fixtures';
import { getButton, setRemainingLife, startTest } from '../support/device-page';
import { LONG_NAMES } from '../support/long-names';
import { scrollToTop } from '../support/scroll';

function scrollToText(page: Page, text: string) {
  return scrollToTop(page.getByText(text, { exact: true }).last());
}

for (const model of ['coIaq', 'smokeCo', 'smokeCoIaq', 'leakFreeze'] as const) {
  test(`online ${model}`, async ({ page, openApp, captureScreen }) => {
    const account = await signInSample('owner');
    const device = await (await account.getFirstHome()).getDevice(model);
    await openApp({ account, route: `/devices/${device.id}` });
    await expect(getButton(page, 'Test alarm')).toBeEnabled();
    await captureScreen(`online-${model}`);

    await scrollToText(page, model === 'smokeCo' ? 'Recent alerts' : 'Signal');
    await captureScreen(`online-${model}-scrolled`);
  });
}

test('disabled Test', async ({ page, home, openApp, setControls, captureScreen }) => {
  const device = await home.pairDevice('smokeCo');
  const route = `/devices/${device.id}`;
  await openApp({ account: home.account, route, controls: { location: 'away' } });
  await expect(page.getByText(/You’re away\. Tests/)).toBeVisible();
  await captureScreen('blocked-away');

  await setControls({ locationPermission: 'denied' });
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await captureScreen('blocked-location');

  await setControls({ network: 'offline' });
  await expect(page.getByText(/A test needs a connection/)).toBeVisible();
  await captureScreen('blocked-phone-offline');
});

test('Test', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('smokeCo');
  await device.updateSettings({ commandResponse: 'ignore' });
  await openApp({ account: home.account, route: `/devices/${device.id}` });
  await getButton(page, 'Test alarm').click();
  await captureScreen('test-confirmation');

  await getButton(page, 'Start test').click();
  await captureScreen('test-running');
  await expect(page.getByText(/No answer came/)).toBeVisible({ timeout: 40_000 });
  await captureScreen('test-not-confirmed');

  await device.updateSettings({ commandResponse: 'refuse' });
  await startTest(page);
  await expect(page.getByText('It failed its last test')).toBeVisible();
  await captureScreen('test-failed');

  await device.updateSettings({ commandResponse: 'confirm' });
  await startTest(page);
  await expect(page.getByText('Sensors, siren and battery work')).toBeVisible();
  await captureScreen('test-passed');
});

test('problems', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('coIaq');
  await openApp({ account: home.account, route: `/devices/${device.id}` });

  async function captureProblem(name: string, text: string) {
    await expect(page.getByText(text).last()).toBeVisible();
    await captureScreen(`problem-${name}`);
  }

  await device.updateSettings({ fixedMeasurements: { coPpm: 45 } });
  await captureProblem('co-elevated', 'This level can harm you');
  await page
    .getByRole('button', { name: /45 ppm/ })
    .first()
    .click();
  await captureScreen('co-explanation');
  await getButton(page, 'Close').click();
  await device.updateSettings({ fixedMeasurements: { coPpm: 8 }, onMainsPower: false });
  await captureProblem('power-lost', 'It lost power');
  await device.updateSettings({ fixedMeasurements: {}, onMainsPower: true, faults: ['coSensor'] });
  await captureProblem('fault', 'It found a problem in itself');
  await device.updateSettings({ faults: [] });
  await device.takeOffline();
  await page.reload();
  await captureProblem('offline', 'Reconnect it');
  await setRemainingLife(device, -3);
  await device.updateSettings({ isConnected: true, batteryPct: 9, rssi: -85 });
  await captureProblem('end-of-life', 'Replace this device now');
  await scrollToText(page, 'Power');
  await captureScreen('problem-health');
});

test('resolved CO alarm', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('coIaq');
  const { id } = await device.raiseHazard('co', { coPpm: 180 });
  await device.updateSettings({ isConnected: false });
  await home.account.sendRequest('POST', `/v1/events/${id}/resolution`);

  await openApp({ account: home.account, route: `/devices/${device.id}` });
  await expect(page.getByText('Marked resolved, but not cleared')).toBeVisible();
  await captureScreen('alarm-awaiting-clear');
});

test('smoke, leak and poor air', async ({ page, home, openApp, captureScreen }) => {
  const devices = {
    smoke: await home.pairDevice('smokeCoIaq'),
    leak: await home.pairDevice('leakFreeze'),
  };
  await devices.smoke.sendEpisode('poorAir');
  await devices.smoke.raiseHazard('smoke');
  await devices.leak.raiseHazard('leak');
  await devices.leak.takeOffline();

  for (const [name, device] of Object.entries(devices)) {
    await openApp({ account: home.account, route: `/devices/${device.id}` });
    await page.waitForURL(/\/alarm\//);
    await page.goBack();
    await expect(page.getByText(/Another device in this home/)).toBeVisible();
    await captureScreen(`alarm-${name}`);
  }
});

test('management with long names', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('leakFreeze', {
    name: LONG_NAMES.device,
    room: LONG_NAMES.room,
  });
  await setRemainingLife(device, 21);
  await openApp({ account: home.account, route: `/devices/${device.id}` });
  await expect(getButton(page, 'Test alarm')).toBeEnabled();
  await captureScreen('manage-long-names');

  await getButton(page, 'Manage device').click();
  await captureScreen('manage-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await captureScreen('manage-remove');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Rename').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen('manage-rename');
});

test('removed', async ({ page, home, openApp, captureScreen }) => {
  const { device } = await home.registerDevice('smokeCoIaq');
  await home.account.sendRequest('DELETE', `/v1/devices/${device.id}`);

  await openApp({ account: home.account, route: `/devices/${device.id}` });
  await expect(page.getByText('This device is gone')).toBeVisible();
  await captureScreen('removed');
});

test('retired camera', async ({ page, home, openApp, captureScreen }) => {
  const camera = await home.addRetiredCamera();
  await openApp({ account: home.account, route: `/devices/${camera.id}` });
  const clipRow = page.getByRole('button', { name: /Motion detected/ }).first();
  await expect(clipRow).toBeVisible();
  await captureScreen('camera');

  await clipRow.click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen('camera-clip');
});
