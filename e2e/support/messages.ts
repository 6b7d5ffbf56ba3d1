import { expect } from '@playwright/test';

import { devServer } from '@dev/simulator/dev-server-client';

const CODE_PATTERN = /code=([\w-]+)/;

/** Returns the code in the newest invitation or password reset e-mail to `recipient`. */
export async function waitForEmailedCode(recipient: string) {
  let code = '';
  await expect(async () => {
    const emails = await devServer.listMessages({ recipient, channel: 'email' });
    code = emails.at(-1)?.body.match(CODE_PATTERN)?.[1] ?? '';
    expect(code, `a code in an e-mail to ${recipient}`).not.toBe('');
  }).toPass({ timeout: 30_000 });
  return code;
}
