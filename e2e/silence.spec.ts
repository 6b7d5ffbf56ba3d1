import { expect, test } from './fixtures';
import { getAlarmScreen, holdToSilence } from './support/alarm-screen';

test('holding Silence silences a smoke alarm', async ({ page, account, home, openApp }) => {
  const device = await home.pairDevice('smokeCo');
  await device.raiseHazard('smoke');
  await openApp({ account });
  await expect(page.getByText('Get everyone outside now')).toBeVisible();

  await holdToSilence(page);

  await expect(page.getByText(/You silenced it at/)).toBeVisible();
  expect((await device.getDetails()).state).toBe('silenced');
});

test('Silence is disabled at 450 ppm of carbon monoxide', async ({
  page,
  account,
  home,
  openApp,
}) => {
  const device = await home.pairDevice('smokeCo');
  await openApp({ account });

  await device.raiseHazard('co', { coPpm: 450 });

  await expect(page.getByText('At 400 ppm or more, this alarm can’t be silenced.')).toBeVisible();
  await expect(getAlarmScreen(page).getByRole('button', { name: 'Silence' })).toBeDisabled();
});

test('an invited member silences an alarm after the away warning', async ({
  page,
  home,
  createAccount,
  openApp,
}) => {
  const member = await createAccount({ displayName: 'Sam' });
  await home.addMember(member);
  const device = await home.pairDevice('smokeCo');
  await device.raiseHazard('smoke');
  await openApp({ account: member, controls: { location: 'away' } });

  await holdToSilence(page);
  await expect(page.getByText('You’re not at home')).toBeVisible();
  await page.getByRole('button', { name: 'Silence anyway' }).click();

  await expect(page.getByText(/You silenced it at/)).toBeVisible();
  expect(await device.getLatestEvent('smoke')).toMatchObject({
    phase: 'silenced',
    silencedBy: member.id,
  });
});

test('a silenced CO alarm that reaches 400 ppm reopens the Alarm Screen', async ({
  page,
  account,
  home,
  openApp,
}) => {
  const device = await home.pairDevice('smokeCo');
  await device.raiseHazard('co', { coPpm: 200 });
  await openApp({ account });
  await expect(page.getByText('Get everyone into fresh air now')).toBeVisible();
  await holdToSilence(page);
  await expect(page.getByText(/You silenced it at/)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await device.raiseHazard('co', { coPpm: 450 });

  await expect(getAlarmScreen(page).getByText(/At 400 ppm or more/)).toBeVisible();
});
