import type { Page } from '@playwright/test';

import { expectDesktopPixels } from './support/decodedPixels';
import { openScenario, waitForPicture } from './support/preview';
import { expect, test } from './support/test';

/** Waits until a frame of the new size has been decoded. */
async function changeResolution(page: Page, widthPx: number, heightPx: number) {
  await page.evaluate(
    (size) => window.sparepaneDev!.fakeHost.setResolution(size.widthPx, size.heightPx),
    { widthPx, heightPx },
  );
  const canvas = page.getByTestId('video-canvas');
  await expect(canvas).toHaveJSProperty('width', widthPx);
  await expect(canvas).toHaveJSProperty('height', heightPx);
}

function readPicture(page: Page) {
  return page
    .getByTestId('video-canvas')
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'paired');
  await waitForPicture(page);
});

test('a stream at the tablet’s own size fills the screen', async ({ page }) => {
  const pictureRect = await page.getByTestId('video-canvas').boundingBox();

  expect(pictureRect).toEqual({ x: 0, y: 0, width: 1280, height: 800 });
});

test('the picture keeps changing', async ({ page }) => {
  const firstPicture = await readPicture(page);

  await expect.poll(async () => (await readPicture(page)) !== firstPicture).toBe(true);
});

for (const { widthPx, heightPx, expectedRect } of [
  { widthPx: 960, heightPx: 540, expectedRect: { x: 0, y: 40, width: 1280, height: 720 } },
  { widthPx: 900, heightPx: 900, expectedRect: { x: 240, y: 0, width: 800, height: 800 } },
]) {
  test(`a change to ${widthPx} × ${heightPx} letterboxes the picture`, async ({ page }) => {
    await changeResolution(page, widthPx, heightPx);

    for (const testId of ['video-viewport', 'video-canvas']) {
      await expect.poll(() => page.getByTestId(testId).boundingBox()).toEqual(expectedRect);
    }
    await expectDesktopPixels(page);
  });
}

test('decoding resumes after the link drops', async ({ page }) => {
  await page.evaluate(() => window.sparepaneDev!.fakeHost.dropLink());
  await page.waitForFunction(() => window.sparepaneDev!.fakeHost.connectionCount > 1);

  await changeResolution(page, 960, 540);

  await expectDesktopPixels(page);
});
