import { createPipelineHarness, LETTERBOXED } from '../../../tests/support/pipelineHarness';
import { createPenSample as pen } from '../../../tests/support/pointerSamples';

import { MotionToolType } from './rawPointerSample';

const ERASER = { toolType: MotionToolType.eraser };

test('reports hover with tilt and no pressure', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(pen('hoverEnter', 0, { tiltRad: Math.PI / 6 }));
  expect(events).toMatchObject([{ phase: 'hover', pressure: 0, tiltY: expect.closeTo(30) }]);
});

test('sends no exit inside Android’s hover exit, down, up, hover enter', () => {
  const { feedBatches, getSummary } = createPipelineHarness();
  for (const action of ['hoverMove', 'hoverExit', 'down', 'move', 'up', 'hoverEnter']) {
    feedBatches(pen(action, performance.now()));
    jest.advanceTimersByTime(49);
  }
  expect(getSummary()).toEqual(['pen hover', 'pen begin', 'pen move', 'pen end', 'pen hover']);
});

test.each([
  ['a hover exit', ['hoverMove', 'hoverExit']],
  ['an up', ['down', 'up']],
])('sends exit 50 ms after %s', (_, actions) => {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(...actions.map((action) => pen(action, 0)));
  jest.advanceTimersByTime(49);
  expect(getSummary()).not.toContain('pen exit');
  jest.advanceTimersByTime(1);
  expect(getSummary().at(-1)).toBe('pen exit');
});

test('sends exit 2 s after the last hover sample when no hover exit arrives', () => {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(pen('hoverEnter', 0));
  jest.advanceTimersByTime(1500);
  feedBatches(pen('hoverMove', 1500));
  jest.advanceTimersByTime(1999);
  expect(getSummary()).not.toContain('pen exit');
  jest.advanceTimersByTime(1);
  expect(getSummary().at(-1)).toBe('pen exit');
});

test('never times out a pen that rests in contact', () => {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(pen('hoverMove', 0), pen('down', 5), pen('hoverExit', 6));
  jest.advanceTimersByTime(60_000);
  expect(getSummary()).toEqual(['pen hover', 'pen begin']);
});

test('sends exit once when the pen hovers into the letterbox', () => {
  const { feedBatches, getSummary } = createPipelineHarness(LETTERBOXED);
  feedBatches(
    pen('hoverMove', 0),
    pen('hoverMove', 5, { yPx: 40 }),
    pen('hoverMove', 10, { yPx: 30 }),
  );
  jest.runAllTimers();
  expect(getSummary()).toEqual(['pen hover', 'pen exit']);
});

test('sends strokes and their exit, but no hover, with the hover cursor off', () => {
  const { feedBatches, getSummary } = createPipelineHarness({ hoverCursor: false });
  feedBatches(
    ...['hoverEnter', 'hoverExit', 'down', 'up', 'hoverEnter', 'hoverExit'].map((action) =>
      pen(action, 0),
    ),
  );
  jest.runAllTimers();
  expect(getSummary()).toEqual(['pen begin', 'pen end', 'pen exit']);
});

test('sends exit for the pen before the eraser’s events', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(pen('hoverMove', 0), pen('hoverMove', 5, ERASER), pen('down', 10, ERASER));
  expect(events.map(({ toolType, phase }) => `${toolType} ${phase}`)).toEqual([
    'pen hover',
    'pen exit',
    'eraser hover',
    'eraser begin',
  ]);
});

test('splits a stroke in two when the tool changes during contact', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(pen('down', 0), pen('move', 5, ERASER), pen('up', 10, ERASER));
  expect(events.map(({ toolType, phase }) => `${toolType} ${phase}`)).toEqual([
    'pen begin',
    'pen end',
    'pen exit',
    'eraser begin',
    'eraser end',
  ]);
});

test('sends exit and leaves no timer when released while hovering', () => {
  const { feedBatches, pipeline, getSummary } = createPipelineHarness();
  feedBatches(pen('hoverMove', 0));
  pipeline.release();
  expect(getSummary()).toEqual(['pen hover', 'pen exit']);
  expect(jest.getTimerCount()).toBe(0);
});
