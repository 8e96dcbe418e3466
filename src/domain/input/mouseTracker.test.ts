import { createPipelineHarness, LETTERBOXED } from '../../../tests/support/pipelineHarness';
import {
  createMouseSample as mouse,
  createPenSample as pen,
} from '../../../tests/support/pointerSamples';

import { MotionButton } from './rawPointerSample';

const LEFT_BUTTON = { buttonState: MotionButton.primary };
const MIDDLE_BUTTON = { buttonState: 4 };

test('moves the pointer without a button', () => {
  const { feedBatches, events } = createPipelineHarness({ hoverCursor: false });
  feedBatches(mouse('hoverMove', 0, { xPx: 640 }));
  expect(events).toMatchObject([{ type: 'touch', phase: 'hover', x: 0.25 }]);
});

test('presses at once, without a finger’s hold', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(mouse('down', 0, LEFT_BUTTON));
  expect(events).toMatchObject([{ type: 'touch', phase: 'begin', button: 'primary' }]);
});

test('clicks the secondary button', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(mouse('down', 0, { buttonState: MotionButton.secondary }), mouse('up', 50));
  expect(events.map(({ button }) => button)).toEqual(['secondary', 'secondary']);
});

test('ignores the middle button', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(mouse('down', 0, MIDDLE_BUTTON), mouse('up', 50));
  expect(events).toEqual([]);
});

test('is not subject to palm rejection', () => {
  const { feedBatches, getSummary } = createPipelineHarness({ hoverCursor: false });
  feedBatches(
    pen('hoverMove', 0),
    mouse('down', 5, LEFT_BUTTON),
    pen('hoverMove', 8),
    mouse('move', 10),
    mouse('up', 20),
  );
  expect(getSummary()).toEqual(['touch begin', 'touch move', 'touch end']);
});

test('sends a wheel step as a complete scroll gesture', () => {
  const { feedBatches, getSummary } = createPipelineHarness();
  feedBatches(mouse('scroll', 0, { verticalScroll: 1 }));
  expect(getSummary()).toEqual(['scroll begin', 'scroll move', 'scroll end']);
});

test('moves the content down and left when the wheel scrolls up and right', () => {
  const { feedBatches, events } = createPipelineHarness();
  feedBatches(mouse('scroll', 0, { verticalScroll: 1, horizontalScroll: 1 }));
  expect([Math.sign(events[1].scrollDeltaX), Math.sign(events[1].scrollDeltaY)]).toEqual([-1, 1]);
});

test('ignores the letterbox', () => {
  const { feedBatches, events } = createPipelineHarness(LETTERBOXED);
  feedBatches(
    ...['hoverMove', 'scroll', 'down', 'up'].map((action) => mouse(action, 0, { yPx: 40 })),
  );
  expect(events).toEqual([]);
});
