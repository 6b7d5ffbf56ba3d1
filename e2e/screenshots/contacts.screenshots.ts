import { expect, generateEmail, signInSample, test } from '../fixtures';
import { fillForm, pressButton } from '../support/forms';

test('list as the owner and as a member', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: await signInSample('owner'), route: '/contacts' });
  await expect(page.getByText(/^Larum:/)).toBeVisible();
  await captureScreen('list');

  await pressButton(page, /^Rosa/);
  await expect(page.getByText(/We’ll text/)).toBeVisible();
  await captureScreen('edit');

  await openApp({ account: await signInSample('member'), route: '/contacts' });
  await expect(page.getByText(/^Larum:/)).toBeVisible();
  await captureScreen('list-member');
});

test('empty, then a refused number', async ({ page, home, openApp, captureScreen }) => {
  await openApp({ account: home.account, route: '/contacts' });
  await expect(page.getByText(/^Larum:/)).toBeVisible();
  await captureScreen('empty');

  await pressButton(page, 'Add contact');
  await fillForm(page, { Name: 'Rosa Marin', 'Mobile number': '555 0142' });
  await pressButton(page, 'Save contact');
  await expect(page.getByText(/Enter a full number/)).toBeVisible();
  await captureScreen('new-refused');
});

test('at the limit with long names, then offline', async ({
  page,
  home,
  openApp,
  setControls,
  captureScreen,
}) => {
  await home.addContact({
    name: 'Bartholomew Featherstonehaugh-Villanueva',
    email: `bartholomew.featherstonehaugh.${generateEmail()}`,
  });
  await Promise.all(Array.from({ length: 4 }, () => home.addContact({ hazards: ['smoke'] })));
  await openApp({ account: home.account, route: '/contacts' });
  await expect(page.getByText('5 of 5 contacts')).toBeVisible();
  await captureScreen('limit');

  await setControls({ network: 'offline' });
  await pressButton(page, /^Bartholomew/);
  await pressButton(page, 'Delete contact');
  await pressButton(page, 'Delete');
  await expect(page.getByText(/Can’t reach Larum/)).toBeVisible();
  await captureScreen('delete-offline');
});

test('loading, then failed', async ({ page, home, openApp, captureScreen }) => {
  await page.route('**/v1/homes/*/contacts', () => undefined);
  await openApp({ account: home.account, route: '/contacts' });
  await expect(page.getByText('Emergency Contacts')).toBeVisible();
  await captureScreen('loading');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('failed');
});
