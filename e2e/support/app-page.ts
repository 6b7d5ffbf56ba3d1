import { expect, type Page } from '@playwright/test';

import type { DeliveryChannels } from '@/models/api-schema';
import { storageKeys } from '@dev/browser/storage-keys';
import { urls } from '@dev/scripts/addresses';
import type { StandInControls } from '@dev/stand-ins/controls';

import { createHttpClient } from './http-client';
import { TestAccount } from './test-account';

// Metro builds the bundle on the first request when the tests attach to `npm run dev`.
const FIRST_RENDER_TIMEOUT_MS = 150_000;

export type OpenAppOptions = {
  /** Signed out if absent. */
  account?: TestAccount;
  route?: string;
  controls?: Partial<StandInControls>;
};

/** Starts a new installation of the app. `page.reload()` restarts it with its stored data. */
export async function openApp(page: Page, { account, route = '/', controls = {} }: OpenAppOptions) {
  const localStorage = [{ name: storageKeys.controls, value: JSON.stringify(controls) }];
  if (account) {
    // The app gets a session of its own, so signing out there leaves `account` usable.
    const { token } = await TestAccount.signIn(account.email, account.password);
    localStorage.push({ name: storageKeys.sessionToken, value: token });
  }
  await page.goto('about:blank');
  await page
    .context()
    .setStorageState({ cookies: [], origins: [{ origin: urls.app, localStorage }] });
  await page.goto(route);
  await page
    .locator('#root')
    .getByText(/\w/)
    .first()
    .waitFor({ state: 'attached', timeout: FIRST_RENDER_TIMEOUT_MS });
}

export async function setControls(page: Page, controls: Partial<StandInControls>) {
  await page.waitForFunction(() => 'larumDev' in window);
  await page.evaluate((values) => window.larumDev.setControls(values), controls);
}

export async function scanQrCode(page: Page, qrText: string) {
  await page.waitForFunction(() => window.larumDev.scanQrCode !== undefined);
  await page.evaluate((text) => window.larumDev.scanQrCode?.(text), qrText);
}

export async function waitForPushToken(page: Page) {
  await expect
    .poll(async () => {
      const token = await page.evaluate(
        (key) => localStorage.getItem(key),
        storageKeys.sessionToken,
      );
      return (
        token &&
        createHttpClient(urls.server, token)<DeliveryChannels>('GET', '/v1/me/delivery-channels')
      );
    })
    .toMatchObject({ hasPushToken: true });
}
