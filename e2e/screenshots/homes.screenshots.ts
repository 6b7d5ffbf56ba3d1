import { expect, test } from '../fixtures';
import { fillForm, pressButton } from '../support/forms';
import { LONG_NAMES } from '../support/long-names';

test('first home', async ({ page, account, openApp, setControls, captureScreen }) => {
  await openApp({ account, route: '/homes', controls: { locationPermission: 'denied' } });
  await expect(page.getByText('No home yet')).toBeVisible();
  await captureScreen('empty');

  await pressButton(page, 'Create a home');
  await expect(page.getByText('Where is home?')).toBeVisible();
  await captureScreen('create');

  await pressButton(page, 'Create home');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Location is off for Larum')).toBeVisible();
  await captureScreen('create-location-denied');

  await setControls({ locationPermission: 'granted' });
  await pressButton(page, 'Use my location');
  await fillForm(page, { 'Street address (optional)': '14 Maple Street', Name: 'Maple Street' });
  await captureScreen('create-filled');

  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen('create-discard');
});

test('several homes', async ({ page, account, home, openApp, setControls, captureScreen }) => {
  await home.pairDevice('smokeCo');
  await home.pairDevice('coIaq');
  await home.pairDevice('leakFreeze');
  const cottage = await account.createHome({
    name: LONG_NAMES.home,
    address: '1180 Old Lighthouse Road, Cape Elizabeth',
  });
  await cottage.pairDevice('smokeCo');
  await (await cottage.pairDevice('leakFreeze')).updateSettings({ batteryPct: 9 });
  const lakeHouse = await account.createHome({ name: 'Lake House', address: undefined });
  await (await lakeHouse.pairDevice('leakFreeze')).raiseHazard('leak');
  await account.createHome({ name: 'Studio', address: undefined });
  await openApp({ account, route: '/homes' });
  await pressButton(page, 'Close');
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen('list');

  await setControls({ network: 'offline' });
  await expect(page.getByText('All clear')).toBeHidden();
  await captureScreen('list-offline');
});

test('details as the owner', async ({ page, account, openApp, captureScreen }) => {
  await account.createHome({ name: LONG_NAMES.home, timezone: 'America/Los_Angeles' });
  await openApp({ account, route: '/home-details' });
  await expect(page.getByText('Los Angeles')).toBeVisible();
  await captureScreen('details');

  await pressButton(page, 'Delete this home');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('delete');
});

test('details as a member, then the home is deleted', async ({
  page,
  home,
  createAccount,
  openApp,
  captureScreen,
}) => {
  const member = await createAccount({ displayName: 'Sam' });
  await home.addMember(member);
  await member.createHome({ name: 'Studio', address: undefined });
  await openApp({ account: member, route: '/home-details' });
  await expect(page.getByText('Leave this home')).toBeVisible();
  await captureScreen('details-member');

  await home.account.sendRequest('DELETE', `/v1/homes/${home.id}`);
  await expect(page.getByText(/You no longer get alarms/)).toBeVisible();
  await captureScreen('home-lost');
});
