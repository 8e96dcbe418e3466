import { sanitizeHostName } from '../protocol/hostName';

import type { DiscoveredHost } from './types';

const MAX_PROTOCOL_VERSION = 0xffff;

type TxtFields = Pick<DiscoveredHost, 'hostName' | 'fingerprint' | 'protocolVersion'>;

/** Keys are case-insensitive, and the first occurrence wins (RFC 6763, section 6.4). */
function findValue(entries: readonly string[], key: string): string {
  const prefix = `${key.toLowerCase()}=`;
  const entry = entries.find((candidate) => candidate.toLowerCase().startsWith(prefix));
  return entry?.slice(prefix.length) ?? '';
}

/**
 * Returns null unless `entries` has a valid fingerprint and protocol version. `instanceLabel`
 * replaces a missing or blank host name.
 */
export function parseTxtRecord(
  entries: readonly string[],
  instanceLabel: string,
): TxtFields | null {
  const fingerprint = findValue(entries, 'fingerprint').toLowerCase();
  const versionText = findValue(entries, 'protocolVersion');
  if (!/^[0-9a-f]{64}$/.test(fingerprint)) return null;
  if (!/^\d+$/.test(versionText) || Number(versionText) > MAX_PROTOCOL_VERSION) return null;
  return {
    hostName: sanitizeHostName(findValue(entries, 'hostName')) || sanitizeHostName(instanceLabel),
    fingerprint,
    protocolVersion: Number(versionText),
  };
}
