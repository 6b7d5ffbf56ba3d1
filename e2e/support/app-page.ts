import type { Page } from '@playwright/test';

import { urls } from '@dev/scripts/addresses';
import type { StandInControls } from '@dev/stand-ins/controls';

import { TestAccount } from './test-account';

const SESSION_TOKEN_KEY = 'larum-dev-session-token';
const CONTROLS_KEY = 'larum-dev-controls';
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
  const localStorage = [{ name: CONTROLS_KEY, value: JSON.stringify(controls) }];
  if (account) {
    // The app gets a session of its own, so signing out there leaves `account` usable.
    const { token } = await TestAccount.signIn(account.email, account.password);
    localStorage.push({ name: SESSION_TOKEN_KEY, value: token });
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
  await page.evaluate(`window.larumDev.setControls(${JSON.stringify(controls)})`);
}
