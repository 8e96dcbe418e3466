import type { Page } from '@playwright/test';

import { desktopLayout, getPointInRect } from '../../dev/desktop/layout';
import { palette } from '../../dev/desktop/palette';

import { type DecodedFrame, isColorNear, readDecodedFrame } from './support/decodedPixels';
import { createPen, createTouchscreen } from './support/pointers';
import { getDesktopState, mapPictureToPage, openScenario, waitForPicture } from './support/preview';
import { expect, test } from './support/test';

/** Fractions of the sketch's paper. */
const LINE_Y = 0.4;
const LINE_START_X = 0.1;
const LINE_END_X = 0.9;
const ROW_COUNT = 500;

function mapPaperToPage(page: Page, x: number, y: number) {
  return mapPictureToPage(page, getPointInRect(desktopLayout.sketchPaper, x, y));
}

/** Returns the y of each row that is not blank paper in the column at `x`, clear of the borders. */
function findInkedRows(frame: DecodedFrame, x: number) {
  return Array.from({ length: ROW_COUNT }, (_, row) => 0.03 + (0.94 * row) / ROW_COUNT).filter(
    (y) =>
      !isColorNear(frame.getColor(getPointInRect(desktopLayout.sketchPaper, x, y)), palette.paper),
  );
}

test('a pen stroke with rising pressure beside a resting palm returns as one widening line and nothing else', async ({
  page,
}) => {
  await openScenario(page, 'paired-pro');
  await waitForPicture(page);
  const pen = await createPen(page);
  const touchscreen = await createTouchscreen(page);
  const start = await mapPaperToPage(page, LINE_START_X, LINE_Y);
  const end = await mapPaperToPage(page, LINE_END_X, LINE_Y);
  // Small enough for a finger, so only the pen's presence can reject it.
  const palm = { ...(await mapPaperToPage(page, 0.4, 0.8)), sizeMm: 12 };

  await touchscreen.pressAt([palm]);
  await pen.pressAt({ ...start, pressure: 0.1 });
  for (let step = 1; step <= 40; step += 1) {
    const progress = step / 40;
    await pen.moveTo({
      x: start.x + (end.x - start.x) * progress,
      y: start.y,
      pressure: 0.1 + 0.9 * progress,
    });
    await touchscreen.moveTo([{ ...palm, x: palm.x + step * 4 }]);
  }
  await pen.liftAt(end);
  await pen.leaveRange();
  await touchscreen.liftAll();

  await expect.poll(async () => (await getDesktopState(page)).pointer).toBeNull();
  await expect(async () => {
    const frame = await readDecodedFrame(page);
    const widths = [0.15, 0.4, 0.65, 0.88].map((x) => findInkedRows(frame, x).length);
    expect(widths[0]).toBeGreaterThan(0);
    widths.slice(1).forEach((width, index) => expect(width).toBeGreaterThan(widths[index]));

    const columns = Array.from({ length: 190 }, (_, index) => 0.025 + index * 0.005);
    const strayRows = columns
      .flatMap((x) => findInkedRows(frame, x))
      .filter((y) => Math.abs(y - LINE_Y) > 0.03);
    expect(strayRows).toEqual([]);
  }).toPass({ timeout: 30_000 });
});

test('the hover cursor is centered on the pen and disappears when it leaves range', async ({
  page,
}) => {
  await openScenario(page, 'paired-pro');
  await waitForPicture(page);
  const pen = await createPen(page);
  const cursor = page.getByTestId('hover-cursor');

  await expect(async () => {
    await pen.moveTo({ x: 390, y: 300 });
    await pen.moveTo({ x: 400, y: 300 });
    await expect(cursor).toHaveCSS('opacity', '1', { timeout: 500 });
    const { x, y, width, height } = (await cursor.boundingBox())!;
    expect([x + width / 2, y + height / 2]).toEqual([
      expect.closeTo(400, 0),
      expect.closeTo(300, 0),
    ]);
  }).toPass({ timeout: 30_000 });

  await pen.leaveRange();
  await expect(cursor).toHaveCSS('opacity', '0');
});
