import { expect, type Page } from '@playwright/test';

export function getAlarmScreen(page: Page) {
  return page.getByTestId('alarm-screen');
}

/** Presses Hold to silence until the app sends the command or asks for confirmation. */
export async function holdToSilence(page: Page) {
  const label = getAlarmScreen(page).getByText('Hold to silence');
  await label.hover();
  await page.mouse.down();
  await expect
    .poll(async () => (await label.isHidden()) || page.getByRole('dialog').isVisible())
    .toBe(true);
  await page.mouse.up();
}
