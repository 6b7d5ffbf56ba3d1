import { act, screen } from '@testing-library/react-native';

import { defaultHome, defaultUser } from '@dev/in-memory-api/builders';
import { SESSION_TOKEN } from '@dev/in-memory-api/records';
import { setControls } from '@dev/stand-ins/controls';
import { fillForm } from '@dev/testing/fill-form';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const findWelcomeScreen = () => screen.findByRole('heading', { name: 'Larum' });

describe('Sign out', () => {
  async function signOut() {
    await pressButton(/^Sign out/);
    await pressButton('Sign out of this phone');
  }

  it('revokes the session and deletes its token', async () => {
    const { api, services } = renderApp({ route: '/account' });

    await signOut();

    await findWelcomeScreen();
    expect(api.listRequests('POST /v1/auth/sign-out')).toHaveLength(1);
    expect(await services.tokenStorage.readToken()).toBeUndefined();
  });

  it('keeps the session while the server cannot revoke it', async () => {
    const { services } = renderApp({ route: '/account' });
    await pressButton(/^Sign out/);
    act(() => setControls({ network: 'offline' }));

    await pressButton('Try to sign out');

    expect(await screen.findByText(/Can’t reach Larum/)).toBeVisible();
    expect(await services.tokenStorage.readToken()).toBe(SESSION_TOKEN);
  });

  it('does not report an expiry if the session was already revoked', async () => {
    const { api } = renderApp({ route: '/account' });
    api.failRoute('POST /v1/auth/sign-out', 'unauthenticated');

    await signOut();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText('You’ve been signed out')).toBeNull();
  });
});

describe('Change password', () => {
  const passwords = { 'Current password': 'old password', 'New password': ' new password ' };

  it('sends both passwords as typed', async () => {
    const { api } = renderApp({ route: '/account/password' });
    await fillForm(passwords);

    await pressButton('Save');

    await screen.findByText('Password changed');
    expect(api.listRequests('PUT /v1/me/password')).toEqual([
      { body: { currentPassword: 'old password', newPassword: ' new password ' } },
    ]);
  });

  it('shows a wrong password under its field', async () => {
    const { api } = renderApp({ route: '/account/password' });
    api.failRoute('PUT /v1/me/password', 'wrongPassword', 'currentPassword');
    await fillForm(passwords);

    await pressButton('Save');

    expect(await screen.findByHintText('That isn’t your password.')).toHaveDisplayValue(
      'old password',
    );
  });
});

describe('Delete account', () => {
  const route = '/account/delete';

  it.each([
    ['owner', /Deleted for everyone/],
    ['member', /It stays for the others/],
  ] as const)('says what happens to the home of its %s', async (role, expected) => {
    renderApp({ route, homes: [{ ...defaultHome, role }] });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('warns a subscriber that payments continue', async () => {
    renderApp({ route, subscription: { userId: defaultUser.id, active: true, discountPct: 10 } });

    expect(await screen.findByText('Cancel Larum Plus first')).toBeVisible();
  });

  it('sends the password and returns to Welcome', async () => {
    const { api } = renderApp({ route });
    await fillForm({ 'Your password': 'a long password' });

    await pressButton('Delete my account');

    await findWelcomeScreen();
    expect(api.listRequests('DELETE /v1/me')).toEqual([{ body: { password: 'a long password' } }]);
  });
});
