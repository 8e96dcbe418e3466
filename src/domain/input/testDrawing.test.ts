import { createCenteredPenEvent } from '../../../tests/support/pipelineHarness';

import { MAX_CHUNK_COUNT, TestDrawing } from './testDrawing';

const CANVAS_SIZE_DP = { width: 400, height: 400 };

function createLine(y, fields = {}) {
  return Array.from({ length: 101 }, (_, index) =>
    createCenteredPenEvent(index === 0 ? 'begin' : 'move', { x: index / 100, y, ...fields }),
  );
}

function getChunksAfter(events) {
  const drawing = new TestDrawing();
  for (const event of events) drawing.addEvent(event, CANVAS_SIZE_DP);
  return drawing.chunks;
}

test('draws wider with more pressure', () => {
  const [{ points }] = getChunksAfter([
    createCenteredPenEvent('begin', { pressure: 0 }),
    createCenteredPenEvent('move', { pressure: 1 }),
  ]);
  expect(points.map(({ width }) => width)).toEqual([1, 16]);
});

test('splits a long stroke into small chunks that join', () => {
  const chunks = getChunksAfter(createLine(0.5));
  expect(Math.max(...chunks.map(({ bounds }) => bounds.width))).toBeLessThanOrEqual(100);
  expect(chunks[1].points[0]).toBe(chunks[0].points.at(-1));
});

test('adds no points for a resting pen', () => {
  const restingSamples = Array(1000).fill(createCenteredPenEvent('move'));
  expect(
    getChunksAfter([createCenteredPenEvent('begin'), ...restingSamples])[0].points,
  ).toHaveLength(1);
});

test('keeps only the newest ink after long drawing', () => {
  const chunks = getChunksAfter([...Array(200).fill(createLine(0.1)).flat(), ...createLine(0.9)]);
  expect(chunks).toHaveLength(MAX_CHUNK_COUNT);
  expect(chunks.at(-1).points[0].y).toBe(360);
});

test('removes a stroke that is cancelled', () => {
  const palm = { type: 'touch' };
  expect(
    getChunksAfter([...createLine(0.5, palm), createCenteredPenEvent('cancel', palm)]),
  ).toEqual([]);
});

test('erases only the stroke under the eraser', () => {
  const eraserTap = createCenteredPenEvent('begin', { toolType: 'eraser', y: 0.25 });
  const chunks = getChunksAfter([...createLine(0.25), ...createLine(0.75), eraserTap]);
  expect(new Set(chunks.map(({ points }) => points[0].y))).toEqual(new Set([300]));
});

test('draws nothing for hover or scrolling', () => {
  expect(
    getChunksAfter([createCenteredPenEvent('hover'), ...createLine(0.5, { type: 'scroll' })]),
  ).toEqual([]);
});
