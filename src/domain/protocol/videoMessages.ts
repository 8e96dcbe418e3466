import type { VideoFrame } from '../video/types';

import { createDataView } from './bytes';
import { MAX_FRAME_BYTE_COUNT, MAX_MESSAGE_BYTE_COUNT } from './constants';
import { createViolation } from './linkError';
import { MESSAGE_TYPE_BYTES } from './messageTypes';
import type { FrameOutcome } from './types';

/** Byte offsets in `frameStart`, after the type byte at 0. */
const START_OFFSETS = { frameId: 1, captureTimeUs: 5, flags: 13, byteCount: 14, fragment: 18 };
const KEY_FRAME_FLAG = 0x01;

const ACK_OFFSETS = { frameId: 1, outcome: 5 };
const ACK_BYTE_COUNT = 6;
/** Indexed by wire value. */
const FRAME_OUTCOMES: readonly FrameOutcome[] = ['decoded', 'discarded', 'pending'];

export interface FrameStart extends Omit<VideoFrame, 'data'> {
  type: 'frameStart';
  /** The length of the whole frame. */
  byteCount: number;
  fragment: Uint8Array;
}

export interface FrameAck {
  type: 'frameAck';
  frameId: number;
  outcome: FrameOutcome;
}

/** Returns one `frameStart`, then as many `frameContinuation` messages as `frame` needs. */
export function encodeFrame(frame: VideoFrame): Uint8Array[] {
  const { data } = frame;
  const start = createFragmentMessage(MESSAGE_TYPE_BYTES.frameStart, START_OFFSETS.fragment, data);
  const view = createDataView(start);
  view.setUint32(START_OFFSETS.frameId, frame.frameId);
  view.setUint32(START_OFFSETS.captureTimeUs, frame.captureTimeUs / 2 ** 32);
  view.setUint32(START_OFFSETS.captureTimeUs + 4, frame.captureTimeUs);
  view.setUint8(START_OFFSETS.flags, frame.isKeyFrame ? KEY_FRAME_FLAG : 0);
  view.setUint32(START_OFFSETS.byteCount, data.length);

  const messages = [start];
  let offset = start.length - START_OFFSETS.fragment;
  while (offset < data.length) {
    const remainder = data.subarray(offset);
    const message = createFragmentMessage(MESSAGE_TYPE_BYTES.frameContinuation, 1, remainder);
    messages.push(message);
    offset += message.length - 1;
  }
  return messages;
}

/** Copies as much of `data` as fits in one message behind a header of `headerByteCount` bytes. */
function createFragmentMessage(
  typeByte: number,
  headerByteCount: number,
  data: Uint8Array,
): Uint8Array {
  const fragment = data.subarray(0, MAX_MESSAGE_BYTE_COUNT - headerByteCount);
  const message = new Uint8Array(headerByteCount + fragment.length);
  message[0] = typeByte;
  message.set(fragment, headerByteCount);
  return message;
}

export function decodeFrameStart(plaintext: Uint8Array): FrameStart {
  if (plaintext.length < START_OFFSETS.fragment) {
    throw createViolation(`frameStart has ${plaintext.length} bytes, fewer than its header`);
  }
  const view = createDataView(plaintext);
  const byteCount = view.getUint32(START_OFFSETS.byteCount);
  if (byteCount === 0 || byteCount > MAX_FRAME_BYTE_COUNT) {
    throw createViolation(`frame byteCount ${byteCount} is outside 1 to ${MAX_FRAME_BYTE_COUNT}`);
  }
  return {
    type: 'frameStart',
    frameId: view.getUint32(START_OFFSETS.frameId),
    captureTimeUs:
      view.getUint32(START_OFFSETS.captureTimeUs) * 2 ** 32 +
      view.getUint32(START_OFFSETS.captureTimeUs + 4),
    isKeyFrame: (view.getUint8(START_OFFSETS.flags) & KEY_FRAME_FLAG) !== 0,
    byteCount,
    fragment: plaintext.subarray(START_OFFSETS.fragment),
  };
}

export function encodeFrameAck(frameId: number, outcome: FrameOutcome): Uint8Array {
  const message = new Uint8Array(ACK_BYTE_COUNT);
  message[0] = MESSAGE_TYPE_BYTES.frameAck;
  createDataView(message).setUint32(ACK_OFFSETS.frameId, frameId);
  message[ACK_OFFSETS.outcome] = FRAME_OUTCOMES.indexOf(outcome);
  return message;
}

export function decodeFrameAck(plaintext: Uint8Array): FrameAck {
  if (plaintext.length < ACK_BYTE_COUNT) {
    throw createViolation(`frameAck has ${plaintext.length} bytes, expected ${ACK_BYTE_COUNT}`);
  }
  const view = createDataView(plaintext);
  const outcomeByte = view.getUint8(ACK_OFFSETS.outcome);
  const outcome = FRAME_OUTCOMES[outcomeByte];
  if (!outcome) throw createViolation(`frameAck outcome ${outcomeByte} is unknown`);
  return { type: 'frameAck', frameId: view.getUint32(ACK_OFFSETS.frameId), outcome };
}
