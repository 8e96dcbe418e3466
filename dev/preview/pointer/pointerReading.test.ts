import { MotionButton, MotionToolType } from '@/domain/input/rawPointerSample';

import { DEFAULT_MOUSE_EMULATION, readPointer } from './pointerReading';

const GEOMETRY = { left: 10, top: 20, pixelRatio: 2 };
const PEN_CONTACT = { pointerType: 'pen', buttons: 1, pressure: 0.4, tiltX: 0, tiltY: 0 };

function readEvent(fields, emulation = {}) {
  const event = { ...PEN_CONTACT, ...fields };
  return readPointer(event, GEOMETRY, { ...DEFAULT_MOUSE_EMULATION, ...emulation });
}

it('measures the position in physical pixels from the capture view', () => {
  expect(readEvent({ clientX: 110, clientY: 70 }).axes).toMatchObject({ xPx: 200, yPx: 100 });
});

it.each([
  [0, 30, 30, 0],
  [-30, 0, 30, 90],
  [45, 0, 45, -90],
  [0, -45, 45, -180],
  [-50.77, 50.77, 60, 45],
])('converts tilt (%d°, %d°) to tilt %d°, orientation %d°', (tiltX, tiltY, tilt, orientation) => {
  const { tiltRad, orientationRad } = readEvent({ tiltX, tiltY }).axes;
  expect(tiltRad).toBeCloseTo((tilt * Math.PI) / 180, 3);
  expect(orientationRad).toBeCloseTo((orientation * Math.PI) / 180, 3);
});

it('reports the eraser button as the eraser tool in contact', () => {
  expect(readEvent({ buttons: 32 })).toMatchObject({
    isInContact: true,
    axes: { toolType: MotionToolType.eraser },
  });
});

it('treats the side button without pressure as hover', () => {
  expect(readEvent({ buttons: 2, pressure: 0 })).toMatchObject({
    isInContact: false,
    axes: { buttonState: MotionButton.stylusPrimary },
  });
});

it('reports the longer side of a touch as its major axis', () => {
  expect(readEvent({ pointerType: 'touch', width: 30, height: 80 }).axes.touchMajorPx).toBe(160);
});

it('reports the secondary button of a mouse', () => {
  expect(readEvent({ pointerType: 'mouse', buttons: 2 }).axes).toMatchObject({
    toolType: MotionToolType.mouse,
    buttonState: MotionButton.secondary,
  });
});

it('reports a mouse that acts as a finger as a finger', () => {
  const { axes } = readEvent({ pointerType: 'mouse' }, { device: 'touch' });
  expect(axes.toolType).toBe(MotionToolType.finger);
});

it('gives a mouse that acts as a pen the set pressure, tool and side button', () => {
  const emulation = { device: 'pen', pressure: 0.9, isEraser: true, isSideButtonHeld: true };
  expect(readEvent({ pointerType: 'mouse' }, emulation).axes).toMatchObject({
    pressure: 0.9,
    toolType: MotionToolType.eraser,
    buttonState: MotionButton.stylusPrimary,
  });
});

it('leaves a real pen unaffected by the mouse emulation', () => {
  const { axes } = readEvent({}, { device: 'pen', pressure: 0.9, isEraser: true });
  expect(axes).toMatchObject({ pressure: 0.4, toolType: MotionToolType.stylus });
});
