import type { InputEvent } from '@/domain/input/inputEvent';

/** Returns a pen `move` at full pressure, with no tilt and neutral values otherwise. */
export function createPenEvent(overrides: Partial<InputEvent> = {}): InputEvent {
  return {
    type: 'pen',
    phase: 'move',
    x: 0.5,
    y: 0.25,
    pressure: 1,
    tiltX: 0,
    tiltY: 0,
    pointerId: 0,
    t: 0,
    toolType: 'pen',
    button: 'primary',
    clickCount: 1,
    scrollDeltaX: 0,
    scrollDeltaY: 0,
    pinchScale: 1,
    ...overrides,
  };
}
