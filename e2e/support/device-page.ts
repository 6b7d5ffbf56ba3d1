import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { devServer } from '@dev/simulator/dev-server-client';

export const WIFI_PASSWORD = 'correct horse 42';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Completes the Wi-Fi and room steps of Add Device. */
export async function submitSetupForms(page: Page) {
  await page.getByLabel('Password', { exact: true }).fill(WIFI_PASSWORD);
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: 'Bedroom' }).click();
  await getButton(page, 'Connect').click();
}

export async function startTest(page: Page) {
  await getButton(page, 'Test alarm').click();
  await getButton(page, 'Start test').click();
}

/** Moves the replace-by date of a ten-year-old device to `dayCount` days from now. */
export async function setRemainingLife(device: { serial: string }, dayCount: number) {
  const formatDate = (offset: number) => addDays(new Date(), offset).toISOString().slice(0, 10);
  await devServer.setDeviceFacts(device, {
    installedAt: formatDate(dayCount - 3_652),
    replaceBy: formatDate(dayCount),
  });
}
