import type { Locator } from '@playwright/test';

/** Scrolls `locator` to the top of its scroll view, or as close as the content allows. */
export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
