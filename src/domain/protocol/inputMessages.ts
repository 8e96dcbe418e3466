import type { InputEvent } from '../input/inputEvent';

import { createDataView } from './bytes';
import { createViolation } from './linkError';
import { MESSAGE_TYPE_BYTES } from './messageTypes';

/** The type byte, then the size of each event, so that a later version can append fields. */
const HEADER_BYTE_COUNT = 2;
const EVENT_BYTE_COUNT = 45;
export const MAX_BATCH_EVENT_COUNT = 256;

/** Byte offsets within one event. */
const TYPE = 0;
const PHASE = 1;
const TOOL_TYPE = 2;
const BUTTON = 3;
const CLICK_COUNT = 4;
const POINTER_ID = 5;
const TIME = 9;
const X = 13;
const Y = 17;
const PRESSURE = 21;
const TILT_X = 25;
const TILT_Y = 29;
const SCROLL_DELTA_X = 33;
const SCROLL_DELTA_Y = 37;
const PINCH_SCALE = 41;

/** Indexed by wire value. */
const TYPES = ['touch', 'pen', 'scroll', 'pinch'] as const;
const PHASES = ['begin', 'move', 'end', 'hover', 'cancel', 'exit'] as const;
const TOOL_TYPES = ['pen', 'eraser'] as const;
const BUTTONS = ['primary', 'secondary'] as const;
const CLICK_COUNTS = [undefined, 1, 2, 3] as const;

/** Reused: creating a buffer and a view for each pen sample costs more than filling them. */
const batchBytes = new Uint8Array(HEADER_BYTE_COUNT + MAX_BATCH_EVENT_COUNT * EVENT_BYTE_COUNT);
const batchView = createDataView(batchBytes);
batchBytes.set([MESSAGE_TYPE_BYTES.inputBatch, EVENT_BYTE_COUNT]);

/** Takes at most `MAX_BATCH_EVENT_COUNT` events. The result is valid until the next call. */
export function encodeInputBatch(events: readonly InputEvent[]): Uint8Array {
  let offset = HEADER_BYTE_COUNT;
  for (const event of events) {
    batchBytes[offset + TYPE] = TYPES.indexOf(event.type);
    batchBytes[offset + PHASE] = PHASES.indexOf(event.phase);
    batchBytes[offset + TOOL_TYPE] = TOOL_TYPES.indexOf(event.toolType);
    batchBytes[offset + BUTTON] = BUTTONS.indexOf(event.button);
    batchBytes[offset + CLICK_COUNT] = event.clickCount;
    batchView.setInt32(offset + POINTER_ID, event.pointerId);
    batchView.setUint32(offset + TIME, event.t);
    batchView.setFloat32(offset + X, event.x);
    batchView.setFloat32(offset + Y, event.y);
    batchView.setFloat32(offset + PRESSURE, event.pressure);
    batchView.setFloat32(offset + TILT_X, event.tiltX);
    batchView.setFloat32(offset + TILT_Y, event.tiltY);
    batchView.setFloat32(offset + SCROLL_DELTA_X, event.scrollDeltaX);
    batchView.setFloat32(offset + SCROLL_DELTA_Y, event.scrollDeltaY);
    batchView.setFloat32(offset + PINCH_SCALE, event.pinchScale);
    offset += EVENT_BYTE_COUNT;
  }
  return batchBytes.subarray(0, offset);
}

export function decodeInputBatch(plaintext: Uint8Array): InputEvent[] {
  const eventByteCount = plaintext[1] ?? 0;
  const bodyByteCount = plaintext.length - HEADER_BYTE_COUNT;
  if (eventByteCount < EVENT_BYTE_COUNT || bodyByteCount % eventByteCount !== 0) {
    throw createViolation(
      `inputBatch of ${plaintext.length} bytes has an invalid eventByteCount ${eventByteCount}`,
    );
  }
  const events: InputEvent[] = [];
  for (let offset = HEADER_BYTE_COUNT; offset < plaintext.length; offset += eventByteCount) {
    events.push(decodeEvent(createDataView(plaintext.subarray(offset))));
  }
  return events;
}

function decodeEvent(view: DataView): InputEvent {
  return {
    type: readEnum(view, TYPE, TYPES),
    phase: readEnum(view, PHASE, PHASES),
    toolType: readEnum(view, TOOL_TYPE, TOOL_TYPES),
    button: readEnum(view, BUTTON, BUTTONS),
    clickCount: readEnum(view, CLICK_COUNT, CLICK_COUNTS),
    pointerId: view.getInt32(POINTER_ID),
    t: view.getUint32(TIME),
    x: readFloat(view, X, 0, 1),
    y: readFloat(view, Y, 0, 1),
    pressure: readFloat(view, PRESSURE, 0, 1),
    tiltX: readFloat(view, TILT_X, -90, 90),
    tiltY: readFloat(view, TILT_Y, -90, 90),
    scrollDeltaX: readFloat(view, SCROLL_DELTA_X, -Infinity, Infinity),
    scrollDeltaY: readFloat(view, SCROLL_DELTA_Y, -Infinity, Infinity),
    pinchScale: readFloat(view, PINCH_SCALE, 0, Infinity),
  };
}

function readEnum<Value>(
  view: DataView,
  offset: number,
  values: readonly (Value | undefined)[],
): Value {
  const byte = view.getUint8(offset);
  const value = values[byte];
  if (value !== undefined) return value;
  throw createViolation(`input event has the unknown value ${byte} at offset ${offset}`);
}

function readFloat(view: DataView, offset: number, min: number, max: number): number {
  const value = view.getFloat32(offset);
  if (Number.isFinite(value) && value >= min && value <= max) return value;
  throw createViolation(`input event has ${value} at offset ${offset}, expected ${min} to ${max}`);
}
