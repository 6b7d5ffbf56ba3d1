import { devServer, expect, test } from './fixtures';
import { fillForm, getField, pressButton } from './support/forms';
import { generatePhoneNumber } from './support/unique-values';

test('a contact added with a national number is texted about an alarm', async ({
  page,
  home,
  openApp,
}) => {
  const smokeAlarm = await home.pairDevice('smokeCo');
  const phone = generatePhoneNumber();
  const pastedPhone = phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '\u202A($1) $2\u2011$3\u202C');
  await openApp({ account: home.account, route: '/contacts', controls: { location: 'away' } });
  await pressButton(page, 'Add contact');
  await fillForm(page, { Name: ' Rosa  Marín ', 'Mobile number': pastedPhone });
  await pressButton(page, 'Save contact');
  await expect(page.getByText('1 of 5 contacts')).toBeVisible();

  await smokeAlarm.raiseHazard('smoke');

  await expect.poll(() => devServer.listMessages({ recipient: phone })).toHaveLength(1);
});

test('the server refuses a sixth contact and the form keeps its input', async ({
  page,
  home,
  openApp,
}) => {
  await openApp({ account: home.account, route: '/contacts/new' });
  await fillForm(page, { Name: 'Dev Patel', 'E-mail': 'dev@example.com' });
  await Promise.all(Array.from({ length: 5 }, () => home.addContact()));

  await pressButton(page, 'Save contact');

  await expect(page.getByText(/A home can have 5 contacts/)).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Dev Patel');
});

test('deleting a contact with unsaved changes returns to the list', async ({
  page,
  home,
  openApp,
}) => {
  await home.addContact();
  await openApp({ account: home.account, route: '/settings' });
  await pressButton(page, /^Emergency contacts/);
  await pressButton(page, /^Rosa Marin/);
  await fillForm(page, { Name: 'Rosa' });

  await pressButton(page, 'Delete contact');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No contacts yet')).toBeVisible();
});
