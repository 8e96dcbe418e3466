import * as fc from 'fast-check';

import { MotionAction, MotionToolType } from '@/domain/input/rawPointerSample';

const { unknown, finger, stylus, eraser, mouse } = MotionToolType;
const { down, pointerDown, move, up, pointerUp, hoverMove, hoverExit, scroll } = MotionAction;

/** Uniform between `min` and `max`, and now and then a value that no digitizer should report. */
function createAxisArbitrary(min: number, max: number) {
  const uniform = fc.noBias(fc.integer({ min: min * 100, max: max * 100 }));
  return fc.oneof(
    { weight: 30, arbitrary: uniform.map((hundredths) => hundredths / 100) },
    { weight: 1, arbitrary: fc.constantFrom(NaN, Infinity, -Infinity, -1e9, 1e9) },
  );
}

/** A sample without its time, and the delay until the next one. */
function createStepArbitrary(toolType: number, action: number, pointerId = 0) {
  return fc.record({
    toolType: fc.constant(toolType),
    action: fc.constant(action),
    pointerId: fc.constant(pointerId),
    isCanceled: fc.noBias(fc.nat(40)).map((value) => value === 0),
    buttonState: fc.constantFrom(0, 0, 1, 2, 32),
    xPx: createAxisArbitrary(-50, 2600),
    yPx: createAxisArbitrary(-50, 1650),
    pressure: createAxisArbitrary(-1, 2),
    tiltRad: createAxisArbitrary(-1, 2),
    orientationRad: createAxisArbitrary(-4, 4),
    touchMajorPx: createAxisArbitrary(0, 390),
    verticalScroll: createAxisArbitrary(-3, 3),
    horizontalScroll: createAxisArbitrary(-3, 3),
    delayMs: fc.constantFrom(1, 4, 60, 160, 160, 600),
  });
}

function createOnePointerArbitrary(toolType: number, actions: number[]) {
  return fc.tuple(...actions.map((action) => createStepArbitrary(toolType, action)));
}

const twoFingerArbitrary = fc.tuple(
  ...[
    [down, 0],
    [pointerDown, 1],
    [move, 0],
    [move, 1],
    [move, 0],
    [move, 1],
    [pointerUp, 0],
    [up, 1],
  ].map(([action, pointerId]) => createStepArbitrary(finger, action, pointerId)),
);

/** Any action of any tool in any order, which includes lost and repeated downs and ups. */
const malformedArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom(unknown, finger, stylus, eraser, mouse),
      fc.constantFrom(...Object.values(MotionAction)),
      fc.nat(2),
    )
    .chain((identity) => createStepArbitrary(...identity)),
  { minLength: 4, maxLength: 12 },
);

/** The steps of one gesture, in order. */
export const gestureArbitrary = fc.oneof(
  createOnePointerArbitrary(stylus, [hoverMove, hoverExit, down, move, move, up]),
  createOnePointerArbitrary(eraser, [down, move, up]),
  createOnePointerArbitrary(mouse, [hoverMove, scroll, down, move, up]),
  createOnePointerArbitrary(finger, [down, move, move, move, up]),
  { weight: 3, arbitrary: twoFingerArbitrary },
  { weight: 2, arbitrary: malformedArbitrary },
);
