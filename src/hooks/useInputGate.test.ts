import { convertTilt } from '@/domain/input/tilt';

import { advanceTimers } from '../../tests/support/advanceTimers';
import { describeEvents } from '../../tests/support/pipelineHarness';
import { createPenSample as pen, createTap } from '../../tests/support/pointerSamples';
import { startStreamingInput } from '../../tests/support/streamingInput';

const SAMPLE_COUNT = 4800;
const SAMPLE_INTERVAL_MS = 1000 / 480;
const QUANTIZATION_STEP = 1 / 65_535;

function createDrawingSample(index) {
  const action = { 0: 'down', [SAMPLE_COUNT - 1]: 'up' }[index] ?? 'move';
  return pen(action, 5_000_000 + index * SAMPLE_INTERVAL_MS, {
    xPx: 1280 + 1280 * Math.sin(index / 97),
    yPx: 800 + 800 * Math.cos(index / 61),
    pressure: index / (SAMPLE_COUNT - 1),
    tiltRad: index / SAMPLE_COUNT,
    orientationRad: Math.PI * Math.sin(index / 200),
  });
}

function isFaithful(event, sample) {
  const { tiltX, tiltY } = convertTilt(sample.tiltRad, sample.orientationRad);
  const errors = [
    event.x - sample.xPx / 2560,
    event.y - sample.yPx / 1600,
    event.pressure - sample.pressure,
    (event.tiltX - tiltX) / 180,
    (event.tiltY - tiltY) / 180,
  ];
  return (
    event.t === Math.round(sample.timeMs) &&
    errors.every((error) => Math.abs(error) <= QUANTIZATION_STEP)
  );
}

test.each([1, 8])(
  'delivers 10 s at 480 Hz as 4,800 of 4,800 samples, %d per batch',
  async (batchSize) => {
    const { feedBatch, fakeHost } = await startStreamingInput();
    const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => createDrawingSample(index));

    for (let index = 0; index < SAMPLE_COUNT; index += batchSize) {
      feedBatch(samples.slice(index, index + batchSize));
      await advanceTimers(batchSize * SAMPLE_INTERVAL_MS);
    }

    const events = fakeHost.appliedInputEvents;
    expect(events).toHaveLength(SAMPLE_COUNT);
    expect(events.filter((event, index) => !isFaithful(event, samples[index]))).toEqual([]);
  },
);

describe('mid-stroke', () => {
  test.each([
    ['the Input switch turns off', (app) => app.setOptions({ isInputSwitchOn: false })],
    ['the overlay opens', (app) => app.setOptions({ isCovered: true })],
    ['Pro expires', (app) => app.fakeBilling.expireSubscription()],
    ['the user disconnects', (app) => app.controller.disconnect()],
    ['the link is lost', (app) => app.fakeHost.dropLink()],
    ['the resolution changes', (app) => app.fakeHost.setResolution(1920, 1200)],
    ['the system cancels', (app) => app.feedBatch([pen('cancel', 5)])],
    ['the app is suspended', (app) => app.fakeDevice.setForeground(false)],
    ['Display closes', (app) => app.unmount()],
  ])('the Mac applies one release and nothing more when %s', async (_, interrupt) => {
    const app = await startStreamingInput();
    app.feedBatch([pen('down', 0)]);
    await advanceTimers(10);

    interrupt(app);
    await advanceTimers(500);
    app.feedBatch([pen('move', 510), pen('up', 520)]);
    await advanceTimers(500);

    expect(describeEvents(app.fakeHost.appliedInputEvents)).toEqual(['pen begin', 'pen cancel']);
  });

  test('the stream continues when Pro expires', async () => {
    const app = await startStreamingInput();
    app.feedBatch([pen('down', 0)]);
    app.fakeBilling.expireSubscription();
    await advanceTimers(5000);
    expect(app.getSession().state).toBe('streaming');
  });
});

describe('an outage', () => {
  test('does not replay what was entered while reconnecting', async () => {
    const app = await startStreamingInput();
    app.fakeLan.setBlackholed(true);
    await advanceTimers(3000);
    app.feedBatch(createTap(3000));

    app.fakeLan.setBlackholed(false);
    await advanceTimers(3000);

    expect(app.getSession().state).toBe('streaming');
    expect(app.fakeHost.receivedInputEvents).toEqual([]);
  });

  test('does not replay what was written before the stall was noticed', async () => {
    const app = await startStreamingInput();
    app.fakeLan.setBlackholed(true);
    await advanceTimers(500);
    app.feedBatch(createTap(500));
    await advanceTimers(5000);

    app.fakeLan.setBlackholed(false);
    await advanceTimers(3000);

    expect(app.fakeHost.appliedInputEvents).toEqual([]);
  });

  test('leaves input working afterwards', async () => {
    const app = await startStreamingInput();
    app.fakeHost.dropLink();
    await advanceTimers(1000);

    app.feedBatch(createTap(1000));
    await advanceTimers(10);

    expect(describeEvents(app.fakeHost.appliedInputEvents)).toEqual(['touch begin', 'touch end']);
  });
});
