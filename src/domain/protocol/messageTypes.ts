/** The first byte of each transport message. */
export const MESSAGE_TYPE_BYTES = {
  ping: 0x01,
  pong: 0x02,
  sessionAccepted: 0x03,
  sessionClose: 0x04,
  hostStatus: 0x05,
  pairingCommitment: 0x10,
  pairingNonce: 0x11,
  pairingReveal: 0x12,
  pairingDeclined: 0x13,
  streamConfig: 0x20,
  frameStart: 0x21,
  frameContinuation: 0x22,
  frameAck: 0x23,
  keyFrameRequest: 0x24,
  inputBatch: 0x30,
} as const;

export type MessageType = keyof typeof MESSAGE_TYPE_BYTES;

const TYPES_BY_BYTE = new Map<number, MessageType>(
  Object.entries(MESSAGE_TYPE_BYTES).map(([type, byte]) => [byte, type as MessageType]),
);

export function findMessageType(typeByte: number): MessageType | undefined {
  return TYPES_BY_BYTE.get(typeByte);
}
