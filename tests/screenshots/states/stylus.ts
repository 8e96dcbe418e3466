import type { Page } from '@playwright/test';

import { desktopLayout, getPointInRect } from '../../../dev/desktop/layout';
import { createPen, createTouchscreen, type PenPoint } from '../../e2e/support/pointers';
import { mapPictureToPage, waitForPicture } from '../../e2e/support/preview';
import type { ScreenState } from '../screenState';
import { waitForText } from '../stateSteps';

const STROKE_POINT_COUNT = 90;

/** Each shape maps 0–1 to a point in the unit square, with the pen's pressure there. */
function traceLoops(progress: number) {
  const angleRad = progress * 6 * Math.PI;
  const envelope = Math.sin(progress * Math.PI);
  return {
    x: 0.14 + 0.72 * progress + 0.11 * Math.sin(angleRad),
    y: 0.38 - 0.15 * envelope * Math.cos(angleRad),
    pressure: envelope * (0.5 + 0.45 * Math.sin(angleRad)),
  };
}

function traceWave(progress: number) {
  return {
    x: 0.14 + 0.72 * progress,
    y: 0.76 - 0.06 * Math.sin(progress * 1.6 * Math.PI),
    pressure: 0.62 * progress,
  };
}

/** Repeats `step` until the page closes, to hold a state that lasts only while input arrives. */
function repeatUntilClosed(page: Page, step: () => Promise<unknown>) {
  void (async () => {
    while (!page.isClosed()) await step();
  })().catch(() => {
    // The step that is in flight when the page closes rejects.
  });
}

async function openAsPro(page: Page) {
  await page.evaluate(() => {
    window.sparepaneDev!.fakeBilling.grantSubscription();
    window.sparepaneDev!.relaunchApp();
  });
  await waitForText(page, 'Nothing here goes to your Mac');
}

/** Leaves the pen in contact, so that the readouts and the curve's dot are live. */
async function drawOnCanvas(page: Page) {
  await page.getByRole('radio', { name: 'Firm' }).click();
  const surface = page.getByTestId('pen-test-surface');
  await surface.scrollIntoViewIfNeeded();
  const canvas = (await surface.boundingBox())!;
  const createStroke = (trace: typeof traceWave): PenPoint[] =>
    Array.from({ length: STROKE_POINT_COUNT + 1 }, (_, index) => {
      const { x, y, pressure } = trace(index / STROKE_POINT_COUNT);
      const position = { x: canvas.x + x * canvas.width, y: canvas.y + y * canvas.height };
      return { ...position, pressure: pressure ** 1.4, tiltX: 28, tiltY: 20 };
    });

  const pen = await createPen(page);
  await pen.drawStroke(createStroke(traceLoops));
  const [firstPoint, ...otherPoints] = createStroke(traceWave);
  await pen.pressAt(firstPoint);
  for (const point of otherPoints) await pen.moveTo(point);
  await waitForText(page, 'Touching');
  return canvas;
}

async function restPalmOnCanvas(page: Page) {
  await openAsPro(page);
  const canvas = await drawOnCanvas(page);
  const touchscreen = await createTouchscreen(page);
  const palm = { x: canvas.x + canvas.width * 0.8, y: canvas.y + canvas.height * 0.9, sizeMm: 40 };
  repeatUntilClosed(page, () => touchscreen.tapAt(palm));
  await waitForText(page, 'Palm ignored');
}

async function hoverOverSketch(page: Page) {
  await waitForPicture(page);
  const point = await mapPictureToPage(page, getPointInRect(desktopLayout.sketchPaper, 0.5, 0.2));
  const pen = await createPen(page);
  let jitterDp = 0.5;
  repeatUntilClosed(page, () => {
    jitterDp = -jitterDp;
    return pen.moveTo({ x: point.x + jitterDp, y: point.y, tiltX: 35, tiltY: 30 });
  });
  await page.waitForFunction(() => window.sparepaneDev!.desktop!.pointer !== null);
}

async function drawWithStrokePreview(page: Page) {
  await waitForPicture(page);
  await page.evaluate(() => window.sparepaneDev!.pressBack());
  await page.getByRole('button', { name: 'Stylus' }).click();
  await page.getByRole('switch', { name: 'Instant ink' }).click();
  await page.getByRole('button', { name: 'Close' }).first().click();
  await page.evaluate(() => window.sparepaneDev!.fakeHost.setLatency(100));

  const center = await mapPictureToPage(page, getPointInRect(desktopLayout.sketchPaper));
  const startMs = Date.now();
  function getSpiralPoint(): PenPoint {
    const elapsedMs = Date.now() - startMs;
    const radiusDp = 60 + (220 * elapsedMs) / (elapsedMs + 3000);
    const angleRad = elapsedMs / 300;
    const pressure = 0.3 + 0.1 * Math.sin(angleRad);
    return {
      x: center.x + 1.3 * radiusDp * Math.cos(angleRad),
      y: center.y + radiusDp * Math.sin(angleRad),
      pressure,
    };
  }
  const pen = await createPen(page);
  await pen.pressAt(getSpiralPoint());
  repeatUntilClosed(page, () => pen.moveTo(getSpiralPoint()));
  // The measured latency follows within two updates of the statistics.
  await page.waitForTimeout(2000);
}

export const stylusStates: ScreenState[] = [
  { name: 'stylus-free-empty', path: '/settings', isMainState: true },
  { name: 'stylus-pro-empty', path: '/settings', prepare: openAsPro },
  {
    name: 'stylus-free-drawn',
    path: '/settings',
    isMainState: true,
    prepare: async (page) => void (await drawOnCanvas(page)),
  },
  { name: 'stylus-palm-rejected', path: '/settings', prepare: restPalmOnCanvas },
  { name: 'stylus-hover-cursor', scenario: 'paired-pro', prepare: hoverOverSketch },
  { name: 'stylus-stroke-preview', scenario: 'paired-pro', prepare: drawWithStrokePreview },
];
