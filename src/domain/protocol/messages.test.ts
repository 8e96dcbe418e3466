import { hex } from '@scure/base';

import { createPenEvent } from '../../../dev/penEvent';
import { catchFailure } from '../../../tests/support/protocolFixtures';

import { concatBytes } from './bytes';
import { encodeControlMessage } from './controlMessages';
import { encodeInputBatch } from './inputMessages';
import { decodeMessage } from './messages';
import { encodeFrame, encodeFrameAck } from './videoMessages';

const NONCE = 'ab'.repeat(32);

function createJsonMessage(typeByte, json) {
  return concatBytes(Uint8Array.of(typeByte), new TextEncoder().encode(json));
}

function parseHex(...fields) {
  return hex.decode(fields.join(''));
}

describe.each([
  ['ping', 0x01, '{"timeUs":1500000}'],
  ['pong', 0x02, '{"pingTimeUs":1500000,"timeUs":86400000000}'],
  ['sessionAccepted', 0x03, '{}'],
  ['sessionClose', 0x04, '{"reason":"suspended"}'],
  ['hostStatus', 0x05, '{"isCapturePermitted":true,"isInputPermitted":false}'],
  ['pairingCommitment', 0x10, `{"commitment":"${NONCE}"}`],
  ['pairingNonce', 0x11, `{"nonce":"${NONCE}"}`],
  ['pairingReveal', 0x12, `{"nonce":"${NONCE}"}`],
  ['pairingDeclined', 0x13, '{}'],
  ['streamConfig', 0x20, '{"codec":"hevc","widthPx":8192,"heightPx":1600,"fps":59.94}'],
  ['keyFrameRequest', 0x24, '{}'],
])('%s', (type, typeByte, json) => {
  const message = { type, body: JSON.parse(json) };

  test('encodes as its type byte and JSON', () => {
    expect(encodeControlMessage(message)).toEqual(createJsonMessage(typeByte, json));
  });

  test('decodes from its type byte and JSON', () => {
    expect(decodeMessage(createJsonMessage(typeByte, json))).toEqual(message);
  });
});

test('encodes frameStart', () => {
  const data = parseHex('0000000165');

  expect(encodeFrame({ frameId: 258, captureTimeUs: 2 ** 32 + 3, isKeyFrame: true, data })).toEqual(
    [parseHex('21', '00000102', '0000000100000003', '01', '00000005', '0000000165')],
  );
});

test('encodes the byte that does not fit in frameStart as a frameContinuation', () => {
  const data = new Uint8Array(65_502).fill(0xee);

  const [start, ...rest] = encodeFrame({ frameId: 0, captureTimeUs: 0, isKeyFrame: false, data });

  expect(start).toHaveLength(65_519);
  expect(rest).toEqual([parseHex('22', 'ee')]);
});

test.each([
  ['decoded', '00'],
  ['discarded', '01'],
  ['pending', '02'],
])('encodes frameAck with outcome %s', (outcome, outcomeHex) => {
  expect(encodeFrameAck(258, outcome)).toEqual(parseHex('23', '00000102', outcomeHex));
});

const ERASER_EVENT = createPenEvent({
  phase: 'end',
  toolType: 'eraser',
  button: 'secondary',
  clickCount: 3,
  pointerId: 7,
  t: 2 ** 31 + 1,
  tiltX: -45,
  tiltY: 90,
  scrollDeltaY: -2,
});
const ERASER_EVENT_HEX = [
  ['01', '02', '01', '01', '03'], // type, phase, toolType, button, clickCount
  ['00000007', '80000001'], // pointerId, t
  ['3f000000', '3e800000', '3f800000'], // x, y, pressure
  ['c2340000', '42b40000'], // tiltX, tiltY
  ['00000000', 'c0000000', '3f800000'], // scrollDeltaX, scrollDeltaY, pinchScale
]
  .flat()
  .join('');

test('encodes inputBatch', () => {
  expect(encodeInputBatch([ERASER_EVENT])).toEqual(parseHex('30', '2d', ERASER_EVENT_HEX));
});

test('ignores fields that a later version appends to an input event', () => {
  const message = parseHex('30', '2f', ERASER_EVENT_HEX, 'ffff', ERASER_EVENT_HEX, 'ffff');

  expect(decodeMessage(message).events).toEqual([ERASER_EVENT, ERASER_EVENT]);
});

test('ignores an unknown JSON field', () => {
  const { body } = decodeMessage(createJsonMessage(0x01, '{"timeUs":1,"future":[]}'));

  expect(body).toEqual({ timeUs: 1 });
});

test('ignores an unknown type', () => {
  expect(decodeMessage(parseHex('7f', 'ffff'))).toBeNull();
});

test('accepts a JSON body of exactly 16 KiB', () => {
  expect(decodeMessage(createJsonMessage(0x03, '{}'.padEnd(16_384))).type).toBe('sessionAccepted');
});

test.each([
  ['an empty message', parseHex('')],
  ['a JSON body over 16 KiB', createJsonMessage(0x03, '{}'.padEnd(16_385))],
  ['truncated JSON', createJsonMessage(0x01, '{"timeUs":')],
  ['invalid UTF-8', parseHex('03', '7b2261223a22', 'ff', '227d')],
  ['a body that is not an object', createJsonMessage(0x03, 'null')],
  ['a missing field', createJsonMessage(0x05, '{"isCapturePermitted":true}')],
  ['a short nonce', createJsonMessage(0x12, '{"nonce":"abcd"}')],
  [
    'a side of 8193 px',
    createJsonMessage(0x20, '{"codec":"h264","widthPx":8193,"heightPx":2,"fps":60}'),
  ],
  ['a truncated frame header', parseHex('21', '00'.repeat(16))],
  ['an empty frame', parseHex('21', '00'.repeat(13), '00000000')],
  ['a frame of 16 MiB + 1', parseHex('21', '00'.repeat(13), '01000001')],
  ['a truncated frameAck', parseHex('23', '00000001')],
  ['an unknown frame outcome', parseHex('23', '00000001', '03')],
  ['a truncated input event', parseHex('30', '2d', ERASER_EVENT_HEX.slice(0, -2))],
  ['an unknown input type', parseHex('30', '2d', '04', ERASER_EVENT_HEX.slice(2))],
  ['a NaN coordinate', parseHex('30', '2d', ERASER_EVENT_HEX.replace('3f000000', '7fc00000'))],
  ['a coordinate of 2', parseHex('30', '2d', ERASER_EVENT_HEX.replace('3f000000', '40000000'))],
])('refuses %s', (_name, plaintext) => {
  expect(catchFailure(() => decodeMessage(plaintext))?.code).toBe('protocolViolation');
});
