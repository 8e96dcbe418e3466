import { hex } from '@scure/base';
import * as fc from 'fast-check';

import { catchFailure } from '../../../tests/support/protocolFixtures';

import { concatBytes } from './bytes';
import { encodePreamble, encodeRecord, RecordParser } from './records';

const SEEDED = { seed: 28620 };

function parseChunks(chunks) {
  const items = [];
  const parser = new RecordParser({
    onPreamble: (protocolVersion) => items.push(protocolVersion),
    onRecord: (body) => items.push(hex.encode(body)),
  });
  const failure = catchFailure(() => chunks.forEach((chunk) => parser.pushChunk(chunk)));
  return { items, failure };
}

function splitBytes(bytes, cuts) {
  const offsets = [0, ...cuts.map((cut) => cut % (bytes.length + 1)).sort((a, b) => a - b)];
  return offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));
}

test('encodes the preamble as SPNE and a u16 version', () => {
  expect(hex.encode(encodePreamble(1))).toBe('53504e45' + '0001');
});

test('prefixes a record with its u16 length', () => {
  expect(hex.encode(encodeRecord(new Uint8Array(0x0102)).subarray(0, 3))).toBe('0102' + '00');
});

test('parses a record of the maximum size', () => {
  const body = new Uint8Array(65_535).fill(7);

  const { items } = parseChunks([encodePreamble(1), encodeRecord(body)]);

  expect(items).toEqual([1, hex.encode(body)]);
});

test('refuses a stream that does not begin with SPNE', () => {
  const { failure } = parseChunks([new TextEncoder().encode('HTTP/1.1 400 Bad Request')]);

  expect(failure.code).toBe('protocolViolation');
});

test('refuses a record length of 15 before its body arrives', () => {
  const { failure } = parseChunks([encodePreamble(1), Uint8Array.of(0, 15)]);

  expect(failure.code).toBe('protocolViolation');
});

test('returns the same records for any split of the stream', () => {
  const bodies = fc.array(fc.uint8Array({ minLength: 16, maxLength: 400, size: 'max' }));
  fc.assert(
    fc.property(bodies, fc.array(fc.nat(), { maxLength: 40 }), (records, cuts) => {
      const bytes = concatBytes(encodePreamble(1), ...records.map(encodeRecord));

      expect(parseChunks(splitBytes(bytes, cuts))).toEqual({
        items: [1, ...records.map((body) => hex.encode(body))],
        failure: null,
      });
    }),
    SEEDED,
  );
});

test('gives the same result or typed error for any split of garbage', () => {
  const smallBytes = fc.uint8Array({ max: 24, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(smallBytes, fc.array(fc.nat()), (garbage, cuts) => {
      const bytes = concatBytes(encodePreamble(1), garbage);

      expect(parseChunks(splitBytes(bytes, cuts))).toEqual(parseChunks([bytes]));
    }),
    SEEDED,
  );
});
