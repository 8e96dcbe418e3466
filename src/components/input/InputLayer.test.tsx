import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { packPointerSamples } from '../../../dev/packPointerSamples';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import { createPenSample as pen } from '../../../tests/support/pointerSamples';
import { INPUT_LAYER_PROPS, launchProStream } from '../../../tests/support/streamingInput';

import { InputLayer } from './InputLayer';

// These tests render the layer alone: expo-router's testing library replaces Reanimated with a mock.

const INCLUDING_DECORATIVE = { includeHiddenElements: true };

const advanceFrames = (durationMs) => act(() => advanceTimers(durationMs));

async function renderInputLayer(preferences) {
  const app = await launchProStream(preferences);
  const onCommit = jest.fn();
  render(
    <Profiler id="input" onRender={onCommit}>
      <InputLayer {...INPUT_LAYER_PROPS} />
    </Profiler>,
    { wrapper: app.wrapper },
  );
  return { ...app, onCommit };
}

async function sendBatch(samples, delayMs = 40) {
  fireEvent(screen.getByTestId('pointer-capture'), 'batch', packPointerSamples(samples));
  await advanceFrames(delayMs);
}

function getCursorStyle() {
  return getAnimatedStyle(screen.getByTestId('hover-cursor', INCLUDING_DECORATIVE));
}

function measurePreviewLengthDp() {
  return screen
    .queryAllByTestId('stroke-preview-segment', INCLUDING_DECORATIVE)
    .map(getAnimatedStyle)
    .filter(({ opacity }) => opacity === 1)
    .reduce(
      (lengthDp, { width, transform }) => lengthDp + width * Object.assign({}, ...transform).scaleX,
      0,
    );
}

/** Draws for 300 ms, one sample every 10 ms, and leaves the pen in contact. */
async function drawLine() {
  for (let index = 0; index < 30; index += 1) {
    await sendBatch(
      [pen(index === 0 ? 'down' : 'move', index * 10, { xPx: 200 + index * 40 })],
      10,
    );
  }
}

describe('the hover cursor', () => {
  test('is centered on the pen and turned the way that it leans', async () => {
    await renderInputLayer();
    await sendBatch([pen('hoverEnter', 0, { xPx: 1000, yPx: 600, tiltRad: 0.5 })]);
    const { opacity, width, transform } = getCursorStyle();
    expect(opacity).toBe(1);
    expect(transform.slice(0, 3)).toEqual([
      { translateX: 500 - width / 2 },
      { translateY: 300 - width / 2 },
      { rotate: '90deg' },
    ]);
  });

  test('hides while the pen draws', async () => {
    await renderInputLayer();
    await sendBatch([pen('hoverEnter', 0)]);
    await sendBatch([pen('down', 40)]);
    expect(getCursorStyle().opacity).toBe(0);
  });

  test('hides, and stays hidden, when Pro expires', async () => {
    const { fakeBilling } = await renderInputLayer();
    await sendBatch([pen('hoverEnter', 0)]);
    fakeBilling.expireSubscription();
    await advanceFrames(0);
    await sendBatch([pen('hoverMove', 40)]);
    expect(getCursorStyle().opacity).toBe(0);
  });

  test('is absent, and no hover is sent, when its option is off', async () => {
    const { fakeHost } = await renderInputLayer({ hoverCursor: false });
    await sendBatch([pen('hoverEnter', 0)]);
    expect(screen.queryByTestId('hover-cursor', INCLUDING_DECORATIVE)).toBeNull();
    expect(fakeHost.receivedInputEvents).toEqual([]);
  });
});

describe('the stroke preview', () => {
  test('is off by default', async () => {
    await renderInputLayer();
    await drawLine();
    expect(measurePreviewLengthDp()).toBe(0);
  });

  test('lengthens with the measured latency', async () => {
    const { fakeHost } = await renderInputLayer({ localStrokePreview: true });
    await drawLine();
    const lowLatencyDp = measurePreviewLengthDp();

    fakeHost.setLatency(100);
    await advanceFrames(2000);
    await drawLine();

    // The pen moves 2 dp per millisecond.
    expect(lowLatencyDp).toBeGreaterThan(0);
    expect(lowLatencyDp).toBeLessThan(2 * 70);
    expect(measurePreviewLengthDp()).toBeGreaterThan(2 * 100);
  });

  test('disappears once the picture has caught up', async () => {
    await renderInputLayer({ localStrokePreview: true });
    await drawLine();
    await advanceFrames(200);
    expect(measurePreviewLengthDp()).toBe(0);
  });
});

test('hovering and drawing cause no React commit, with the cursor and the preview on', async () => {
  const { fakeHost, onCommit } = await renderInputLayer({ localStrokePreview: true });
  onCommit.mockClear();

  await sendBatch([pen('hoverEnter', 0)]);
  await drawLine();

  expect(fakeHost.receivedInputEvents).toHaveLength(31);
  expect(onCommit).not.toHaveBeenCalled();
});
