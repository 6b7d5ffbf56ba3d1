import type { MembershipList } from '@/models/api-schema';

import { expect, generateEmail, test, waitForEmailedCode } from './fixtures';
import { fillForm, pressButton, signUp, submitSignIn } from './support/forms';

test('an invited user joins with the e-mailed code', async ({
  page,
  home,
  createAccount,
  openApp,
}) => {
  const invitee = await createAccount({ displayName: 'Sam' });
  await home.pairDevice('smokeCo');
  await openApp({ account: home.account, route: '/members' });
  await pressButton(page, 'Invite someone');
  await fillForm(page, { 'Their e-mail': ` ${invitee.email.toUpperCase()} ` });
  await pressButton(page, 'Send invitation');
  await expect(page.getByText(/Not joined yet/)).toBeVisible();
  const code = await waitForEmailedCode(invitee.email);

  await openApp({ account: invitee });
  await pressButton(page, /Join with a code/);
  await fillForm(page, { 'Invitation code': `\u200B${code.toLowerCase().replaceAll('-', '')} ` });
  await pressButton(page, 'Join home');

  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
});

test('an invitation link survives sign-up', async ({ page, home, openApp }) => {
  const email = generateEmail();
  await openApp({ route: `/invitation?code=${await home.inviteMember(email)}` });

  await signUp(page, 'Sam', email);
  await pressButton(page, 'Join home');

  await expect(page.getByText(/Once the home’s owner adds an alarm/)).toBeVisible();
});

test('an invitation link survives sign-in and opens the joined home', async ({
  page,
  home,
  createAccount,
  openApp,
}) => {
  const invitee = await createAccount({ displayName: 'Sam' });
  await invitee.createHome({ name: 'Lake House' });
  await openApp({ route: `/invitation?code=${await home.inviteMember(invitee.email)}` });

  await pressButton(page, 'Sign in');
  await submitSignIn(page, invitee);
  await pressButton(page, 'Join home');

  await expect(page.getByRole('button', { name: `${home.name}. Switch home` })).toBeVisible();
});

test('a revoked invitation is refused', async ({ page, home, createAccount, openApp }) => {
  const invitee = await createAccount({ displayName: 'Sam' });
  const code = await home.inviteMember(invitee.email);
  await openApp({ account: home.account, route: '/members' });
  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke invitation');
  await expect(page.getByText('Invitation revoked')).toBeVisible();

  await openApp({ account: invitee, route: `/invitation?code=${code}` });
  await pressButton(page, 'Join home');

  await expect(page.getByText('That code is wrong, already used or too old.')).toBeVisible();
});

test('a removed member loses the home without a restart', async ({
  page,
  account,
  home,
  createAccount,
  openApp,
}) => {
  const member = await createAccount({ displayName: 'Sam' });
  await home.addMember(member);
  await openApp({ account: member });
  await expect(page.getByText('No devices yet')).toBeVisible();
  const membersPath = `/v1/homes/${home.id}/members`;
  const { items } = await account.sendRequest<MembershipList>('GET', membersPath);

  await account.sendRequest('DELETE', `${membersPath}/${items.at(-1)?.id}`);

  await expect(page.getByText('Where is home?')).toBeVisible();
  await expect(page.getByText(`You no longer get alarms from ${home.name}`)).toBeVisible();
});
