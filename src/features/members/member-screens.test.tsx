import { screen } from '@testing-library/react-native';

import type { Home, Membership } from '@/models';
import { buildMembership, defaultHome, defaultUser } from '@dev/in-memory-api/builders';
import { fillForm } from '@dev/testing/fill-form';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const memberHome: Home = { ...defaultHome, role: 'member' };
const expiredInvitation: Membership = {
  id: 'membership-kim',
  homeId: defaultHome.id,
  role: 'member',
  status: 'pending',
  invitedEmail: 'kim@example.com',
  invitationExpiresAt: '2025-01-01T00:00:00Z',
};

describe('Members', () => {
  const route = '/members';

  it('lists a new invitation as pending', async () => {
    renderApp({ route });
    await pressButton('Invite someone');
    await fillForm({ 'Their e-mail': ' Kim@Example.com' });

    await pressButton('Send invitation');

    expect(await screen.findByText(/Not joined yet/)).toBeVisible();
    expect(screen.getByText('kim@example.com')).toBeVisible();
  });

  it('resends an expired invitation', async () => {
    renderApp({ route, memberships: [expiredInvitation] });
    await screen.findByText('The code has expired');

    await pressButton('Resend');

    expect(await screen.findByText('New code sent to kim@example.com')).toBeOnTheScreen();
  });

  it('revokes an invitation', async () => {
    const { api } = renderApp({ route, memberships: [expiredInvitation] });

    await pressButton('Revoke');
    await pressButton('Revoke invitation');

    await screen.findByText('Invitation revoked');
    expect(api.records.memberships).toEqual([]);
  });

  it('removes a member from the list', async () => {
    renderApp({ route, memberships: [buildMembership()] });

    await pressButton('Remove Sam');
    await pressButton('Remove member');

    await screen.findByText('Sam was removed');
    expect(screen.queryByText('sam@example.com')).toBeNull();
  });

  it('hides the owner’s actions from a member', async () => {
    renderApp({ route, homes: [memberHome], memberships: [buildMembership()] });

    await screen.findByText('Leave this home');

    expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
  });

  it('does not open the invitation form for a member', async () => {
    renderApp({ route: '/members/invite', homes: [memberHome] });

    expect(await screen.findByText('No devices yet')).toBeVisible();
  });
});

describe('joining a home', () => {
  it('keeps the code of a link through sign-in', async () => {
    const { api } = renderApp({ route: '/invitation?code=ABCD-EFGH-2345', isSignedIn: false });
    await pressButton('Sign in');
    await fillForm({ 'E-mail': defaultUser.email, Password: 'a long password' });
    await pressButton('Sign in');

    await pressButton('Join home');

    expect(await screen.findByRole('button', { name: 'Lake House. Switch home' })).toBeVisible();
    expect(api.listRequests('POST /v1/invitations/acceptance')).toEqual([
      { body: { code: 'ABCD-EFGH-2345' } },
    ]);
  });

  it('keeps the code of a link through a password reset', async () => {
    renderApp({ route: '/invitation?code=ABCD-EFGH-2345', isSignedIn: false });
    await pressButton('Sign in');
    await pressButton('Forgot password?');
    await pressButton('I already have a code');
    await fillForm({ Code: 'WXYZ-WXYZ-WXYZ', 'New password': 'a long password' });

    await pressButton('Save and sign in');

    expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue('ABCD-EFGH-2345');
  });

  it('opens the joined home although Create Home has unsaved input', async () => {
    renderApp({ homes: [] });
    await fillForm({ Name: 'Maple' });
    await pressButton(/Join with a code/);
    await fillForm({ 'Invitation code': 'abcd efgh 2345' });

    await pressButton('Join home');

    expect(await screen.findByRole('button', { name: 'Lake House. Switch home' })).toBeVisible();
  });
});
