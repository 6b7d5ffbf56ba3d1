import { test as base, expect } from '@playwright/test';

import type { SignUpRequest } from '@/models/api-schema';
import type { StandInControls } from '@dev/stand-ins/controls';

import {
  openApp,
  type OpenAppOptions,
  scanQrCode,
  setControls,
  waitForPushToken,
} from './support/app-page';
import { captureScreen } from './support/capture-screen';
import { ConsoleMonitor } from './support/console-monitor';
import { TestAccount } from './support/test-account';
import type { TestHome } from './support/test-home';

export { expect };
export { devServer } from '@dev/simulator/dev-server-client';
export { waitForEmailedCode } from './support/messages';
export { signInSample } from './support/test-account';
export { createUnpairedDevice } from './support/test-device';
export { generateEmail } from './support/unique-values';

type Fixtures = {
  /** Signs up a user who is deleted after the test. */
  createAccount: (overrides?: Partial<SignUpRequest>) => Promise<TestAccount>;
  /** A new free user. */
  account: TestAccount;
  /** A home of `account`, without devices. */
  home: TestHome;
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Changes the stand-ins of the running app. */
  setControls: (controls: Partial<StandInControls>) => Promise<void>;
  /** Waits for the scanner, then shows it a code. */
  scanQrCode: (qrText: string) => Promise<void>;
  /** Waits until the server can send pushes to the running app. */
  waitForPushToken: () => Promise<void>;
  captureScreen: (name: string) => Promise<void>;
  consoleMonitor: ConsoleMonitor;
};

export const test = base.extend<Fixtures>({
  createAccount: async ({}, provide) => {
    const accounts: TestAccount[] = [];
    await provide(async (overrides) => {
      const account = await TestAccount.signUp(overrides);
      accounts.push(account);
      return account;
    });
    for (const account of accounts) await account.deleteIfPresent();
  },
  account: async ({ createAccount }, provide) => provide(await createAccount()),
  home: async ({ account }, provide) => provide(await account.createHome()),

  consoleMonitor: ({}, provide) => provide(new ConsoleMonitor()),
  // Depends on `createAccount` so that the console is checked before the user is deleted.
  page: async ({ page, consoleMonitor, createAccount: _createAccount }, provide) => {
    consoleMonitor.watchPage(page);
    await provide(page);
    expect(consoleMonitor.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  },
  openApp: ({ page }, provide) => provide((options = {}) => openApp(page, options)),
  setControls: ({ page }, provide) => provide((controls) => setControls(page, controls)),
  scanQrCode: ({ page }, provide) => provide((qrText) => scanQrCode(page, qrText)),
  waitForPushToken: ({ page }, provide) => provide(() => waitForPushToken(page)),
  captureScreen: ({ page }, provide, testInfo) =>
    provide((name) => captureScreen(page, testInfo, name)),
});
