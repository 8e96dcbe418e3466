import { createCanvas } from '@napi-rs/canvas';
import { hex } from '@scure/base';

import { createDesktopScene } from './desktopScene';
import { desktopLayout, getPointInRect } from './layout';
import { palette } from './palette';

const STROKE_START = getPointInRect(desktopLayout.sketchPaper, 0.2, 0.2);
const STROKE_MIDDLE = getPointInRect(desktopLayout.sketchPaper, 0.5, 0.2);
const STROKE_END = getPointInRect(desktopLayout.sketchPaper, 0.8, 0.2);

function createScene(widthPx = 640, heightPx = 400) {
  const scene = createDesktopScene(createCanvas);
  scene.resize(widthPx, heightPx);
  return scene;
}

function readColor(scene, { x, y }) {
  const canvas = scene.paint();
  const { data } = canvas.getContext('2d').getImageData(x * canvas.width, y * canvas.height, 1, 1);
  return `#${hex.encode(Uint8Array.from(data.slice(0, 3)))}`;
}

/** Paints between the events, as a live stream does. */
function drawLine(scene, toolType = 'pen') {
  const pen = { type: 'pen', toolType, button: 'primary', pressure: 1, tiltX: 0, tiltY: 0 };
  scene.applyInput({ ...pen, ...STROKE_START, phase: 'begin' });
  scene.paint();
  scene.applyInput({ ...pen, ...STROKE_END, phase: 'move' });
  scene.applyInput({ ...pen, ...STROKE_END, phase: 'end' });
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it.each([
  [640, 400],
  [960, 540],
  [400, 640],
])('paints the button at its exported rectangle at %i × %i', (widthPx, heightPx) => {
  const point = getPointInRect(desktopLayout.counterButton, 0.1, 0.5);
  expect(readColor(createScene(widthPx, heightPx), point)).toBe(palette.accent);
});

it('paints a stroke in ink', () => {
  const scene = createScene();
  drawLine(scene);
  expect(readColor(scene, STROKE_MIDDLE)).toBe(palette.penInk);
});

it('removes the sample drawing at the first stroke', () => {
  const scene = createScene();
  const sampleUnderline = getPointInRect(desktopLayout.sketchPaper, 0.5, 0.745);
  expect(readColor(scene, sampleUnderline)).not.toBe(palette.paper);
  drawLine(scene);
  expect(readColor(scene, sampleUnderline)).toBe(palette.paper);
});

it('restores the paper under the eraser', () => {
  const scene = createScene();
  drawLine(scene);
  drawLine(scene, 'eraser');
  expect(readColor(scene, STROKE_MIDDLE)).toBe(palette.paper);
});

it('keeps its strokes at a new resolution', () => {
  const scene = createScene();
  drawLine(scene);
  scene.resize(960, 540);
  expect(readColor(scene, STROKE_MIDDLE)).toBe(palette.penInk);
});

it('is unchanged after a paint until the next tick', () => {
  const scene = createScene();
  scene.paint();
  expect(scene.hasChanged).toBe(false);
  jest.advanceTimersByTime(34);
  expect(scene.hasChanged).toBe(true);
});
