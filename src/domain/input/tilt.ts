import type { InputEvent } from './inputEvent';

const DEGREES_PER_RADIAN = 180 / Math.PI;
const MAX_TILT_RAD = Math.PI / 2;

type Tilt = Pick<InputEvent, 'tiltX' | 'tiltY'>;

/** Converts Android's `AXIS_TILT` and `AXIS_ORIENTATION` to W3C Pointer Events angles. */
export function convertTilt(tiltRad: number, orientationRad: number): Tilt {
  if (!(tiltRad > 0 && tiltRad < Infinity && Number.isFinite(orientationRad))) {
    return { tiltX: 0, tiltY: 0 };
  }
  const clampedTiltRad = tiltRad < MAX_TILT_RAD ? tiltRad : MAX_TILT_RAD;
  const horizontal = Math.sin(clampedTiltRad);
  const vertical = Math.cos(clampedTiltRad);
  return {
    tiltX: Math.atan2(-Math.sin(orientationRad) * horizontal, vertical) * DEGREES_PER_RADIAN,
    tiltY: Math.atan2(Math.cos(orientationRad) * horizontal, vertical) * DEGREES_PER_RADIAN,
  };
}

export interface Lean {
  /** Between the pen and the screen's normal: 0 is upright, 90 is flat. */
  angleDeg: number;
  /** Where the pen's top points on the screen, clockwise from the right. */
  directionDeg: number;
}

export function computeLean({ tiltX, tiltY }: Tilt): Lean {
  const slopeX = Math.tan(tiltX / DEGREES_PER_RADIAN);
  const slopeY = Math.tan(tiltY / DEGREES_PER_RADIAN);
  return {
    angleDeg: Math.atan(Math.hypot(slopeX, slopeY)) * DEGREES_PER_RADIAN,
    directionDeg: Math.atan2(slopeY, slopeX) * DEGREES_PER_RADIAN,
  };
}
