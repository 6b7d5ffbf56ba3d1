import { screen, userEvent } from '@testing-library/react-native';

import { buildContact, defaultHome } from '@dev/in-memory-api/builders';
import { fillForm } from '@dev/testing/fill-form';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const route = '/contacts';
const rosa = buildContact({ hazards: ['smoke'] });

it('saves a national number in E.164 form, for every hazard by default', async () => {
  const { api } = renderApp({ route });
  await pressButton('Add contact');
  await fillForm({ Name: 'Rosa Marin', 'Mobile number': '(202) 555-0142' });

  await pressButton('Save contact');

  expect(await screen.findByText('1 of 5 contacts')).toBeVisible();
  expect(api.listRequests('POST /v1/homes/{homeId}/contacts')[0]?.body).toEqual({
    name: 'Rosa Marin',
    phone: '+12025550142',
    hazards: ['smoke', 'co', 'leak', 'freeze'],
  });
});

it.each([
  ['an incomplete number', '555 0142', /Enter a full number/],
  ['a contact without a number or an address', ' ', /Add a phone number or an e-mail/],
])('refuses %s under the number field', async (_, phone, expected) => {
  renderApp({ route: '/contacts/new' });
  await fillForm({ Name: 'Rosa', 'Mobile number': phone });

  await pressButton('Save contact');

  expect(await screen.findByHintText(expected)).toHaveDisplayValue(phone);
});

it('requires at least one hazard', async () => {
  renderApp({ route: `/contacts/${rosa.id}`, contacts: [rosa] });
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Smoke' }));

  await pressButton('Save contact');

  expect(await screen.findByText('Choose at least one.')).toBeVisible();
});

it('replaces a contact’s number with an e-mail address', async () => {
  renderApp({ route, contacts: [rosa] });
  await pressButton(/Rosa Marin/);
  await fillForm({ 'Mobile number': '', 'E-mail': 'rosa@example.com' });

  await pressButton('Save contact');

  expect(await screen.findByText('rosa@example.com')).toBeVisible();
  expect(screen.queryByText('+1 202 555 0142')).toBeNull();
});

it('returns to the list after deleting a contact', async () => {
  renderApp({ route, contacts: [rosa] });
  await pressButton(/Rosa Marin/);

  await pressButton('Delete contact');
  await pressButton('Delete');

  expect(await screen.findByText('No contacts yet')).toBeVisible();
});

it('disables Add contact at the limit, with the reason', async () => {
  renderApp({ route, contacts: Array.from({ length: 5 }, () => buildContact()) });

  expect(await screen.findByRole('button', { name: 'Add contact' })).toBeDisabled();
  expect(screen.getByText(/Delete one to add another/)).toBeVisible();
});

it('is read-only for a member', async () => {
  renderApp({ route, contacts: [rosa], homes: [{ ...defaultHome, role: 'member' }] });

  await screen.findByText('Rosa Marin');

  expect(screen.queryByRole('button', { name: /Add contact|Rosa Marin/ })).toBeNull();
});

it('marks a contact that no configured channel reaches', async () => {
  const deliveryChannels = { pushConfigured: true, smsConfigured: false, hasPushToken: true };
  renderApp({ route, contacts: [rosa], deliveryChannels });

  expect(await screen.findByText(/Can’t be reached/)).toBeVisible();
});

it('previews the server’s message for the chosen hazard', async () => {
  renderApp({ route, contacts: [rosa] });

  await userEvent.press(await screen.findByRole('tab', { name: 'Water leak' }));

  expect(await screen.findByText('Larum: leak alarm at 14 Maple Street.')).toBeVisible();
});

it('does not promise escalation when the home has it off', async () => {
  renderApp({ route, contacts: [rosa], homes: [{ ...defaultHome, escalationEnabled: false }] });

  expect(await screen.findByText(/We message them/)).not.toHaveTextContent(/responds/);
});
