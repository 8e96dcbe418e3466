import type { Page } from '@playwright/test';

import { desktopLayout, getPointInRect } from '../../dev/desktop/layout';

import { createTouchscreen, type TouchPoint } from './support/pointers';
import { getDesktopState, mapPictureToPage, openScenario, waitForPicture } from './support/preview';
import { expect, test } from './support/test';

const GESTURE_STEP_COUNT = 20;

function findCenter(page: Page, name: keyof typeof desktopLayout) {
  return mapPictureToPage(page, getPointInRect(desktopLayout[name]));
}

/** Lands, moves and lifts the fingers that `getPoints` gives for a progress of 0–1. */
async function performGesture(page: Page, getPoints: (progress: number) => TouchPoint[]) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressAt(getPoints(0));
  for (let step = 1; step <= GESTURE_STEP_COUNT; step += 1) {
    await touchscreen.moveTo(getPoints(step / GESTURE_STEP_COUNT));
  }
  await touchscreen.liftAll();
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'paired-pro');
  await waitForPicture(page);
});

test('acceptance check 7: a Pro user taps a button in the picture and it is clicked on the Mac', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tapAt(await findCenter(page, 'counterButton'));
  await expect.poll(async () => (await getDesktopState(page)).counter.clickCount).toBe(1);
});

test('a long press is a secondary click', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressAt([await findCenter(page, 'counterButton')]);
  await page.waitForTimeout(600);
  await touchscreen.liftAll();
  await expect
    .poll(async () => (await getDesktopState(page)).counter)
    .toMatchObject({ clickCount: 0, secondaryClickCount: 1 });
});

test('one finger drags a window by the distance that it moves', async ({ page }) => {
  const { x, y } = await findCenter(page, 'counterTitleBar');
  await performGesture(page, (progress) => [{ x: x - 320 * progress, y: y + 200 * progress }]);
  await expect
    .poll(async () => (await getDesktopState(page)).counter.offset)
    .toEqual({ x: expect.closeTo(-320 / 1280), y: expect.closeTo(200 / 800) });
});

test('two fingers scroll the list under them by the distance that they move', async ({ page }) => {
  const { x, y } = await findCenter(page, 'listViewport');
  await performGesture(page, (progress) =>
    [-50, 50].map((offsetX) => ({ x: x + offsetX, y: y - 120 * progress })),
  );
  await expect
    .poll(async () => (await getDesktopState(page)).list)
    .toEqual({ scrollOffset: expect.closeTo(120 / 800), zoom: 1 });
});

test('a pinch zooms the list by the ratio of the finger distances', async ({ page }) => {
  const { x, y } = await findCenter(page, 'listViewport');
  await performGesture(page, (progress) =>
    [-50, 50].map((offsetX) => ({ x: x + offsetX * (1 + progress), y })),
  );
  await expect.poll(async () => (await getDesktopState(page)).list.zoom).toBeCloseTo(2);
});

test('a three-finger tap on a button opens the overlay without clicking', async ({ page }) => {
  const { x, y } = await findCenter(page, 'counterButton');
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tapAt(...[-90, 0, 90].map((offsetX) => ({ x: x + offsetX, y })));
  await expect(page.getByRole('button', { name: 'Disconnect' })).toBeVisible();
  expect(await page.evaluate(() => window.sparepaneDev!.fakeHost.receivedInputEvents)).toEqual([]);
});
