import type { Timeline } from '@/models/api-schema';

import { devServer, expect, signInSample, test } from './fixtures';
import { getAlarmScreen } from './support/alarm-screen';

test('a smoke alarm sends a push, opens the Alarm Screen and logs an Event', async ({
  page,
  openApp,
  waitForPushToken,
}) => {
  const account = await signInSample('owner');
  const home = await account.getFirstHome();
  const device = await home.getDevice('smokeCo');
  await openApp({ account });
  await waitForPushToken();

  try {
    await device.raiseHazard('smoke');

    await expect(page.getByTestId('system-banner')).toContainText(`Smoke alarm: ${device.room}`);
    await expect(getAlarmScreen(page).getByRole('heading', { name: 'Smoke' })).toBeVisible();
    await expect(getAlarmScreen(page).getByText(device.room)).toBeVisible();
    const openEvents = (await home.listEvents()).filter(
      ({ type, endedAt }) => type === 'smoke' && !endedAt,
    );
    expect(openEvents).toMatchObject([{ deviceId: device.id, severity: 'alarm' }]);
  } finally {
    await device.clearHazard('smoke');
  }
});

test('a contact gets exactly one message when no member is at home', async ({
  page,
  account,
  home,
  openApp,
}) => {
  const device = await home.pairDevice('smokeCo');
  const contact = await home.addContact({ hazards: ['smoke'] });
  await openApp({ account, controls: { location: 'away' } });

  await device.raiseHazard('smoke');
  await expect(page.getByText('We texted Rosa Marin.')).toBeVisible();
  await device.raiseHazard('smoke');
  await device.clearHazard('smoke');
  await expect(getAlarmScreen(page).getByText('Smoke alarm stopped')).toBeVisible();

  const messages = await devServer.listMessages({ recipient: contact.phone });
  expect(messages).toMatchObject([
    { channel: 'sms', body: expect.stringContaining('Do not go in') },
  ]);
});

test('a member whose notifications are off gets the alarm by e-mail', async ({
  page,
  account,
  home,
  openApp,
  setControls,
  waitForPushToken,
}) => {
  const device = await home.pairDevice('smokeCo');
  await openApp({ account });
  await waitForPushToken();
  const registration = page.waitForResponse((response) =>
    /"notificationsBlocked":true/.test(response.request().postData() ?? ''),
  );
  await setControls({ notificationPermission: 'denied' });
  await registration;

  await device.raiseHazard('smoke');

  await expect
    .poll(() => devServer.listMessages({ recipient: account.email, channel: 'email' }))
    .toHaveLength(1);
});

test('signing in during an alarm shows the alarm', async ({ page, account, home, openApp }) => {
  const device = await home.pairDevice('smokeCo');
  await device.raiseHazard('smoke');
  await openApp({ route: '/sign-in' });

  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(getAlarmScreen(page).getByText('Get everyone outside now')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: /^Maple Street/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back' })).toBeHidden();
});

test('a more urgent alarm replaces the Alarm Screen without stacking a second one', async ({
  page,
  account,
  home,
  openApp,
}) => {
  const detector = await home.pairDevice('leakFreeze');
  const smokeAlarm = await home.pairDevice('smokeCo');
  await detector.raiseHazard('leak');
  await openApp({ account, controls: { notificationPermission: 'denied' } });
  await expect(getAlarmScreen(page).getByRole('heading', { name: 'Water leak' })).toBeVisible();

  await smokeAlarm.raiseHazard('smoke');
  await expect(getAlarmScreen(page).getByRole('heading', { name: 'Smoke' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(getAlarmScreen(page)).toHaveCount(0);
});

test('the Alarm Screen stays open when the session is revoked', async ({
  page,
  account,
  home,
  openApp,
}) => {
  const device = await home.pairDevice('smokeCo');
  await device.raiseHazard('smoke');
  await openApp({ account });
  await expect(getAlarmScreen(page).getByText('Get everyone outside now')).toBeVisible();

  const { password } = account;
  await account.sendRequest('PUT', '/v1/me/password', {
    currentPassword: password,
    newPassword: password,
  });

  await expect(page.getByText(/You’re signed out/)).toBeVisible();
  await expect(getAlarmScreen(page).getByText('Get everyone outside now')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in for updates' }).click();
  await expect(page).toHaveURL('/sign-in');
});

test('a touch anywhere on the Alarm Screen acknowledges the alarm', async ({
  page,
  account,
  home,
  openApp,
}) => {
  const event = await (await home.pairDevice('smokeCo')).raiseHazard('smoke');
  await openApp({ account });

  await page.getByText('Get everyone outside now').tap();

  await expect
    .poll(
      async () =>
        (await account.sendRequest<Timeline>('GET', `/v1/events/${event.id}/timeline`)).items,
    )
    .toContainEqual(expect.objectContaining({ kind: 'opened', atHome: true }));
});

test('an ended alarm leads to its Alert detail', async ({ page, account, home, openApp }) => {
  const device = await home.pairDevice('smokeCo');
  const event = await device.raiseHazard('smoke');
  await openApp({ account });
  await expect(getAlarmScreen(page)).toBeVisible();
  await device.clearHazard('smoke');

  await page.getByRole('button', { name: 'See what happened' }).click();

  await expect(page).toHaveURL(`/alerts/${event.id}`);
  await expect(getAlarmScreen(page)).toHaveCount(0);
});
