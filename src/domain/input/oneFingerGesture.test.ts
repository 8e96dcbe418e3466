import { createPipelineHarness, LETTERBOXED } from '../../../tests/support/pipelineHarness';
import {
  createFingerSample as finger,
  createTap,
  getOffsetPosition,
} from '../../../tests/support/pointerSamples';

test('sends nothing while a finger rests', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(finger('down', 0), finger('move', 3000, getOffsetPosition(1.9)));
  jest.runAllTimers();
  expect(events).toEqual([]);
});

test('clicks at the landing point when a finger lifts', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(finger('down', 0), finger('up', 60, getOffsetPosition(1)));
  const click = { type: 'touch', x: 0.5, y: 0.5, button: 'primary', clickCount: 1 };
  expect(events).toMatchObject([
    { ...click, phase: 'begin', t: 0 },
    { ...click, phase: 'end', t: 60 },
  ]);
});

test('counts a double tap', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(...createTap(0), ...createTap(200, getOffsetPosition(2)));
  expect(events.map(({ clickCount }) => clickCount)).toEqual([1, 1, 2, 2]);
});

test.each([
  [499, 'primary'],
  [500, 'secondary'],
])('clicks after %d ms at rest with the %s button', (timeMs, button) => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(finger('down', 0), finger('up', timeMs));
  expect(events).toMatchObject([{ button }, { button }]);
});

test('drags from the landing point once the finger has moved 2 mm', () => {
  const { feedBatches, events } = createPipelineHarness();
  const position = getOffsetPosition(2.1);
  feedBatches(finger('down', 0), finger('move', 800, position));
  expect(events).toMatchObject([
    { phase: 'begin', x: 0.5, button: 'primary' },
    { phase: 'move', x: expect.closeTo(position.xPx / 2560, 5) },
  ]);
});

test('withholds a drag for 150 ms, then sends its whole path', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(
    finger('down', 0),
    finger('move', 50, getOffsetPosition(5)),
    finger('move', 150, getOffsetPosition(10)),
  );
  expect(events).toEqual([]);
  feedBatches(finger('move', 158, getOffsetPosition(11)));
  expect(events.map(({ t }) => t)).toEqual([0, 50, 150, 158]);
});

test('begins a withheld drag on time when the finger has stopped', () => {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(finger('down', 0), finger('move', 50, getOffsetPosition(5)));
  jest.advanceTimersByTime(100);
  expect(getSummary()).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(getSummary()).toEqual(['touch begin', 'touch move']);
});

test('sends a flick that lifts within 150 ms as a drag', () => {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(
    finger('down', 0),
    finger('move', 40, getOffsetPosition(8)),
    finger('up', 80, getOffsetPosition(16)),
  );
  jest.runAllTimers();
  expect(getSummary()).toEqual(['touch begin', 'touch move', 'touch end']);
});

test('ignores a finger that lands in the letterbox until it lifts', () => {
  const { feedBatches, events } = createPipelineHarness(LETTERBOXED);
  feedBatches(finger('down', 0, { yPx: 40 }), finger('move', 300), finger('up', 400));
  expect(events).toEqual([]);
});

test('clicks while a thumb rests in the letterbox', () => {
  const { feedBatches, getSummary } = createPipelineHarness(LETTERBOXED);
  const tap = ['pointerDown', 'pointerUp'].map((action) => finger(action, 900, { pointerId: 1 }));
  feedBatches(finger('down', 0, { yPx: 1580 }), ...tap);
  expect(getSummary()).toEqual(['touch begin', 'touch end']);
});

test('does not click for a finger that was down during a release', () => {
  const { feedBatches, pipeline, events } = createPipelineHarness();
  feedBatches(finger('down', 0));
  pipeline.release();
  feedBatches(finger('up', 60));
  expect(events).toEqual([]);
});
