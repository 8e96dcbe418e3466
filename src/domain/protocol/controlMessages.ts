import { z } from 'zod';

import { concatBytes } from './bytes';
import { MAX_FPS, MAX_SIDE_PX } from './constants';
import { decodeJson, encodeJson, hexKeySchema } from './json';
import { MESSAGE_TYPE_BYTES } from './messageTypes';

const timeUsSchema = z.int().nonnegative();
const sideSchema = z.int().min(1).max(MAX_SIDE_PX);

/** The JSON body of each message that is not packed. */
const BODY_SCHEMAS = {
  ping: z.object({ timeUs: timeUsSchema }),
  pong: z.object({ pingTimeUs: timeUsSchema, timeUs: timeUsSchema }),
  sessionAccepted: z.object({}),
  sessionClose: z.object({
    reason: z.enum(['userDisconnected', 'suspended', 'hostEnded', 'hostBusy']),
  }),
  hostStatus: z.object({ isCapturePermitted: z.boolean(), isInputPermitted: z.boolean() }),
  pairingCommitment: z.object({ commitment: hexKeySchema }),
  pairingNonce: z.object({ nonce: hexKeySchema }),
  pairingReveal: z.object({ nonce: hexKeySchema }),
  pairingDeclined: z.object({}),
  streamConfig: z.object({
    codec: z.enum(['h264', 'hevc']),
    widthPx: sideSchema,
    heightPx: sideSchema,
    fps: z.number().min(1).max(MAX_FPS),
  }),
  keyFrameRequest: z.object({}),
};

type ControlType = keyof typeof BODY_SCHEMAS;

export type ControlBody<Type extends ControlType> = z.infer<(typeof BODY_SCHEMAS)[Type]>;

export type ControlMessage = {
  [Type in ControlType]: { type: Type; body: ControlBody<Type> };
}[ControlType];

export function encodeControlMessage({ type, body }: ControlMessage): Uint8Array {
  return concatBytes(Uint8Array.of(MESSAGE_TYPE_BYTES[type]), encodeJson(body));
}

export function decodeControlMessage(type: ControlType, plaintext: Uint8Array): ControlMessage {
  const body = decodeJson<object>(plaintext.subarray(1), BODY_SCHEMAS[type], type);
  return { type, body } as ControlMessage;
}
