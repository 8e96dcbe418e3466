import {
  MotionButton,
  MotionToolType,
  type RawPointerSample,
} from '@/domain/input/rawPointerSample';
import { computeLean } from '@/domain/input/tilt';

/** Bits of `PointerEvent.buttons`. */
const DomButton = { primary: 1, secondary: 2, eraser: 32 } as const;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const FINGERTIP_WIDTH_DP = 50;

type PointerDevice = 'touch' | 'pen' | 'mouse';

/** What the mouse stands for. The pen fields apply while `device` is `pen`. */
export interface MouseEmulation {
  device: PointerDevice;
  pressure: number;
  tiltX: number;
  tiltY: number;
  isEraser: boolean;
  isSideButtonHeld: boolean;
}

export const DEFAULT_MOUSE_EMULATION: MouseEmulation = {
  device: 'mouse',
  pressure: 0.5,
  tiltX: 0,
  tiltY: 0,
  isEraser: false,
  isSideButtonHeld: false,
};

type DomPointerEvent = Pick<
  PointerEvent,
  | 'pointerType'
  | 'pointerId'
  | 'timeStamp'
  | 'clientX'
  | 'clientY'
  | 'buttons'
  | 'pressure'
  | 'tiltX'
  | 'tiltY'
  | 'width'
  | 'height'
>;

/** The capture view's position in CSS pixels, and the number of physical pixels in one. */
export interface CaptureGeometry {
  left: number;
  top: number;
  pixelRatio: number;
}

export type PointerAxes = Partial<Omit<RawPointerSample, 'action' | 'pointerId'>>;

/** The state of one browser pointer at one time, in Android's units. */
export interface PointerReading {
  device: PointerDevice;
  domPointerId: number;
  isInContact: boolean;
  axes: PointerAxes;
}

/** Converts W3C tilt angles to `AXIS_TILT` and `AXIS_ORIENTATION`. */
function convertTiltToAxes(tiltX: number, tiltY: number): PointerAxes {
  const { angleDeg, directionDeg } = computeLean({ tiltX, tiltY });
  // Orientation 0 is a tip that points up the screen, so a pen whose top points down it.
  const orientationDeg = ((directionDeg + 450) % 360) - 180;
  return {
    tiltRad: angleDeg * RADIANS_PER_DEGREE,
    orientationRad: orientationDeg * RADIANS_PER_DEGREE,
  };
}

function readPen(event: DomPointerEvent, emulation: MouseEmulation): [boolean, PointerAxes] {
  const { buttons } = event;
  const isEmulated = event.pointerType === 'mouse';
  const { pressure, tiltX, tiltY } = isEmulated ? emulation : event;
  const isEraser = isEmulated ? emulation.isEraser : (buttons & DomButton.eraser) !== 0;
  const isSideButtonHeld =
    (buttons & DomButton.secondary) !== 0 || (isEmulated && emulation.isSideButtonHeld);
  // A side button alone is reported both in the air and on the glass.
  const isInContact = buttons === DomButton.secondary ? pressure > 0 : buttons !== 0;
  return [
    isInContact,
    {
      toolType: isEraser ? MotionToolType.eraser : MotionToolType.stylus,
      buttonState: isSideButtonHeld ? MotionButton.stylusPrimary : 0,
      pressure: isInContact ? pressure : 0,
      ...convertTiltToAxes(tiltX, tiltY),
    },
  ];
}

function readFinger(event: DomPointerEvent, pixelRatio: number): [boolean, PointerAxes] {
  const isEmulated = event.pointerType === 'mouse';
  const majorDp = isEmulated ? FINGERTIP_WIDTH_DP : Math.max(event.width, event.height);
  return [
    event.buttons !== 0,
    { toolType: MotionToolType.finger, pressure: 1, touchMajorPx: majorDp * pixelRatio },
  ];
}

function readMouse({ buttons }: DomPointerEvent): [boolean, PointerAxes] {
  // The DOM and Android use the same bits for these two buttons.
  const buttonState = buttons & (DomButton.primary | DomButton.secondary);
  const isInContact = buttonState !== 0;
  return [
    isInContact,
    { toolType: MotionToolType.mouse, buttonState, pressure: isInContact ? 1 : 0 },
  ];
}

export function readPosition(
  event: Pick<MouseEvent, 'timeStamp' | 'clientX' | 'clientY'>,
  { left, top, pixelRatio }: CaptureGeometry,
): PointerAxes {
  return {
    timeMs: event.timeStamp,
    xPx: (event.clientX - left) * pixelRatio,
    yPx: (event.clientY - top) * pixelRatio,
  };
}

export function readPointer(
  event: DomPointerEvent,
  geometry: CaptureGeometry,
  emulation: MouseEmulation,
): PointerReading {
  const { pointerType } = event;
  const device = pointerType === 'pen' || pointerType === 'touch' ? pointerType : emulation.device;
  const [isInContact, axes] = {
    pen: () => readPen(event, emulation),
    touch: () => readFinger(event, geometry.pixelRatio),
    mouse: () => readMouse(event),
  }[device]();
  return {
    device,
    domPointerId: event.pointerId,
    isInContact,
    axes: { ...readPosition(event, geometry), ...axes },
  };
}
