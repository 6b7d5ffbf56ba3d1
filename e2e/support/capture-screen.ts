import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';

import { PROJECT_ROOT } from '@dev/scripts/commands';

import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './phone';

const MAX_ATTEMPT_COUNT = 5;

/** Repeats until two screenshots match, because layout takes several frames after a resize. */
async function saveStableScreenshot(page: Page, file: string) {
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const current = await page.screenshot({ path: file, animations: 'disabled' });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Writes screenshots/<area>/<name>-<size>.png, where <area>.screenshots.ts is the calling file. */
export async function captureScreen(page: Page, testInfo: TestInfo, name: string) {
  const area = path.basename(testInfo.file).replace(/\..*/, '');
  const outputDirectory = path.join(PROJECT_ROOT, 'screenshots', area);
  await page.evaluate(() => window.larumDev.hideSystemBanner());
  // The default viewport is last, so the test continues in it.
  for (const { width, height } of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize({ width, height });
    await saveStableScreenshot(page, path.join(outputDirectory, `${name}-${width}x${height}.png`));
  }
  expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}
