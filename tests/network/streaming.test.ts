import assert from 'node:assert/strict';
import { test } from 'node:test';

import { desktopLayout, getPointInRect } from '../../dev/desktop/layout';
import { palette } from '../../dev/desktop/palette';
import { createPenEvent } from '../../dev/penEvent';

import { startLoopbackCompanion } from './support/companion';
import { decodeLastPicture, probeFrames } from './support/decodeVideo';
import { connectTablet } from './support/loopbackTablet';
import { waitUntil } from './support/waitUntil';

/** Per 8-bit channel, for quantization and chroma subsampling. */
const COLOR_TOLERANCE = 16;
/** More than the flow-control window, so the last of them was captured after the call. */
const FRESH_FRAME_COUNT = 12;
/** Clear of the button's label and of the pointer. */
const BUTTON_FILL_POINT = getPointInRect(desktopLayout.counterButton, 0.08);

function assertColor(actual, expectedHex) {
  const expected = [...Buffer.from(expectedHex.slice(1), 'hex')];
  assert.ok(
    expected.every((channel, index) => Math.abs(channel - actual[index]) <= COLOR_TOLERANCE),
    `Expected RGB ${expected}, but decoded ${actual}`,
  );
}

async function startStreaming(context) {
  const companion = await startLoopbackCompanion(context, ['--auto-approve']);
  const { link, received, result } = connectTablet(context, companion);
  assert.equal((await result).status, 'accepted');

  /** Resolves to all frames since the start of the stream. */
  async function waitForFreshFrames() {
    const frameCount = received.frames.length + FRESH_FRAME_COUNT;
    await waitUntil(() => received.frames.length >= frameCount);
    return [...received.frames];
  }

  return { link, received, waitForFreshFrames };
}

test('the received stream decodes to the desktop', async (context) => {
  const { received, waitForFreshFrames } = await startStreaming(context);
  const readPixel = await decodeLastPicture(await waitForFreshFrames(), received.config);
  assertColor(readPixel(BUTTON_FILL_POINT), palette.accent);
  assertColor(readPixel(getPointInRect(desktopLayout.sketchPaper, 0.98, 0.95)), palette.paper);
});

test('a press on the button changes its decoded pixels', async (context) => {
  const { link, received, waitForFreshFrames } = await startStreaming(context);
  await waitForFreshFrames();
  link.send([createPenEvent({ phase: 'begin', ...getPointInRect(desktopLayout.counterButton) })]);
  const readPixel = await decodeLastPicture(await waitForFreshFrames(), received.config);
  assertColor(readPixel(BUTTON_FILL_POINT), palette.pressedAccent);
});

test('the stream is one key frame, then P-frames without reordering', async (context) => {
  const { waitForFreshFrames } = await startStreaming(context);
  const frames = await waitForFreshFrames();
  assert.deepEqual(await probeFrames(frames), {
    pictureTypes: frames.map((_, index) => (index === 0 ? 'I' : 'P')),
    reorderFrameCount: 0,
  });
});

test('a requested key frame decodes without the frames before it', async (context) => {
  const { link, received, waitForFreshFrames } = await startStreaming(context);
  await waitForFreshFrames();
  link.requestKeyFrame();
  const keyFrame = await waitUntil(() =>
    received.frames.slice(1).find((frame) => frame.isKeyFrame),
  );
  const readPixel = await decodeLastPicture([keyFrame], received.config);
  assertColor(readPixel(BUTTON_FILL_POINT), palette.accent);
});
