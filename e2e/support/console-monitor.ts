import type { Page } from '@playwright/test';

// Chromium logs every 4xx response as an error, although the app expects and handles refusals.
const REFUSED_REQUEST_PATTERN = /^Failed to load resource: .* status of 4\d\d/;
// A development bundle warns that Reduce Motion is on, which screenshots set on purpose.
const REDUCED_MOTION_PATTERN = /^\[Reanimated\] Reduced motion/;

/** Collects the console errors, console warnings and uncaught exceptions of a page. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [REFUSED_REQUEST_PATTERN, REDUCED_MOTION_PATTERN];

  watchPage(page: Page) {
    page.on('pageerror', (error) => this.messages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.messages.push(message.text());
    });
  }

  allowMessage(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedMessages() {
    return [...new Set(this.messages)].filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
