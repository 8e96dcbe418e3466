import { StrokeTrail, TRAIL_SEGMENT_COUNT } from './strokeTrail';
import { createPenEvent } from '../../../tests/support/pipelineHarness';

/** Returns a trail after a stroke that moves from x = 0 to 1 in 1,000 ms, sampled every 2 ms. */
function drawStroke(fields = {}) {
  const trail = new StrokeTrail();
  for (let timeMs = 0; timeMs <= 1000; timeMs += 2) {
    trail.addEvents(
      [createPenEvent(timeMs === 0 ? 'begin' : 'move', { x: timeMs / 1000, ...fields })],
      timeMs,
    );
  }
  return trail;
}

test.each([
  [10, 60],
  [100, 150],
  [5000, 300],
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
  trail.addEvents([createPenEvent('end')], 1000);
  expect(trail.advance(1100, 100)).not.toEqual([]);
  expect(trail.advance(1150, 100)).toEqual([]);
});

test('disappears at once on a cancel', () => {
  const trail = drawStroke();
  trail.addEvents([createPenEvent('cancel')], 1000);
  expect(trail.isEmpty).toBe(true);
});

test('does not join two strokes', () => {
  const trail = drawStroke();
  trail.addEvents([createPenEvent('end'), createPenEvent('begin')], 1010);
  expect(trail.advance(1010, 100)).toHaveLength(1);
});

test.each([{ toolType: 'eraser' }, { button: 'secondary' }, { type: 'touch' }])(
  'is absent for %j',
  (fields) => {
    expect(drawStroke(fields).isEmpty).toBe(true);
  },
);
