import { expect, generateEmail, test as base } from '../fixtures';
import { getAlarmScreen, holdToSilence } from '../support/alarm-screen';
import { LONG_NAMES } from '../support/long-names';

const test = base.extend<{
  captureAlarm: (name: string, expectedText: string | RegExp) => Promise<void>;
}>({
  captureAlarm: ({ page, captureScreen }, provide) =>
    provide(async (name, expectedText) => {
      await expect(
        getAlarmScreen(page).or(page.getByRole('dialog')).getByText(expectedText),
      ).toBeVisible();
      await captureScreen(name);
    }),
});

test('smoke at home', async ({ page, account, home, createAccount, openApp, captureAlarm }) => {
  const device = await home.pairDevice('smokeCo');
  const member = await createAccount({ displayName: 'Sam' });
  await home.addMember(member);
  const event = await device.raiseHazard('smoke');
  await member.sendRequest('POST', `/v1/events/${event.id}/acknowledgement`);
  await openApp({ account });
  await captureAlarm('smoke-home', 'Sam has seen this alarm.');

  await device.updateSettings({ commandResponse: 'refuse' });
  await holdToSilence(page);
  await captureAlarm('silence-refused', /too thick/);

  await device.updateSettings({ commandResponse: 'confirm' });
  await page.getByRole('button', { name: 'Silence', exact: true }).click();
  await captureAlarm('silence-confirmation', 'Silence this alarm?');
  await page.getByRole('button', { name: 'Silence alarm' }).click();
  await captureAlarm('silenced', 'Quiet for another');

  await device.clearHazard('smoke');
  await captureAlarm('smoke-ended', 'Smoke alarm stopped');
});

test('an unresponsive device', async ({ page, account, home, openApp, captureAlarm }) => {
  const device = await home.pairDevice('smokeCo');
  await device.raiseHazard('smoke');
  await device.takeOffline();
  await openApp({ account, controls: { location: 'away' } });
  await captureAlarm('connection-lost', /lost contact/);

  await holdToSilence(page);
  await captureAlarm('silence-away-warning', 'You’re not at home');
  await page.getByRole('button', { name: 'Silence anyway' }).click();
  await captureAlarm('silencing', 'Silencing…');
  await page.getByText(/didn’t answer/).waitFor({ timeout: 60_000 });
  await captureAlarm('silence-not-confirmed', /didn’t answer/);

  await page.getByRole('button', { name: 'Mark resolved' }).click();
  await captureAlarm('resolve-confirmation', 'Mark this alarm resolved?');
  await page.getByRole('button', { name: 'Yes, it’s resolved' }).click();
  await captureAlarm('resolved', /You marked it resolved/);
});

test('carbon monoxide while away', async ({ account, home, openApp, captureAlarm }) => {
  const device = await home.pairDevice('coIaq');
  await home.addContact({ name: 'Rosa' });
  await home.addContact({ name: 'Dev', phone: undefined, email: generateEmail() });
  await device.raiseHazard('co', { coPpm: 450 });
  await openApp({ account, controls: { location: 'away' } });
  await captureAlarm('co-away', 'We texted Rosa and e-mailed Dev.');

  await device.clearHazard('co');
  await captureAlarm('co-ended', /Stay out until/);
});

test('water', async ({ page, account, home, openApp, setControls, captureAlarm }) => {
  const device = await home.pairDevice('leakFreeze');
  await device.raiseHazard('freeze');
  await openApp({ account });
  await page.getByRole('button', { name: 'Mute this phone' }).click();
  await captureAlarm('freeze-muted', 'Turn up the heating');

  await device.clearHazard('freeze');
  await device.raiseHazard('leak');
  await captureAlarm('leak', 'Shut off the water supply');

  await setControls({ network: 'offline' });
  await captureAlarm('offline', /Can’t reach Larum/);

  await setControls({ network: 'online' });
  await account.sendRequest('DELETE', `/v1/devices/${device.id}`);
  await captureAlarm('device-removed', 'This alarm never cleared');
});

test('warnings', async ({ account, home, openApp, waitForPushToken, captureAlarm }) => {
  const airMonitor = await home.pairDevice('smokeCoIaq');
  const coAlarm = await home.pairDevice('coIaq');
  await openApp({ account });
  await waitForPushToken();

  await airMonitor.sendEpisode('poorAir');
  await captureAlarm('poor-air', 'Open a window or run a fan');

  await coAlarm.sendEpisode('elevatedCo');
  await captureAlarm('co-elevated', 'Open windows and doors');
});

test('several alarms with long names', async ({ account, home, openApp, captureAlarm }) => {
  const otherHome = await account.createHome({ name: LONG_NAMES.home });
  const names = { name: LONG_NAMES.device, room: LONG_NAMES.room };
  await (await otherHome.pairDevice('smokeCo', names)).raiseHazard('co', { coPpm: 180 });
  await (await home.pairDevice('leakFreeze')).raiseHazard('leak');
  await openApp({ account, controls: { locationPermission: 'denied' } });
  await captureAlarm('several-long-names', 'Also: Water leak');
});

test('without a session', async ({ account, home, openApp, captureAlarm }) => {
  const event = await (await home.pairDevice('smokeCo')).raiseHazard('smoke');
  await openApp({ route: `/alarm/${event.id}` });
  await captureAlarm('no-details', /can’t get the details/);

  await (await home.pairDevice('coIaq')).raiseHazard('co', { coPpm: 180 });
  await openApp({ account });
  await captureAlarm('several', 'Also: Carbon monoxide');

  const { password } = account;
  await account.sendRequest('PUT', '/v1/me/password', {
    currentPassword: password,
    newPassword: password,
  });
  await captureAlarm('signed-out', /You’re signed out/);
});

test('a member, then the home is deleted', async ({
  account,
  home,
  createAccount,
  openApp,
  captureAlarm,
}) => {
  const member = await createAccount({ displayName: 'Sam' });
  await home.addMember(member);
  await (await home.pairDevice('smokeCo')).raiseHazard('smoke');
  await openApp({ account: member });
  await captureAlarm('member', /We alerted Alex/);

  await account.sendRequest('DELETE', `/v1/homes/${home.id}`);
  await captureAlarm('home-lost', /You no longer belong/);
});
