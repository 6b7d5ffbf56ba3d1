import { expect, generateEmail, test } from '../fixtures';
import { fillForm, pressButton, submitSignIn } from '../support/forms';

test('as the owner', async ({ page, home, createAccount, openApp, captureScreen }) => {
  await openApp({ account: home.account, route: '/members' });
  await expect(page.getByText('Just you so far')).toBeVisible();
  await captureScreen('alone');

  const invitedEmail = `maximiliana.featherstonehaugh.${generateEmail()}`;
  await home.addMember(await createAccount({ displayName: 'Sam Rivera' }));
  await home.addMember(
    await createAccount({ displayName: 'Bartholomew Featherstonehaugh-Villanueva' }),
  );
  await home.inviteMember(invitedEmail);
  await expect(page.getByText(/Not joined yet/)).toBeVisible();
  await captureScreen('list');

  await pressButton(page, /^Remove Bartholomew/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('remove');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Invite someone');
  await fillForm(page, { 'Their e-mail': invitedEmail });
  await pressButton(page, 'Send invitation');
  await expect(page.getByText(/You’ve already invited/)).toBeVisible();
  await captureScreen('invite-refused');
});

test('as an invited member', async ({ page, home, createAccount, openApp, captureScreen }) => {
  const invitee = await createAccount({ displayName: 'Sam Rivera' });
  await openApp({ route: `/invitation?code=${await home.inviteMember(invitee.email)}` });
  await expect(page.getByText('You’re invited')).toBeVisible();
  await captureScreen('invitation-signed-out');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, invitee);
  await expect(page.getByText(/You’ll join as/)).toBeVisible();
  await captureScreen('invitation');

  await pressButton(page, 'Join home');
  await expect(page.getByText('No devices yet')).toBeVisible();
  await openApp({ account: invitee, route: '/members' });
  await expect(page.getByText('Sam Rivera (you)')).toBeVisible();
  await captureScreen('list-member');

  await pressButton(page, 'Leave this home');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('leave');
});
