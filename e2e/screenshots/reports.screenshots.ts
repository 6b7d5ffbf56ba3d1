import { expect, signInSample, test } from '../fixtures';
import { scrollToTop } from '../support/scroll';

test('list and report', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: await signInSample('owner'), route: '/reports' });
  const latestReport = page.getByRole('button', { name: /% comfortable/ }).first();
  await expect(latestReport).toBeVisible();
  await captureScreen('list');

  await latestReport.click();
  await expect(page.getByText('Time in comfort')).toBeVisible();
  await captureScreen('report');
  await scrollToTop(page.getByText('Time in comfort'));
  await captureScreen('report-end');
});

test('locked, then empty', async ({ page, home, openApp, captureScreen }) => {
  await openApp({ account: home.account, route: '/reports' });
  await expect(page.getByText('Your week in air')).toBeVisible();
  await captureScreen('locked');

  await page.getByRole('button', { name: 'See plan' }).click();
  await page.getByRole('button', { name: /^Buy · / }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('No reports yet')).toBeVisible();
  await captureScreen('empty');
});
