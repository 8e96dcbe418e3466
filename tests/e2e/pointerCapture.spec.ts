import { desktopLayout, getPointInRect } from '../../dev/desktop/layout';

import { createPen, createTouchscreen } from './support/pointers';
import { getDesktopState, mapPictureToPage, openScenario, waitForPicture } from './support/preview';
import { expect, test } from './support/test';

// At two physical pixels per dp, a mix-up of the units misses its target.
test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'paired-pro');
  await waitForPicture(page);
});

test('a browser pen’s position and tilt reach the Mac unchanged', async ({ page }) => {
  const target = getPointInRect(desktopLayout.sketchPaper);
  const pen = await createPen(page);

  await pen.pressAt({ ...(await mapPictureToPage(page, target)), tiltX: -40, tiltY: 25 });

  await expect
    .poll(async () => (await getDesktopState(page)).pointer)
    .toEqual({
      tool: 'pen',
      x: expect.closeTo(target.x),
      y: expect.closeTo(target.y),
      tiltX: expect.closeTo(-40, 1),
      tiltY: expect.closeTo(25, 1),
    });
});

test('the mouse wheel scrolls the list down', async ({ page }) => {
  const { x, y } = await mapPictureToPage(page, getPointInRect(desktopLayout.listViewport));
  await page.mouse.move(x, y);

  await page.mouse.wheel(0, 200);

  await expect.poll(async () => (await getDesktopState(page)).list.scrollOffset).toBeGreaterThan(0);
});

test('a cancelled touch releases the button without a click', async ({ page }) => {
  const { x, y } = await mapPictureToPage(page, getPointInRect(desktopLayout.counterButton));
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressAt([{ x, y }]);
  await touchscreen.moveTo([{ x: x + 40, y }]);
  await page.waitForFunction(() => window.sparepaneDev!.desktop!.press);

  await touchscreen.cancelAll();

  await expect
    .poll(() => getDesktopState(page))
    .toMatchObject({ press: null, counter: { clickCount: 0, secondaryClickCount: 0 } });
});
