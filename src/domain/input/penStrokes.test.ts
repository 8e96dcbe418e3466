import { createPipelineHarness, LETTERBOXED } from '../../../tests/support/pipelineHarness';
import { createPenSample as pen, getOffsetPosition } from '../../../tests/support/pointerSamples';

import { MotionButton } from './rawPointerSample';

describe('samples', () => {
  const historicalBatch = [1, 2, 3, 4].map((index) =>
    pen('move', 100 + index, {
      xPx: index * 256,
      pressure: index / 8,
      tiltRad: (index * Math.PI) / 18,
    }),
  );

  test('turns a MotionEvent with 3 historical samples into 4 events with their own values', () => {
    const { feedBatches, events } = createPipelineHarness();
    feedBatches(pen('down', 100), historicalBatch);
    expect(events.slice(1)).toMatchObject(
      [1, 2, 3, 4].map((index) => ({
        phase: 'move',
        t: 100 + index,
        x: index / 10,
        pressure: index / 8,
        tiltY: expect.closeTo(index * 10),
      })),
    );
  });

  test('delivers a batch in one call, with no timer', () => {
    const { feedBatches, onEvents } = createPipelineHarness();
    feedBatches(pen('down', 100), historicalBatch);
    expect(onEvents.mock.calls.map(([events]) => events.length)).toEqual([1, 4]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('ignores ACTION_BUTTON_PRESS inside a stroke', () => {
    const { feedBatches, getSummary } = createPipelineHarness();
    feedBatches(pen('down', 0), pen('move', 5, { action: 11 }), pen('up', 10));
    expect(getSummary()).toEqual(['pen begin', 'pen end']);
  });

  test('applies a new pressure curve from the next stroke', () => {
    const { feedBatches, configure, events } = createPipelineHarness();
    const light = { pressure: 0.25 };
    feedBatches(pen('down', 0, light));
    configure({ pressureCurve: 'firm' });
    feedBatches(pen('move', 5, light), pen('up', 10, light), pen('down', 900, light));
    expect(events.map(({ pressure }) => pressure)).toEqual([
      0.25,
      0.25,
      0.25,
      expect.closeTo(0.4353),
    ]);
  });
});

describe('letterbox', () => {
  test('maps (1280, 80) to (0.5, 0) for a 1920 × 1080 stream', () => {
    const { feedBatches, events } = createPipelineHarness(LETTERBOXED);
    feedBatches(pen('down', 0, { xPx: 1280, yPx: 80 }));
    expect(events).toMatchObject([{ x: 0.5, y: 0 }]);
  });

  test('ignores a contact that begins in the letterbox until it lifts', () => {
    const { feedBatches, events } = createPipelineHarness(LETTERBOXED);
    feedBatches(pen('down', 0, { yPx: 79 }), pen('move', 5), pen('up', 10), pen('down', 20));
    expect(events).toMatchObject([{ phase: 'begin', t: 20 }]);
  });

  test('ends a stroke that lifts in the letterbox at the edge', () => {
    const { feedBatches, events } = createPipelineHarness(LETTERBOXED);
    feedBatches(pen('down', 0), pen('up', 10, { yPx: 1590 }));
    expect(events[1]).toMatchObject({ phase: 'end', y: 1 });
  });
});

describe('release', () => {
  test.each([
    ['a release', ({ pipeline }) => pipeline.release()],
    ['a new picture rectangle', ({ configure }) => configure(LETTERBOXED)],
    ['a system cancel', ({ feedBatches }) => feedBatches(pen('cancel', 5))],
  ])('cancels once on %s and ignores the rest of the contact', (_, interrupt) => {
    const harness = createPipelineHarness();
    harness.feedBatches(pen('down', 0));
    interrupt(harness);
    harness.feedBatches(pen('move', 10), pen('up', 20));
    jest.runAllTimers();
    expect(harness.getSummary()).toEqual(['pen begin', 'pen cancel']);
  });

  test('cancels a stroke whose up was lost when the next one begins', () => {
    const { feedBatches, getSummary } = createPipelineHarness();
    feedBatches(pen('down', 0), pen('down', 900));
    expect(getSummary()).toEqual(['pen begin', 'pen cancel', 'pen begin']);
  });

  test('ends a stroke whose up was lost when the pen hovers', () => {
    const { feedBatches, getSummary } = createPipelineHarness();
    feedBatches(pen('down', 0), pen('hoverMove', 10));
    expect(getSummary()).toEqual(['pen begin', 'pen end', 'pen hover']);
  });
});

describe('side button', () => {
  test.each([
    ['BUTTON_STYLUS_PRIMARY', MotionButton.stylusPrimary],
    ['BUTTON_SECONDARY', MotionButton.secondary],
  ])('makes the whole stroke secondary when %s is held at contact', (_, buttonState) => {
    const { feedBatches, events } = createPipelineHarness();
    feedBatches(pen('down', 0, { buttonState }), pen('move', 5), pen('up', 10));
    expect(events.map(({ button }) => button)).toEqual(['secondary', 'secondary', 'secondary']);
  });

  test('keeps a stroke primary when the button is pressed midway', () => {
    const { feedBatches, events } = createPipelineHarness();
    feedBatches(pen('down', 0), pen('move', 5, { buttonState: MotionButton.stylusPrimary }));
    expect(events[1].button).toBe('primary');
  });

  test('reads Samsung’s codes 211, 213 and 212 as a secondary down, move and up', () => {
    const { feedBatches, events } = createPipelineHarness();
    feedBatches(...[211, 213, 212].map((action, index) => pen('move', index, { action })));
    expect(events).toMatchObject(
      ['begin', 'move', 'end'].map((phase) => ({ phase, button: 'secondary' })),
    );
  });
});

describe('click count', () => {
  const createPenTap = (timeMs, fields) => [
    pen('down', timeMs, fields),
    pen('up', timeMs + 40, fields),
  ];

  function getClickCounts(...samples) {
    const { feedBatches, events } = createPipelineHarness();
    feedBatches(...samples.flat());
    return events.filter(({ phase }) => phase === 'end').map(({ clickCount }) => clickCount);
  }

  test('counts a second tap within 300 ms and 3 mm', () => {
    expect(getClickCounts(createPenTap(0), createPenTap(340, getOffsetPosition(2.9)))).toEqual([
      1, 2,
    ]);
  });

  test('starts again 301 ms after the lift', () => {
    expect(getClickCounts(createPenTap(0), createPenTap(341))).toEqual([1, 1]);
  });

  test('starts again 3.1 mm away', () => {
    expect(getClickCounts(createPenTap(0), createPenTap(100, getOffsetPosition(3.1)))).toEqual([
      1, 1,
    ]);
  });

  test('starts again after a stroke', () => {
    const stroke = [pen('down', 0), pen('up', 40, getOffsetPosition(20))];
    expect(getClickCounts(stroke, createPenTap(100))).toEqual([1, 1]);
  });

  test('stops at 3', () => {
    expect(getClickCounts(...[0, 100, 200, 300].map((timeMs) => createPenTap(timeMs)))).toEqual([
      1, 2, 3, 3,
    ]);
  });
});
