import { subHours } from 'date-fns/subHours';

import { devServer, expect, signInSample, test } from '../fixtures';
import { LONG_NAMES } from '../support/long-names';
import { scrollToTop } from '../support/scroll';

test('free', async ({ page, openApp, setControls, captureScreen }) => {
  await openApp({ account: await signInSample('free'), route: '/air' });
  await expect(page.getByText(/today$/).first()).toBeVisible();
  await captureScreen('free');

  await page.getByRole('button', { name: /^TVOC/ }).click();
  await captureScreen('tvoc-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Humidity/ }).click();
  await captureScreen('humidity-sheet');
  await page.getByRole('button', { name: 'Close' }).click();

  await setControls({ network: 'offline' });
  await captureScreen('offline');
  await scrollToTop(page.getByText('With Larum Plus'));
  await captureScreen('offline-end');
});

test('subscriber', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: await signInSample('owner'), route: '/air' });
  const moldCard = page.getByRole('button', { name: /^Mold risk, / });
  await expect(moldCard).toBeVisible();
  await captureScreen('subscriber');
  await scrollToTop(moldCard);
  await captureScreen('subscriber-analysis');

  for (const name of ['Carbon monoxide', 'CO₂ estimate', 'Temperature', 'Humidity']) {
    await page.getByRole('tab', { name }).click();
    await scrollToTop(page.getByRole('heading', { name: 'Last 7 days' }));
    await captureScreen(`week-${name.toLowerCase().replace(/\W+/g, '-')}`);
  }

  await moldCard.click();
  await captureScreen('mold-sheet');
});

test('gathering, then old data', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('coIaq');
  await home.account.startSubscription();
  await openApp({ account: home.account, route: '/air' });
  await scrollToTop(page.getByText('Gathering data').last());
  await captureScreen('gathering');

  await device.takeOffline();
  await page.reload();
  await expect(page.getByText('No recent data')).toBeVisible();
  await captureScreen('old-data');
});

test('a day with a gap and a lone point', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('coIaq');
  await devServer.replaceReadings(device, { hourCount: 20, endsAt: subHours(new Date(), 5) });
  await device.updateSettings({ fixedMeasurements: { tvocPpb: 90 } });
  await openApp({ account: home.account, route: `/devices/${device.id}` });
  await expect(page.getByRole('slider', { name: /1 gap without readings/ })).toBeVisible();
  await scrollToTop(page.getByRole('tab', { name: 'TVOC' }));
  await captureScreen('day-with-gap');
});

test('eight rooms', async ({ page, home, openApp, captureScreen }) => {
  const fixedMeasurements = { tvocPpb: 12_400, co2eqPpm: 1_450, humidityPct: 78, tempC: 17 };
  const device = await home.pairDevice('coIaq', { name: LONG_NAMES.device, room: LONG_NAMES.room });
  await devServer.replaceReadings(device, { hourCount: 50, fixedMeasurements });
  await device.updateSettings({ fixedMeasurements });
  for (const room of ['Bedroom', 'Hallway', 'Kitchen', 'Nursery', 'Office', 'Basement', 'Attic']) {
    await home.pairDevice('smokeCoIaq', { room });
  }
  await home.account.startSubscription();
  await openApp({ account: home.account, route: `/air?deviceId=${device.id}` });
  await expect(page.getByRole('heading', { name: 'Poor air' })).toBeVisible();
  await captureScreen('poor');
  await scrollToTop(page.getByRole('button', { name: /^Mold risk, / }));
  await captureScreen('poor-analysis');

  await page.getByRole('button', { name: /Compare all 8/ }).click();
  await captureScreen('rooms');
  await page.getByRole('radio', { name: /^Nursery/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('other-room-poor');

  await device.updateSettings({ fixedMeasurements: { coPpm: 12 } });
  await expect(page.getByRole('heading', { name: 'Carbon monoxide' })).toBeVisible();
  await captureScreen('carbon-monoxide');
});

test('during an alarm', async ({ page, home, openApp, captureScreen }) => {
  const device = await home.pairDevice('smokeCoIaq');
  await openApp({ account: home.account, route: '/air' });
  await expect(page.getByText('With Larum Plus')).toBeVisible();
  await device.raiseHazard('smoke');
  await expect(page).toHaveURL(/\/alarm\//);
  await page.goBack();
  await expect(page.getByText('Alarm in your home')).toBeVisible();
  await captureScreen('alarm');
});

test('loading, then failed sections', async ({ page, openApp, captureScreen, consoleMonitor }) => {
  consoleMonitor.allowMessage(/status of 500/);
  await page.route('**/v1/homes/*/devices', () => undefined);
  await openApp({ account: await signInSample('owner'), route: '/air' });
  await expect(page.getByRole('heading', { name: 'Air quality' })).toBeVisible();
  await captureScreen('loading');

  await page.unrouteAll();
  await page.route(/air-analysis|week-chart/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'injected failure' } }),
  );
  await page.reload();
  await scrollToTop(page.getByText('Couldn’t load mold risk and comfort'));
  await captureScreen('failed-sections');
});

test('showcase', async ({ page, home, openApp, captureScreen }) => {
  await openApp({ account: home.account, route: '/air' });
  await expect(page.getByText(/off either monitor/)).toBeVisible();
  await captureScreen('showcase');
  await page.getByRole('button', { name: /^Plug-in CO alarm/ }).click();
  await captureScreen('product-sheet');
});
