import { expect, test } from '../fixtures';

test('not found', async ({ page, home, openApp, captureScreen }) => {
  await openApp({ account: home.account, route: '/no-such-screen' });
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureScreen('not-found');
});

test('render error', async ({ page, home, openApp, captureScreen, consoleMonitor }) => {
  consoleMonitor.allowMessage(/TypeError/);
  await page.route('**/v1/homes/*/devices', (route) => route.fulfill({ json: { items: [{}] } }));
  await openApp({ account: home.account, route: '/air' });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('error');
});
