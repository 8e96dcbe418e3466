import { createCenteredPenEvent } from '../../../tests/support/pipelineHarness';

import { StrokeTrail, TRAIL_SEGMENT_COUNT } from './strokeTrail';

/** Returns a trail at 1,000 ms: a stroke has moved from x = 0 to 1, and a frame was just decoded. */
function drawStroke(fields = {}) {
  const trail = new StrokeTrail();
  for (let timeMs = 0; timeMs <= 1000; timeMs += 2) {
    trail.addEvents(
      [createCenteredPenEvent(timeMs === 0 ? 'begin' : 'move', { x: timeMs / 1000, ...fields })],
      timeMs,
    );
  }
  trail.recordDecodedFrame(1000);
  return trail;
}

test.each([
  [10, 50],
  [100, 140],
  [5000, 400],
])('at a latency of %d ms, covers the last %d ms', (latencyMs, durationMs) => {
  const [oldest] = drawStroke().advance(1000, latencyMs);
  expect(1000 - oldest.sentAtMs).toBeLessThan(durationMs);
  expect(1000 - oldest.sentAtMs).toBeGreaterThan(durationMs * 0.9);
});

test('reaches the pen tip with a bounded number of points', () => {
  const points = drawStroke().advance(1000, 250);
  expect(points.at(-1).x).toBe(1);
  expect(points.length).toBeLessThanOrEqual(TRAIL_SEGMENT_COUNT + 1);
});

test('outlasts the lift until the picture has caught up', () => {
  const trail = drawStroke();
  trail.addEvents([createCenteredPenEvent('end')], 1000);
  expect(trail.advance(1100, 100)).not.toEqual([]);
  trail.recordDecodedFrame(1140);
  expect(trail.advance(1140, 100)).toEqual([]);
});

test('keeps its tail while the next frame is late', () => {
  const trail = drawStroke();
  const [oldest] = trail.advance(1000, 100);
  expect(trail.advance(1120, 100)[0]).toBe(oldest);
});

test('disappears even if no frame comes', () => {
  expect(drawStroke().advance(1290, 100)).toEqual([]);
});

test('disappears at once on a cancel', () => {
  const trail = drawStroke();
  trail.addEvents([createCenteredPenEvent('cancel')], 1000);
  expect(trail.isEmpty).toBe(true);
});

test('does not join two strokes', () => {
  const trail = drawStroke();
  trail.addEvents([createCenteredPenEvent('end'), createCenteredPenEvent('begin')], 1010);
  expect(trail.advance(1010, 100)).toHaveLength(1);
});

test.each([{ toolType: 'eraser' }, { button: 'secondary' }, { type: 'touch' }])(
  'is absent for %j',
  (fields) => {
    expect(drawStroke(fields).isEmpty).toBe(true);
  },
);
