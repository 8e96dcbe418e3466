import * as fc from 'fast-check';

import { createPenEvent } from '../../../dev/penEvent';
import { catchFailure } from '../../../tests/support/protocolFixtures';

import { concatBytes } from './bytes';
import { FrameAssembler } from './frameAssembler';
import { encodeInputBatch } from './inputMessages';
import { encodeJson } from './json';
import { decodeMessage } from './messages';
import { MESSAGE_TYPE_BYTES } from './messageTypes';
import { encodeFrame } from './videoMessages';

const SEEDED = { seed: 28620, numRuns: 300 };

const typeByte = fc.constantFrom(...Object.values(MESSAGE_TYPE_BYTES));
const createFloat = (min, max) => fc.float({ min, max, noNaN: true });
const inputEvent = fc.record(
  {
    type: fc.constantFrom('touch', 'pen', 'scroll', 'pinch'),
    phase: fc.constantFrom('begin', 'move', 'end', 'hover', 'cancel', 'exit'),
    toolType: fc.constantFrom('pen', 'eraser'),
    button: fc.constantFrom('primary', 'secondary'),
    clickCount: fc.constantFrom(1, 2, 3),
    pointerId: fc.nat(),
    t: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    x: createFloat(0, 1),
    y: createFloat(0, 1),
    pressure: createFloat(0, 1),
    tiltX: createFloat(-90, 90),
    tiltY: createFloat(-90, 90),
    scrollDeltaX: createFloat(-4, 4),
    scrollDeltaY: createFloat(-4, 4),
    pinchScale: createFloat(0, 16),
  },
  { noNullPrototype: true },
);

function expectResultOrViolation(plaintext) {
  const failure = catchFailure(() => decodeMessage(plaintext));
  expect([undefined, 'protocolViolation']).toContain(failure?.code);
}

test('decodes any input batch to the events that were encoded', () => {
  fc.assert(
    fc.property(fc.array(inputEvent), (events) => {
      expect(decodeMessage(encodeInputBatch(events)).events).toEqual(events);
    }),
    SEEDED,
  );
});

test('keeps more than 16 bits of any coordinate', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (x) => {
      const [event] = decodeMessage(encodeInputBatch([createPenEvent({ x })])).events;

      expect(Math.abs(event.x - x)).toBeLessThan(2 ** -24);
    }),
    SEEDED,
  );
});

test('assembles a frame of any size from its messages', () => {
  const byteCount = fc.oneof(
    fc.integer({ min: 1, max: 300_000 }),
    fc.constantFrom(65_501, 65_502, 65_501 + 65_518, 65_502 + 65_518),
  );
  fc.assert(
    fc.property(byteCount, fc.maxSafeNat(), fc.boolean(), (length, captureTimeUs, isKeyFrame) => {
      const data = Uint8Array.from({ length }, (_, index) => index % 251);
      const header = { frameId: length, captureTimeUs, isKeyFrame };
      const assembler = new FrameAssembler();

      const [start, ...continuations] = encodeFrame({ ...header, data }).map(decodeMessage);
      const frames = [
        assembler.startFrame(start),
        ...continuations.map(({ fragment }) => assembler.continueFrame(fragment)),
      ].filter(Boolean);

      expect(frames).toMatchObject([header]);
      expect(Buffer.compare(frames[0].data, data)).toBe(0);
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('gives a message or a typed error for any body', () => {
  fc.assert(
    fc.property(typeByte, fc.uint8Array({ maxLength: 100, size: 'max' }), (byte, body) =>
      expectResultOrViolation(concatBytes(Uint8Array.of(byte), body)),
    ),
    SEEDED,
  );
});

test('gives a message or a typed error for any JSON value in a known field', () => {
  const fieldName = fc.constantFrom('timeUs', 'reason', 'nonce', 'codec', 'widthPx', '__proto__');
  fc.assert(
    fc.property(typeByte, fc.dictionary(fieldName, fc.jsonValue()), (byte, body) =>
      expectResultOrViolation(concatBytes(Uint8Array.of(byte), encodeJson(body))),
    ),
    SEEDED,
  );
});

test('gives events or a typed error for any changed byte of an input batch', () => {
  fc.assert(
    fc.property(inputEvent, fc.nat(46), fc.nat(255), (event, offset, value) =>
      expectResultOrViolation(
        encodeInputBatch([event])
          .slice()
          .fill(value, offset, offset + 1),
      ),
    ),
    SEEDED,
  );
});
