import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { defaultUser } from '@dev/in-memory-api/builders';
import { SESSION_TOKEN } from '@dev/in-memory-api/records';
import { fillForm } from '@dev/testing/fill-form';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const login = { 'E-mail': defaultUser.email, Password: 'a long password' };

describe('Sign in', () => {
  it('stores the token and opens Homes', async () => {
    const { services } = renderApp({ isSignedIn: false });
    await pressButton('Sign in');
    await fillForm(login);

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Homes' })).toBeVisible();
    expect(await services.tokenStorage.readToken()).toBe(SESSION_TOKEN);
  });

  it('keeps the input after a refusal', async () => {
    const { api } = renderApp({ isSignedIn: false, route: '/sign-in' });
    api.failRoute('POST /v1/auth/sign-in', 'invalidCredentials');
    await fillForm(login);

    await pressButton('Sign in');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(login.Password);
  });

  it('ignores the return key while a request is pending', async () => {
    const { api } = renderApp({ isSignedIn: false, route: '/sign-in' });
    api.hangRoute('POST /v1/auth/sign-in');
    await fillForm(login);
    await pressButton('Sign in');

    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    expect(api.listRequests('POST /v1/auth/sign-in')).toHaveLength(1);
  });

  it('is the only screen after a 401, and says why', async () => {
    const { api } = renderApp();
    await screen.findByText('No devices yet');

    api.failAllRoutes('unauthenticated');
    await advanceTime(30_000);

    expect(await screen.findByText('You’ve been signed out')).toBeVisible();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('Sign up', () => {
  it('opens Create Home', async () => {
    renderApp({ isSignedIn: false, homes: [] });
    await pressButton('Create account');
    await fillForm({ 'Your name': 'Casey', ...login });

    await pressButton('Create account');

    expect(await screen.findByText('Where is home?')).toBeVisible();
  });

  it('asks before discarding its input', async () => {
    renderApp({ isSignedIn: false });
    await pressButton('Create account');
    await fillForm({ 'Your name': 'Casey' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('carries a taken address over to Sign in', async () => {
    const { api } = renderApp({ isSignedIn: false, route: '/sign-up' });
    api.failRoute('POST /v1/auth/sign-up', 'emailTaken', 'email');
    await fillForm({ 'Your name': 'Alex', ...login, 'E-mail': 'alex+home@example.com' });
    await pressButton('Create account');
    await screen.findByText(/already an account with this e-mail/);

    await pressButton('Have an account? Sign in');

    await screen.findByText('Welcome back');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex+home@example.com');
  });
});

describe('password reset', () => {
  it('signs in with the code of the link', async () => {
    const { api } = renderApp({ isSignedIn: false, route: '/reset-password?code=ABCD-EFGH-2345' });
    await fillForm({ 'New password': login.Password });

    await pressButton('Save and sign in');

    expect(await screen.findByRole('heading', { name: 'Homes' })).toBeVisible();
    expect(api.listRequests('POST /v1/auth/password-reset/confirmation')).toEqual([
      { body: { code: 'ABCD-EFGH-2345', password: login.Password } },
    ]);
  });

  it('fills in a link that arrives while the screen is open', async () => {
    renderApp({ isSignedIn: false, route: '/reset-password?email=alex@example.com' });
    await screen.findByText('Check your e-mail');

    await act(async () => router.navigate('/reset-password?code=ABCD-EFGH-2345'));

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('ABCD-EFGH-2345');
  });

  it('registers the push token again when it replaces a session', async () => {
    const { api } = renderApp({ route: '/reset-password?code=ABCD-EFGH-2345' });
    await fillForm({ 'New password': login.Password });
    await advanceTime(1_000);
    const previousCount = api.listRequests('PUT /v1/me/push-token').length;

    await pressButton('Save and sign in');
    await screen.findByRole('heading', { name: 'Homes' });
    await advanceTime(1_000);

    expect(api.listRequests('PUT /v1/me/push-token').length).toBeGreaterThan(previousCount);
  });

  it('revokes the session from which it was started', async () => {
    const { api } = renderApp({ route: '/account/password' });
    // Without latency, `act` batches the end of one session and the start of the next into one render.
    api.setHandler(
      'POST /v1/auth/sign-out',
      () => new Promise((resolve) => setTimeout(resolve, 500)),
    );
    await pressButton('Forgot password?');
    await pressButton('I already have a code');
    await fillForm({ Code: 'ABCD-EFGH-2345', 'New password': login.Password });

    await pressButton('Save and sign in');

    await screen.findByRole('heading', { name: 'Homes' });
    expect(api.listRequests('POST /v1/auth/sign-out')).toHaveLength(1);
  });

  it('offers another code only after 60 s', async () => {
    const { api } = renderApp({
      isSignedIn: false,
      route: '/forgot-password?email=alex@example.com',
    });
    await pressButton('Send code');
    await screen.findByText(/send it again in 60 s/);

    await advanceTime(60_000);
    await pressButton('Send the code again');

    expect(api.listRequests('POST /v1/auth/password-reset')).toHaveLength(2);
  });
});
