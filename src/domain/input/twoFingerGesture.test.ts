import { createPipelineHarness } from '../../../tests/support/pipelineHarness';
import {
  createFingerSample as finger,
  getOffsetPosition,
  PIXELS_PER_MM,
} from '../../../tests/support/pointerSamples';

/** One MotionEvent with two fingers side by side, around a point at an offset from the center. */
function createPair(timeMs, { spanMm = 20, rightMm = 0, downMm = 0 }, secondAction = 'move') {
  return [
    finger('move', timeMs, { pointerId: 0, ...getOffsetPosition(rightMm - spanMm / 2, downMm) }),
    finger(secondAction, timeMs, {
      pointerId: 1,
      ...getOffsetPosition(rightMm + spanMm / 2, downMm),
    }),
  ];
}

function landTwoFingers() {
  const harness = createPipelineHarness();
  harness.feedBatches(finger('down', 0, getOffsetPosition(-10)), createPair(20, {}, 'pointerDown'));
  return harness;
}

test('begins a scroll at the midpoint of the fingers', () => {
  const { feedBatches, events } = landTwoFingers();
  feedBatches(createPair(200, { downMm: 10 }));
  expect(events[0]).toMatchObject({
    type: 'scroll',
    phase: 'begin',
    x: expect.closeTo(0.5),
    y: 0.5,
  });
});

test('scrolls the content by the distance that the fingers moved', () => {
  const { feedBatches, events } = landTwoFingers();
  feedBatches(createPair(200, { downMm: 10 }), createPair(210, { downMm: 4, rightMm: 3 }));
  expect(events.slice(1)).toMatchObject([
    {
      scrollDeltaX: expect.closeTo(0, 5),
      scrollDeltaY: expect.closeTo((10 * PIXELS_PER_MM) / 1600, 5),
    },
    {
      scrollDeltaX: expect.closeTo((3 * PIXELS_PER_MM) / 2560, 5),
      scrollDeltaY: expect.closeTo((-6 * PIXELS_PER_MM) / 1600, 5),
    },
  ]);
});

test('scrolls, not pinches, when both fingers move along the line between them', () => {
  const { feedBatches, getSummary } = landTwoFingers();
  feedBatches([...createPair(200, { rightMm: 8 }), ...createPair(204, { rightMm: 16 })]);
  expect(getSummary()).toEqual(['scroll begin', 'scroll move', 'scroll move']);
});

test('reports each pinch scale relative to the previous event', () => {
  const { feedBatches, events } = landTwoFingers();
  feedBatches(createPair(200, { spanMm: 40 }), createPair(210, { spanMm: 30 }));
  expect(events).toMatchObject(
    [1, 2, 0.75].map((scale) => ({
      type: 'pinch',
      x: expect.closeTo(0.5),
      pinchScale: expect.closeTo(scale),
    })),
  );
});

test('keeps the pinch scale finite when the fingers meet', () => {
  const { feedBatches, events } = landTwoFingers();
  feedBatches(createPair(200, { spanMm: 0 }), createPair(210, { spanMm: 20 }));
  expect(events.map(({ pinchScale }) => pinchScale)).toEqual([
    1,
    expect.closeTo(0.25),
    expect.closeTo(4),
  ]);
});

test('stays a scroll when the fingers spread later', () => {
  const { feedBatches, events } = landTwoFingers();
  feedBatches(createPair(200, { downMm: 5 }), createPair(300, { downMm: 6, spanMm: 80 }));
  expect(new Set(events.map(({ type }) => type))).toEqual(new Set(['scroll']));
});

test('sends nothing for 150 ms after the second finger lands', () => {
  const { feedBatches, events } = landTwoFingers();
  feedBatches(createPair(170, { downMm: 10 }));
  expect(events).toEqual([]);
});

test('sends a flick that lifts within 150 ms', () => {
  const { feedBatches, getSummary } = landTwoFingers();
  feedBatches(createPair(90, { downMm: 10 }, 'pointerUp'));
  expect(getSummary()).toEqual(['scroll begin', 'scroll move', 'scroll end']);
});

test('does not click for a two-finger tap', () => {
  const { feedBatches, events } = landTwoFingers();
  feedBatches(createPair(90, {}, 'pointerUp'), finger('up', 100, getOffsetPosition(-10)));
  expect(events).toEqual([]);
});

test('ignores the finger that stays down after a scroll', () => {
  const { feedBatches, getSummary } = landTwoFingers();
  feedBatches(createPair(200, { downMm: 10 }, 'pointerUp'), finger('move', 500), finger('up', 600));
  expect(getSummary()).toEqual(['scroll begin', 'scroll move', 'scroll end']);
});

test('cancels a scroll when a third finger lands', () => {
  const { feedBatches, getSummary } = landTwoFingers();
  feedBatches(
    createPair(200, { downMm: 10 }),
    finger('pointerDown', 400, { pointerId: 2 }),
    createPair(700, { downMm: 30 }),
  );
  expect(getSummary()).toEqual(['scroll begin', 'scroll move', 'scroll cancel']);
});

test('cancels a drag and scrolls when a second finger joins it', () => {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(finger('down', 0), finger('move', 200, getOffsetPosition(-10)));
  feedBatches(createPair(300, {}, 'pointerDown'), createPair(500, { downMm: 10 }));
  expect(getSummary().slice(-3)).toEqual(['touch cancel', 'scroll begin', 'scroll move']);
});
