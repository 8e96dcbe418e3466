import type { Page } from '@playwright/test';

import { openScenario } from './support/preview';
import { expect, test } from './support/test';

const SCRIM_POINT = { x: 20, y: 20 };

/** Stops the clock first, so that the time between two taps does not depend on load. */
async function openSheet(page: Page) {
  await page.clock.install();
  await openScenario(page, 'first-run');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.getByRole('button', { name: /Turn on hotspot/ }).click();
  const sheet = page.locator('[aria-modal="true"]');
  await expect(sheet).toBeAttached();
  return sheet;
}

test('the second tap of a double tap does not close the sheet that the first one opened', async ({
  page,
}) => {
  const sheet = await openSheet(page);

  await page.mouse.click(SCRIM_POINT.x, SCRIM_POINT.y);
  await page.clock.runFor(1000);

  await expect(sheet).toBeVisible({ timeout: 1000 });
});

test('a later tap outside a sheet closes it', async ({ page }) => {
  const sheet = await openSheet(page);
  await page.clock.resume();
  await sheet.getByRole('button', { name: 'Close' }).click({ trial: true });

  await page.mouse.click(SCRIM_POINT.x, SCRIM_POINT.y);

  await expect(sheet).toBeHidden();
});
