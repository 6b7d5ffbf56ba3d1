import type { Locator, Page } from '@playwright/test';

import { devServer, expect, test } from './fixtures';

type Position = { x: number; y: number };

const MOVE_STEP_COUNT = 20;
const PEAK_READOUT = /^Peak 300 ppb/;
const EARLIER_DAY_READOUT = /^300 ppb · Moderate · \w+day, \w{3} \d+/;

function getChart(page: Page) {
  return page.getByRole('slider', { name: /^TVOC chart/ });
}

function getOrigin(chart: Locator): Promise<Position> {
  return chart.evaluate((element) => {
    const { x, y } = element.getBoundingClientRect();
    return { x, y };
  });
}

/** Touches `chart` at `start`, moves to `end` and stays down. Playwright itself can only tap. */
async function dragTouch(chart: Locator, start: Position, end = start) {
  const session = await chart.page().context().newCDPSession(chart.page());
  const origin = await getOrigin(chart);

  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const x = origin.x + start.x + ((end.x - start.x) * step) / MOVE_STEP_COUNT;
    const y = origin.y + start.y + ((end.y - start.y) * step) / MOVE_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
}

test.beforeEach(async ({ page, home, openApp }) => {
  const device = await home.pairDevice('coIaq');
  await devServer.replaceReadings(device, {
    hourCount: 7 * 24,
    fixedMeasurements: { tvocPpb: 300 },
  });
  await home.account.startSubscription();
  await openApp({ account: home.account, route: '/air' });
  await expect(page.getByRole('button', { name: /^Mold risk, / })).toBeVisible();
  await getChart(page).scrollIntoViewIfNeeded();
});

test('a tap reads out an earlier hour', async ({ page }) => {
  await getChart(page).tap({ position: { x: 120, y: 80 } });

  await expect(getChart(page)).toHaveAttribute('aria-valuetext', EARLIER_DAY_READOUT);
});

test('a long press reads out an earlier hour', async ({ page }) => {
  await dragTouch(getChart(page), { x: 120, y: 80 });

  await expect(getChart(page)).toHaveAttribute('aria-valuetext', EARLIER_DAY_READOUT);
});

test('a mostly horizontal drag scrubs without scrolling', async ({ page }) => {
  const chart = getChart(page);
  const origin = await getOrigin(chart);

  await dragTouch(chart, { x: 340, y: 80 }, { x: 120, y: 110 });

  await expect(chart).toHaveAttribute('aria-valuetext', EARLIER_DAY_READOUT);
  expect(await getOrigin(chart)).toEqual(origin);
});

test('a mostly vertical drag scrolls without scrubbing', async ({ page }) => {
  const chart = getChart(page);
  const origin = await getOrigin(chart);

  await dragTouch(chart, { x: 120, y: 20 }, { x: 140, y: 220 });

  await expect.poll(async () => (await getOrigin(chart)).y).toBeGreaterThan(origin.y + 100);
  await expect(chart).toHaveAttribute('aria-valuetext', PEAK_READOUT);
});
