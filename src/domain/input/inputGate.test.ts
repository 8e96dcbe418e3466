import { packPointerSamples } from '../../../dev/packPointerSamples';
import { describeEvents, FULL_SCREEN_SETTINGS } from '../../../tests/support/pipelineHarness';
import {
  createEdgeSwipe,
  createPenSample as pen,
  createTap,
  createThreeFingerTap,
} from '../../../tests/support/pointerSamples';

import { InputGate } from './inputGate';

const OPEN = { isPro: true, isStreaming: true, isInputSwitchOn: true, isCovered: false };
const CLOSING_CHANGES = [
  { isPro: false },
  { isStreaming: false },
  { isInputSwitchOn: false },
  { isCovered: true },
];

function createGateHarness(initialChanges = {}) {
  jest.useFakeTimers();
  const sendInput = jest.fn();
  const onLockedInput = jest.fn();
  const onOverlayGesture = jest.fn();
  const gate = new InputGate(sendInput);
  gate.on('lockedInput', onLockedInput);
  gate.on('overlayGesture', onOverlayGesture);
  gate.pipeline.configure(FULL_SCREEN_SETTINGS);
  gate.setConditions({ ...OPEN, ...initialChanges });
  return {
    gate,
    sendInput,
    onLockedInput,
    onOverlayGesture,
    feedBatches: (...samples) =>
      samples.forEach((sample) => gate.pipeline.handleBatch(packPointerSamples([sample]))),
    getSummary: () => describeEvents(sendInput.mock.calls.flat(2)),
  };
}

describe.each(CLOSING_CHANGES)('with %j', (change) => {
  test('sends nothing', () => {
    const { feedBatches, sendInput } = createGateHarness(change);
    feedBatches(...createTap(0), pen('hoverMove', 100), pen('down', 110), pen('up', 120));
    jest.runAllTimers();
    expect(sendInput).not.toHaveBeenCalled();
  });

  test('releases a stroke with one cancel', () => {
    const { gate, feedBatches, getSummary } = createGateHarness();
    feedBatches(pen('down', 0));
    gate.setConditions({ ...OPEN, ...change });
    feedBatches(pen('move', 10), pen('up', 20));
    jest.runAllTimers();
    expect(getSummary()).toEqual(['pen begin', 'pen cancel']);
  });

  test('never sends a contact that began before the gate opened', () => {
    const { gate, feedBatches, sendInput } = createGateHarness(change);
    feedBatches(pen('down', 0));
    gate.setConditions(OPEN);
    feedBatches(pen('move', 10), pen('up', 20));
    jest.runAllTimers();
    expect(sendInput).not.toHaveBeenCalled();
  });

  test('recognizes the overlay gestures', () => {
    const { feedBatches, onOverlayGesture } = createGateHarness(change);
    feedBatches(...createThreeFingerTap(0), ...createEdgeSwipe(1000));
    expect(onOverlayGesture).toHaveBeenCalledTimes(2);
  });
});

test('keeps a stroke going when the conditions are set again unchanged', () => {
  const { gate, feedBatches, getSummary } = createGateHarness();
  feedBatches(pen('down', 0));
  gate.setConditions(OPEN);
  feedBatches(pen('up', 20));
  expect(getSummary()).toEqual(['pen begin', 'pen end']);
});

test('releases once when the write itself interrupts the session', () => {
  const { gate, feedBatches, sendInput, getSummary } = createGateHarness();
  sendInput.mockImplementationOnce(() => gate.pipeline.release());
  feedBatches(pen('down', 0), pen('move', 10));
  expect(getSummary()).toEqual(['pen begin', 'pen cancel']);
});

describe('for a free user', () => {
  test.each([
    ['a tap', createTap(0)],
    ['a stroke', [pen('down', 0), pen('move', 5), pen('up', 10)]],
  ])('reports %s as locked input, once', (_, samples) => {
    const { feedBatches, onLockedInput } = createGateHarness({ isPro: false });
    feedBatches(...samples);
    expect(onLockedInput).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['hover', [pen('hoverEnter', 0), pen('hoverExit', 10)]],
    ['a palm', createTap(0, { touchMajorPx: 600 })],
    ['a three-finger tap', createThreeFingerTap(0)],
    ['an edge swipe', createEdgeSwipe(0)],
  ])('does not report %s as locked input', (_, samples) => {
    const { feedBatches, onLockedInput } = createGateHarness({ isPro: false });
    feedBatches(...samples);
    jest.runAllTimers();
    expect(onLockedInput).not.toHaveBeenCalled();
  });

  test('does not report a tap under the open overlay', () => {
    const { feedBatches, onLockedInput } = createGateHarness({ isPro: false, isCovered: true });
    feedBatches(...createTap(0));
    expect(onLockedInput).not.toHaveBeenCalled();
  });
});
