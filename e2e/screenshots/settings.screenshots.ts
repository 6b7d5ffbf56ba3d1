import { expect, generateEmail, signInSample, test } from '../fixtures';
import { pressButton } from '../support/forms';
import { LONG_NAMES } from '../support/long-names';
import { scrollToTop } from '../support/scroll';

const screens = [
  { name: 'settings', login: 'owner', route: '/settings', text: '1 to fix' },
  { name: 'notifications', login: 'owner', route: '/notifications', text: 'Device health' },
  { name: 'notifications-member', login: 'member', route: '/notifications', text: 'Device health' },
  { name: 'units', login: 'owner', route: '/units', text: 'Same as this phone' },
  { name: 'about', login: 'owner', route: '/about', text: 'What we keep' },
  { name: 'account', login: 'owner', route: '/account', text: 'alex@example.com' },
  { name: 'change-name', login: 'owner', route: '/account/name', text: 'Your name' },
  { name: 'change-password', login: 'owner', route: '/account/password', text: 'New password' },
  { name: 'delete-account', login: 'owner', route: '/account/delete', text: 'Maple Street' },
] as const;

for (const { name, login, route, text } of screens) {
  test(name, async ({ page, openApp, captureScreen }) => {
    await openApp({
      account: await signInSample(login),
      route,
      controls: { bypassesDoNotDisturb: false },
    });
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(name);
  });
}

test('licenses', async ({ page, account, openApp, captureScreen }) => {
  await openApp({ account, route: '/about' });
  await scrollToTop(page.getByText('Open-source licenses'));
  await captureScreen('about-end');

  await pressButton(page, 'Open-source licenses');
  await expect(page.getByText('Wanted Sans')).toBeVisible();
  await captureScreen('licenses');

  await pressButton(page, /^expo and/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('license-text');
});

test('long names, then offline', async ({
  page,
  createAccount,
  openApp,
  setControls,
  captureScreen,
}) => {
  const account = await createAccount({
    displayName: 'Bartholomew Featherstonehaugh-Villanueva',
    email: `bartholomew.featherstonehaugh.${generateEmail()}`,
  });
  await account.createHome({ name: LONG_NAMES.home });
  await account.startSubscription();
  await openApp({ account, route: '/settings', controls: { notificationPermission: 'denied' } });
  await expect(page.getByText('Only you')).toBeVisible();
  await captureScreen('long-names');

  await pressButton(page, /^Notifications/);
  await page.getByRole('switch', { name: 'Escalate unanswered alarms' }).click();
  await expect
    .poll(() => account.sendRequest('GET', '/v1/homes'))
    .toMatchObject({ items: [{ escalationEnabled: false }] });
  await setControls({ network: 'offline' });
  await expect(page.getByText(/once you’re back online/)).toBeVisible();
  await captureScreen('notifications-offline');

  await pressButton(page, 'Back');
  await pressButton(page, /^Sign out/);
  await expect(page.getByText('Connect to sign out')).toBeVisible();
  await captureScreen('sign-out-offline');
});
