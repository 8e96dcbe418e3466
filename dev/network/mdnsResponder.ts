import { Buffer } from 'buffer';

import { AUTHORITATIVE_ANSWER, decode, encode, type Answer, type DecodedPacket } from 'dns-packet';

import { SERVICE_TYPE } from '@/domain/discovery/constants';
import type { Endpoint } from '@/domain/protocol/byteStream';

import type { HostAdvertisement } from '../host/types';

/** The most that RFC 6762, section 6.7, allows in a reply to a one-shot query. */
const TTL_SECONDS = 10;
const MAX_TXT_ENTRY_BYTE_COUNT = 255;

/** Drops trailing code points until `entry` fits a TXT string. */
function truncateTxtEntry(entry: string): string {
  const codePoints = [...entry].slice(0, MAX_TXT_ENTRY_BYTE_COUNT);
  while (Buffer.byteLength(codePoints.join('')) > MAX_TXT_ENTRY_BYTE_COUNT) codePoints.pop();
  return codePoints.join('');
}

/** Returns the PTR, SRV, TXT and A record of a host. */
export function createServiceRecords(
  advertisement: HostAdvertisement,
  { address, port }: Endpoint,
): Answer[] {
  // Derived from the key, so that the names are unique without probing.
  const label = `sparepane-${advertisement.fingerprint.slice(0, 16)}`;
  const instanceName = `${label}.${SERVICE_TYPE}`;
  const target = `${label}.local`;
  const txtEntries = [
    `protocolVersion=${advertisement.protocolVersion}`,
    `fingerprint=${advertisement.fingerprint}`,
    truncateTxtEntry(`hostName=${advertisement.hostName}`),
  ];
  return [
    { type: 'PTR', name: SERVICE_TYPE, ttl: TTL_SECONDS, data: instanceName },
    { type: 'SRV', name: instanceName, ttl: TTL_SECONDS, data: { target, port } },
    { type: 'TXT', name: instanceName, ttl: TTL_SECONDS, data: txtEntries },
    { type: 'A', name: target, ttl: TTL_SECONDS, data: address },
  ];
}

function decodeQuery(bytes: Uint8Array): DecodedPacket | null {
  try {
    const packet = decode(Buffer.from(bytes));
    return packet.type === 'query' ? packet : null;
  } catch {
    return null;
  }
}

/** Returns the unicast reply to a one-shot query, or null if it asks for none of `records`. */
export function answerQuery(queryBytes: Uint8Array, records: Answer[]): Uint8Array | null {
  const { id, questions = [] } = decodeQuery(queryBytes) ?? {};
  const answers = records.filter((record) =>
    questions.some(({ type, name }) => type === record.type && name.toLowerCase() === record.name),
  );
  if (answers.length === 0) return null;
  const additionals = records.filter((record) => !answers.includes(record));
  return new Uint8Array(
    encode({ type: 'response', id, flags: AUTHORITATIVE_ANSWER, questions, answers, additionals }),
  );
}
