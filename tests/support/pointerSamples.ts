import {
  MotionAction,
  MotionToolType,
  type RawPointerSample,
} from '@/domain/input/rawPointerSample';

/** Of the simulated tablet: 2560 × 1600 px at 320 dpi. */
export const PIXELS_PER_MM = 320 / 25.4;

export type Sample = Partial<RawPointerSample>;

function createSampleFactory(defaults: Sample) {
  return (action: keyof typeof MotionAction, timeMs: number, fields: Sample = {}): Sample => ({
    action: MotionAction[action],
    timeMs,
    xPx: 1280,
    yPx: 800,
    ...defaults,
    ...fields,
  });
}

/** Each factory puts its sample at the center of the screen unless `fields` has a position. */
export const createPenSample = createSampleFactory({
  toolType: MotionToolType.stylus,
  pressure: 0.5,
});
export const createFingerSample = createSampleFactory({
  toolType: MotionToolType.finger,
  touchMajorPx: 9 * PIXELS_PER_MM,
});
export const createMouseSample = createSampleFactory({ toolType: MotionToolType.mouse });

/** Returns the position at an offset from the center of the screen. */
export function getOffsetPosition(rightMm: number, downMm = 0) {
  return { xPx: 1280 + rightMm * PIXELS_PER_MM, yPx: 800 + downMm * PIXELS_PER_MM };
}

export function createTap(timeMs: number, fields: Sample = {}) {
  return [
    createFingerSample('down', timeMs, fields),
    createFingerSample('up', timeMs + 60, fields),
  ];
}

export function createThreeFingerTap(timeMs: number, landingIntervalMs = 20) {
  const fingers = [0, 1, 2].map((pointerId) => ({
    pointerId,
    ...getOffsetPosition(pointerId * 20),
  }));
  const liftTimeMs = timeMs + 2 * landingIntervalMs + 80;
  return [
    ...fingers.map((finger, index) =>
      createFingerSample(
        index === 0 ? 'down' : 'pointerDown',
        timeMs + index * landingIntervalMs,
        finger,
      ),
    ),
    ...fingers.map((finger, index) =>
      createFingerSample(index === 2 ? 'up' : 'pointerUp', liftTimeMs + index, finger),
    ),
  ];
}

/** A slow swipe, which outlasts the hold of a finger's `begin`. */
export function createEdgeSwipe(timeMs: number, edge: 'left' | 'right' = 'left') {
  const getPosition = (inwardPx: number) => ({ xPx: edge === 'left' ? inwardPx : 2560 - inwardPx });
  return [
    createFingerSample('down', timeMs, getPosition(6)),
    createFingerSample('move', timeMs + 100, getPosition(40)),
    createFingerSample('move', timeMs + 200, getPosition(80)),
    createFingerSample('move', timeMs + 300, getPosition(240)),
    createFingerSample('up', timeMs + 320, getPosition(240)),
  ];
}
