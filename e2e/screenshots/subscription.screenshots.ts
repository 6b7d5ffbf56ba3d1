import { expect, signInSample, test } from '../fixtures';

test('offer, refused and offline', async ({ page, home, openApp, setControls, captureScreen }) => {
  await openApp({ account: home.account, route: '/subscription', controls: { store: 'refused' } });
  await expect(page.getByText('Monthly')).toBeVisible();
  await captureScreen('offer');

  await setControls({ network: 'offline' });
  await captureScreen('offline');

  await setControls({ network: 'online' });
  await page.getByRole('button', { name: /^Buy · / }).click();
  await captureScreen('refused');
});

test('store unreachable', async ({ page, home, openApp, captureScreen }) => {
  await openApp({
    account: home.account,
    route: '/subscription',
    controls: { store: 'unreachable' },
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('store-unreachable');
});

test('buying, then unconfirmed', async ({ page, home, openApp, captureScreen }) => {
  await page.route('**/v1/me/subscription', async (route) => {
    if (route.request().method() !== 'PUT') await route.continue();
  });
  await openApp({ account: home.account, route: '/subscription' });
  await page.getByRole('button', { name: /^Buy · / }).click();
  await captureScreen('buying');

  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await captureScreen('unconfirmed');
});

test('expired', async ({ page, home, openApp, captureScreen }) => {
  const json = {
    userId: home.account.id,
    active: false,
    expiresAt: '2026-12-14T12:00:00Z',
    discountPct: 10,
  };
  await page.route('**/v1/me/subscription', (route) => route.fulfill({ json }));
  await openApp({ account: home.account, route: '/subscription' });
  await expect(page.getByText(/Your plan ended/)).toBeVisible();
  await captureScreen('expired');
});

test('active', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: await signInSample('owner'), route: '/subscription' });
  await expect(page.getByText('Copy code')).toBeVisible();
  await captureScreen('active');
});
