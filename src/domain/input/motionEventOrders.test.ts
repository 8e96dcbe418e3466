import { createPipelineHarness } from '../../../tests/support/pipelineHarness';
import {
  createFingerSample as finger,
  createMouseSample as mouse,
  createPenSample as pen,
  createTap,
  getOffsetPosition,
} from '../../../tests/support/pointerSamples';

import { MotionAction, MotionToolType } from './rawPointerSample';

const STROKE = ['pen begin', 'pen move', 'pen end'];
const CANCELLED_DRAG = ['touch begin', 'touch move', 'touch cancel'];
const SECOND_POINTER = { pointerId: 1, ...getOffsetPosition(40) };

function summarizeBatches(...batches) {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(...batches);
  return getSummary();
}

describe('pen and palm in one MotionEvent stream', () => {
  test('sends only the stroke when the palm lands first', () => {
    const summary = summarizeBatches(
      finger('down', 0),
      [finger('move', 300), pen('pointerDown', 300, SECOND_POINTER)],
      [finger('move', 310, getOffsetPosition(5)), pen('move', 310, SECOND_POINTER)],
      [finger('move', 320, getOffsetPosition(5)), pen('pointerUp', 320, SECOND_POINTER)],
      finger('up', 2000, getOffsetPosition(5)),
    );
    expect(summary).toEqual(STROKE);
  });

  test('keeps the stroke when Android cancels the palm with FLAG_CANCELED', () => {
    const summary = summarizeBatches(
      pen('down', 0),
      [pen('move', 10), finger('pointerDown', 10, SECOND_POINTER)],
      [pen('move', 20), finger('pointerUp', 20, { ...SECOND_POINTER, isCanceled: true })],
      pen('up', 30),
    );
    expect(summary).toEqual(['pen begin', 'pen move', 'pen move', 'pen end']);
  });
});

describe('pen and palm as separate devices, both with pointer ID 0', () => {
  test.each([
    ['before', [finger('cancel', 300), pen('down', 300)]],
    ['after', [pen('down', 300), finger('cancel', 300)]],
  ])('sends only the stroke when the palm is cancelled %s the pen lands', (_, landing) => {
    const summary = summarizeBatches(
      finger('down', 0),
      ...landing,
      pen('move', 310),
      pen('up', 320),
    );
    expect(summary).toEqual(STROKE);
  });
});

test('cancels a side-button stroke on Samsung’s code 214', () => {
  const samples = [211, 214].map((action, index) => pen('move', index, { action }));
  expect(summarizeBatches(...samples)).toEqual(['pen begin', 'pen cancel']);
});

describe('a cancel with no tool type, as a parent view synthesizes it', () => {
  const cancel = { action: MotionAction.cancel, toolType: MotionToolType.unknown, timeMs: 300 };

  test('releases the pen', () => {
    expect(summarizeBatches(pen('down', 0), cancel)).toEqual(['pen begin', 'pen cancel']);
  });

  test('releases the mouse', () => {
    expect(summarizeBatches(mouse('down', 0), cancel)).toEqual(['touch begin', 'touch cancel']);
  });

  test('releases a finger whose pointer ID is not 0', () => {
    const drag = [finger('down', 0, { pointerId: 1 }), finger('move', 200, SECOND_POINTER)];
    expect(summarizeBatches(...drag, cancel)).toEqual(CANCELLED_DRAG);
  });

  test('lets fingers work again after a stroke', () => {
    const summary = summarizeBatches(pen('down', 0), cancel, ...createTap(3000));
    expect(summary.slice(-2)).toEqual(['touch begin', 'touch end']);
  });
});

describe('after a release during a stroke', () => {
  function getTouchSummaryAfterRelease(...batches) {
    const { feedBatches, pipeline, getSummary } = createPipelineHarness();
    feedBatches(pen('down', 0));
    pipeline.release();
    feedBatches(...batches);
    return getSummary().filter((entry) => entry.startsWith('touch'));
  }

  test('accepts fingers 2 s later if the pen’s up never arrives', () => {
    expect(getTouchSummaryAfterRelease(...createTap(2001))).toEqual(['touch begin', 'touch end']);
  });

  test('still rejects fingers while the pen stays in contact', () => {
    expect(getTouchSummaryAfterRelease(pen('move', 10), ...createTap(5000))).toEqual([]);
  });
});

describe.each([NaN, Infinity])('a sample at x = %d', (xPx) => {
  test('does not pull a stroke to the edge', () => {
    const { feedBatches, events } = createPipelineHarness();
    feedBatches(pen('down', 0), pen('move', 5, { xPx }), pen('move', 10));
    expect(events.map(({ x }) => x)).toEqual([0.5, 0.5]);
  });

  test('releases a stroke at its last position when it is the up', () => {
    const { feedBatches, events } = createPipelineHarness();
    feedBatches(pen('down', 0), pen('up', 5, { xPx }));
    expect(events[1]).toMatchObject({ phase: 'cancel', x: 0.5 });
  });

  test('does not start a scroll or pinch from two resting fingers', () => {
    const summary = summarizeBatches(
      finger('down', 0),
      finger('pointerDown', 10, SECOND_POINTER),
      finger('move', 300, { xPx }),
    );
    expect(summary).toEqual([]);
  });
});
