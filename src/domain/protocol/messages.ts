import type { InputEvent } from '../input/inputEvent';

import { type ControlMessage, decodeControlMessage } from './controlMessages';
import { decodeInputBatch } from './inputMessages';
import { createViolation } from './linkError';
import { findMessageType } from './messageTypes';
import { decodeFrameAck, decodeFrameStart, type FrameAck, type FrameStart } from './videoMessages';

export type Message =
  | ControlMessage
  | FrameStart
  | { type: 'frameContinuation'; fragment: Uint8Array }
  | FrameAck
  | { type: 'inputBatch'; events: InputEvent[] };

/** Returns null for an unknown type. Throws a `LinkError` for a malformed body. */
export function decodeMessage(plaintext: Uint8Array): Message | null {
  const typeByte = plaintext[0];
  if (typeByte === undefined) throw createViolation('a message has no type byte');
  const type = findMessageType(typeByte);
  switch (type) {
    case undefined:
      return null;
    case 'frameStart':
      return decodeFrameStart(plaintext);
    case 'frameContinuation':
      return { type, fragment: plaintext.subarray(1) };
    case 'frameAck':
      return decodeFrameAck(plaintext);
    case 'inputBatch':
      return { type, events: decodeInputBatch(plaintext) };
    default:
      return decodeControlMessage(type, plaintext);
  }
}
