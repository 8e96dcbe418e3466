import { Buffer } from 'buffer';

import { decode, encode, type Answer } from 'dns-packet';

import type { DnsCodec, DnsRecord } from '@/domain/discovery/dns';

/** A unicast reply repeats the ID of its query (RFC 6762, section 6.7). */
const QUERY_ID = 0;
const HEADER_BYTE_COUNT = 12;
/**
 * The Ethernet MTU. A larger packet holds one oversized record (RFC 6762, section 17), and a chain
 * of compression pointers makes the cost of `decode` quadratic in the length.
 */
const MAX_PACKET_BYTE_COUNT = 1_500;
/** A question for the root name. */
const MIN_ENTRY_BYTE_COUNT = 5;
const SECTION_COUNT_OFFSETS = [4, 6, 8, 10];
/** The QR bit, the opcode and the response code. */
const CHECKED_FLAGS_MASK = 0xf80f;
const SUCCESSFUL_REPLY_FLAGS = 0x8000;

/**
 * Also bounds the work of `decode`. After a truncated TXT record, dns-packet restarts at offset 0
 * for each remaining entry; with these values it finds only a cheap, unknown record there.
 */
function hasValidHeader(packet: Buffer): boolean {
  if (packet.length < HEADER_BYTE_COUNT || packet.length > MAX_PACKET_BYTE_COUNT) return false;
  const entryCount = SECTION_COUNT_OFFSETS.reduce(
    (sum, offset) => sum + packet.readUInt16BE(offset),
    0,
  );
  return (
    packet.readUInt16BE(0) === QUERY_ID &&
    (packet.readUInt16BE(2) & CHECKED_FLAGS_MASK) === SUCCESSFUL_REPLY_FLAGS &&
    entryCount * MIN_ENTRY_BYTE_COUNT <= packet.length - HEADER_BYTE_COUNT
  );
}

function convertAnswer(answer: Answer): DnsRecord | null {
  // A TTL of 0 withdraws the record (RFC 6762, section 10.1).
  if (answer.type === 'OPT' || answer.class !== 'IN' || answer.ttl === 0) return null;
  const { name } = answer;
  switch (answer.type) {
    case 'PTR':
      return { type: 'PTR', name, target: answer.data };
    case 'SRV':
      return { type: 'SRV', name, target: answer.data.target, port: answer.data.port };
    case 'TXT':
      return { type: 'TXT', name, entries: [answer.data].flat().map((entry) => entry.toString()) };
    case 'A':
      return { type: 'A', name, address: answer.data };
    default:
      return null;
  }
}

export const dnsCodec: DnsCodec = {
  encodeQuery: (question) =>
    new Uint8Array(encode({ type: 'query', id: QUERY_ID, questions: [question] })),

  decodeReply(bytes) {
    // dns-packet calls Buffer methods on its input, and Hermes has no global Buffer.
    const packet = Buffer.from(bytes);
    if (!hasValidHeader(packet)) return null;
    try {
      const { answers = [], additionals = [] } = decode(packet);
      // dns-packet reads past the end of a truncated record without throwing.
      if (!(decode.bytes <= packet.length)) return null;
      return [...answers, ...additionals].flatMap((answer) => convertAnswer(answer) ?? []);
    } catch {
      return null;
    }
  },
};
