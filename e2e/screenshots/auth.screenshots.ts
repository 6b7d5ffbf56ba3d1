import { expect, test } from '../fixtures';
import { fillForm, pressButton, submitSignIn } from '../support/forms';

test('welcome and sign up', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByRole('heading', { name: 'Larum' })).toBeVisible();
  await captureScreen('welcome');

  await pressButton(page, 'Create account');
  await expect(page.getByText('Let’s get you set up')).toBeVisible();
  await captureScreen('sign-up');

  await fillForm(page, { 'E-mail': 'casey@example', Password: 'short' });
  await pressButton(page, 'Create account');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await captureScreen('sign-up-errors');
});

test('sign in and reset password', async ({ page, openApp, captureScreen }) => {
  await openApp({ route: '/sign-in' });
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScreen('sign-in');

  await submitSignIn(page, { email: 'morgan@example.com', password: 'wrong password' });
  await expect(page.getByText('That e-mail and password don’t match.')).toBeVisible();
  await captureScreen('sign-in-refused');

  await pressButton(page, 'Forgot password?');
  await expect(page.getByText('Forgot your password?')).toBeVisible();
  await captureScreen('forgot-password');

  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen('reset-password');
});

test('expired session, then offline', async ({
  page,
  account,
  openApp,
  setControls,
  captureScreen,
}) => {
  await openApp({ account, route: '/account' });
  await expect(page.getByText(account.email)).toBeVisible();
  await account.deleteIfPresent();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen('sign-in-expired');

  await setControls({ network: 'offline' });
  await submitSignIn(page, account);
  await expect(page.getByText(/Can’t reach Larum/)).toBeVisible();
  await captureScreen('sign-in-offline');
});
