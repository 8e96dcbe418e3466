import type { Page } from '@playwright/test';

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).first().waitFor();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

/** Restarts the app without its timeouts of `delayMs`, so that a brief state lasts until captured. */
export async function relaunchWithoutTimeouts(page: Page, delayMs: number) {
  await page.evaluate((droppedDelayMs) => {
    const startTimeout = window.setTimeout;
    window.setTimeout = (callback, requestedDelayMs, ...args) =>
      requestedDelayMs === droppedDelayMs ? 0 : startTimeout(callback, requestedDelayMs, ...args);
    window.sparepaneDev!.relaunchApp();
  }, delayMs);
}
