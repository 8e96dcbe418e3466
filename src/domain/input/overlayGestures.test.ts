import { createPipelineHarness, LETTERBOXED } from '../../../tests/support/pipelineHarness';
import {
  createEdgeSwipe,
  createFingerSample as finger,
  createPenSample as pen,
  createTap,
  createThreeFingerTap,
} from '../../../tests/support/pointerSamples';

const OVERLAY_ONLY = { overlayCount: 1, summary: [] };
const NOTHING = { overlayCount: 0, summary: [] };

/** Plays `samples` in real time, so that the hold's timer takes part. */
function playSamples(samples, settings) {
  const { feedBatches, onOverlayGesture, getSummary } = createPipelineHarness(settings);
  for (const sample of samples) {
    jest.advanceTimersByTime(sample.timeMs - performance.now());
    feedBatches(sample);
  }
  jest.runAllTimers();
  return { overlayCount: onOverlayGesture.mock.calls.length, summary: getSummary() };
}

describe('three-finger tap', () => {
  test.each([0, 75, 150])(
    'opens the overlay and sends nothing, with landings %d ms apart',
    (intervalMs) => {
      expect(playSamples(createThreeFingerTap(0, intervalMs))).toEqual(OVERLAY_ONLY);
    },
  );

  test('sends nothing when the first finger slides as it lands', () => {
    const [firstLanding, ...rest] = createThreeFingerTap(0, 150);
    const slide = finger('move', 40, { xPx: 1320 });
    expect(playSamples([firstLanding, slide, ...rest])).toEqual(OVERLAY_ONLY);
  });

  test('does not click when only the last finger lands on the picture', () => {
    const samples = createThreeFingerTap(0).map((sample) =>
      sample.pointerId < 2 ? { ...sample, yPx: 40 } : sample,
    );
    expect(playSamples(samples, LETTERBOXED)).toEqual(OVERLAY_ONLY);
  });

  test('is not recognized when the fingers rest', () => {
    const samples = createThreeFingerTap(0).map((sample, index) =>
      index < 3 ? sample : { ...sample, timeMs: sample.timeMs + 600 },
    );
    expect(playSamples(samples)).toEqual(NOTHING);
  });

  test('is not recognized when the fingers swipe', () => {
    const samples = createThreeFingerTap(0).map((sample, index) =>
      index < 3 ? sample : { ...sample, yPx: 1100 },
    );
    expect(playSamples(samples)).toEqual(NOTHING);
  });

  test('is not recognized in the knuckles of a drawing hand', () => {
    expect(playSamples([pen('down', 0), ...createThreeFingerTap(10)]).overlayCount).toBe(0);
  });

  test('leaves the next tap a click', () => {
    const { summary } = playSamples([...createThreeFingerTap(0), ...createTap(150)]);
    expect(summary).toEqual(['touch begin', 'touch end']);
  });
});

describe('edge swipe', () => {
  test.each(['left', 'right'])('opens the overlay and sends nothing, from the %s', (edge) => {
    expect(playSamples(createEdgeSwipe(0, edge))).toEqual(OVERLAY_ONLY);
  });

  test('works from a side bar of the letterbox', () => {
    const pictureRectPx = { x: 200, y: 0, width: 2160, height: 1600 };
    expect(playSamples(createEdgeSwipe(0), { pictureRectPx })).toEqual(OVERLAY_ONLY);
  });

  test('does not click when it is a flick with no move sample', () => {
    expect(playSamples([finger('down', 0, { xPx: 6 }), finger('up', 40, { xPx: 200 })])).toEqual(
      OVERLAY_ONLY,
    );
  });

  test('does nothing when it stops short', () => {
    expect(playSamples([finger('down', 0, { xPx: 6 }), finger('up', 300, { xPx: 60 })])).toEqual(
      NOTHING,
    );
  });

  test('does nothing when Android takes it over as Back', () => {
    const samples = [
      finger('down', 0, { xPx: 6 }),
      finger('move', 20, { xPx: 40 }),
      finger('cancel', 30, { xPx: 200 }),
    ];
    expect(playSamples(samples)).toEqual(NOTHING);
  });

  test('leaves a tap at the edge a click', () => {
    expect(playSamples(createTap(0, { xPx: 6 })).summary).toEqual(['touch begin', 'touch end']);
  });

  test('leaves a drag along the edge a drag, even if it turns inward later', () => {
    const samples = [
      finger('down', 0, { xPx: 2550 }),
      finger('move', 200, { xPx: 2550, yPx: 900 }),
      finger('up', 400, { xPx: 2000, yPx: 900 }),
    ];
    expect(playSamples(samples)).toEqual({
      overlayCount: 0,
      summary: ['touch begin', 'touch move', 'touch end'],
    });
  });

  test('leaves a pen stroke from the edge a stroke', () => {
    const { summary } = playSamples([pen('down', 0, { xPx: 6 }), pen('move', 100, { xPx: 300 })]);
    expect(summary).toEqual(['pen begin', 'pen move']);
  });
});
