import { hex } from '@scure/base';
import { encode } from 'dns-packet';
import * as fc from 'fast-check';

import { createRecords, encodeReply } from '../../tests/support/discoveryHarness';

import { dnsCodec } from './dnsCodec';

const PROPERTY_OPTIONS = { seed: 5353, numRuns: 2_000 };

function parseHex(text) {
  return hex.decode(text.replace(/\s/g, ''));
}

/** Returns a reply with ID 0 whose only entries are `answerCount` answers. */
function createRawReply(answerCount, bodyHex) {
  return parseHex(
    `0000 8400 0000 ${answerCount.toString(16).padStart(4, '0')} 0000 0000 ${bodyHex}`,
  );
}

test('encodes a query byte for byte', () => {
  expect(dnsCodec.encodeQuery({ type: 'PTR', name: '_sparepane._tcp.local' })).toEqual(
    parseHex(`0000 0000 0001 0000 0000 0000
      0a 5f737061726570616e65  04 5f746370  05 6c6f63616c  00  000c 0001`),
  );
});

test('decodes the four record types from answers and additionals', () => {
  const [ptrRecord, ...additionals] = createRecords({ hostName: 'Büro 🎨' });
  const name = 'Studio._sparepane._tcp.local';
  expect(dnsCodec.decodeReply(encodeReply([ptrRecord], additionals))).toEqual([
    { type: 'PTR', name: '_sparepane._tcp.local', target: name },
    { type: 'SRV', name, target: 'Studio.local', port: 28620 },
    { type: 'TXT', name, entries: expect.arrayContaining(['hostName=Büro 🎨']) },
    { type: 'A', name: 'Studio.local', address: '192.168.1.10' },
  ]);
});

test('decodes a compressed name and a class with the cache-flush bit', () => {
  const reply = createRawReply(
    2,
    `01 6d 00    0001 0001 0000000a 0004 c0a8010a
     01 6e c00c  0001 8001 0000000a 0004 c0a8010b`,
  );
  expect(dnsCodec.decodeReply(reply)).toEqual([
    { type: 'A', name: 'm', address: '192.168.1.10' },
    { type: 'A', name: 'n.m', address: '192.168.1.11' },
  ]);
});

test('decodes a view at an offset into a larger buffer', () => {
  const reply = encodeReply(createRecords());
  const view = new Uint8Array([9, 9, ...reply, 9]).subarray(2, -1);
  expect(dnsCodec.decodeReply(view)).toHaveLength(4);
});

test.each([
  ['an AAAA record', { type: 'AAAA', name: 'm', ttl: 10, data: 'fe80::1' }],
  [
    'an NSEC record',
    { type: 'NSEC', name: 'm', ttl: 10, data: { nextDomain: 'm', rrtypes: ['A'] } },
  ],
  ['a record with TTL 0', { type: 'A', name: 'm', ttl: 0, data: '192.168.1.9' }],
  [
    'a record of another class',
    { type: 'A', class: 'CH', name: 'm', ttl: 10, data: '192.168.1.9' },
  ],
])('skips %s and reads the records after it', (_, record) => {
  expect(dnsCodec.decodeReply(encodeReply([record, ...createRecords()]))).toHaveLength(4);
});

test.each([
  ['a query', encode({ type: 'query', answers: createRecords() })],
  ['another query ID', encode({ type: 'response', id: 7, answers: createRecords() })],
  ['an error response code', encode({ type: 'response', flags: 3, answers: createRecords() })],
  ['more than 1,500 bytes', encodeReply(Array(6).fill(createRecords()).flat())],
  ['more entries than fit', createRawReply(0xffff, '00 0010 0001 0000000a 0004')],
  ['a pointer to itself', createRawReply(1, 'c00c 0001 0001 0000000a 0004 c0a8010a')],
  ['two pointers to each other', createRawReply(1, 'c00e c00c 0001 0001 0000000a 0004 c0a8010a')],
  ['a label followed by a pointer to it', createRawReply(1, '01 6d c00c 0001 0001 0000000a 0000')],
  ['a TXT record longer than the packet', createRawReply(2, '00 0010 0001 0000000a ffff 01 61')],
])('rejects %s', (_, bytes) => {
  expect(dnsCodec.decodeReply(bytes)).toBeNull();
});

test('rejects every truncation of a reply', () => {
  const reply = encodeReply(createRecords());
  for (let length = 0; length < reply.length; length += 1) {
    expect(dnsCodec.decodeReply(reply.subarray(0, length))).toBeNull();
  }
});

test('arbitrary record data of any type gives null or no more records than declared', () => {
  const recordHex = fc
    .tuple(fc.nat(60), fc.nat(255), fc.uint8Array({ maxLength: 40, size: 'max' }))
    .map(([type, length, data]) =>
      hex.encode(Uint8Array.of(0, 0, type, 0, 1, 0, 0, 0, 10, 0, length, ...data)),
    );
  fc.assert(
    fc.property(fc.array(recordHex, { minLength: 1, maxLength: 4 }), (recordHexes) => {
      const reply = createRawReply(recordHexes.length, recordHexes.join(''));
      expect(dnsCodec.decodeReply(reply)?.length ?? 0).toBeLessThanOrEqual(recordHexes.length);
    }),
    PROPERTY_OPTIONS,
  );
});
