import type { HomeList } from '@/models/api-schema';

import { expect, generateEmail, test, waitForEmailedCode } from './fixtures';
import { fillForm, getField, pressButton, signUp, submitSignIn } from './support/forms';

const NEW_PASSWORD = 'another long password';

test('empty start: a new account with a new home shows "No devices yet"', async ({
  page,
  openApp,
}) => {
  await openApp({ controls: { locationPermission: 'undetermined' } });

  await signUp(page, 'Casey Lin', generateEmail());
  await fillForm(page, { Name: 'Maple Street' });
  await pressButton(page, 'Use my location');
  await expect(page.getByText(/Inside this 150 m circle/)).toBeVisible();
  await pressButton(page, 'Create home');

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a home keeps a name in any script and a pin placed on the map', async ({
  page,
  account,
  openApp,
}) => {
  const name = 'خانه\u200Cی ما 我们的家 👨\u200D👩\u200D👧';
  await openApp({ account, controls: { locationPermission: 'denied' } });

  await fillForm(page, { Name: `\u202B  ${name} \u202C` });
  await page.getByTestId('home-map').tap();
  await pressButton(page, 'Create home');

  await expect(page.getByText('No devices yet')).toBeVisible();
  expect((await account.sendRequest<HomeList>('GET', '/v1/homes')).items).toMatchObject([{ name }]);
});

test('sign-in accepts a pasted address and opens Homes', async ({
  page,
  account,
  home,
  openApp,
}) => {
  await openApp({ route: '/sign-in' });

  await submitSignIn(page, { ...account, email: `\u200E ${account.email.toUpperCase()}\u00A0` });
  await pressButton(page, new RegExp(`^${home.name}`));

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a typed code resets a forgotten password', async ({ page, account, openApp }) => {
  await openApp({ route: '/sign-in' });
  await fillForm(page, { 'E-mail': account.email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const code = await waitForEmailedCode(account.email);

  await fillForm(page, {
    Code: code.toLowerCase().replaceAll('-', ' '),
    'New password': NEW_PASSWORD,
  });
  await pressButton(page, 'Save and sign in');

  await expect(page.getByText('Where is home?')).toBeVisible();
  await expect(account.sendRequest('GET', '/v1/me')).rejects.toThrow(/401/);
});

test('a reset link opened while signed in keeps pushes coming', async ({
  page,
  home: { account },
  openApp,
  waitForPushToken,
}) => {
  await openApp({ account });
  await waitForPushToken();
  await account.sendRequest('POST', '/v1/auth/password-reset', { email: account.email });

  await page.goto(`/reset-password?code=${await waitForEmailedCode(account.email)}`);
  await fillForm(page, { 'New password': NEW_PASSWORD });
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: 'Homes' })).toBeVisible();
  await waitForPushToken();
});

test('a revoked session returns to Sign in and says why', async ({
  page,
  home: { account },
  openApp,
}) => {
  await openApp({ account, route: '/settings' });
  await expect(page.getByText(account.email)).toBeVisible();

  await account.sendRequest('PUT', '/v1/me/password', {
    currentPassword: account.password,
    newPassword: NEW_PASSWORD,
  });

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue(account.email);
});

test('a deleted account can no longer sign in', async ({ page, home: { account }, openApp }) => {
  await openApp({ account, route: '/settings' });
  await pressButton(page, new RegExp(account.email));
  await pressButton(page, /^Delete account/);
  await fillForm(page, { 'Your password': account.password });

  await pressButton(page, 'Delete my account');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, account);
  await expect(page.getByText('That e-mail and password don’t match.')).toBeVisible();
});
