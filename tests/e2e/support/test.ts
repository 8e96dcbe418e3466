import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught exception or a console error in the page. */
export const test = baseTest.extend<{ hasExpectedErrors: boolean }>({
  hasExpectedErrors: [false, { option: true }],
  page: async ({ page, hasExpectedErrors }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errorMessages.push(`${message.text()} (${message.location().url})`);
      }
    });
    // A development server would reload the page whenever a file is saved.
    if (process.env.PREVIEW_URL) await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    if (!hasExpectedErrors) expect(errorMessages, 'page errors and console errors').toEqual([]);
  },
});

export { expect };
