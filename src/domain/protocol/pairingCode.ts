import { hex } from '@scure/base';

import { concatBytes, createDataView } from './bytes';
import type { CryptoPrimitives } from './cryptoPrimitives';

const CODE_LABEL = 'sparepane-pairing-v1';
const CODE_DIGIT_COUNT = 6;

/** Returns the commitment in hex, as `pairingCommitment` carries it. */
export function computeCommitment(
  crypto: CryptoPrimitives,
  handshakeHash: Uint8Array,
  hostNonce: Uint8Array,
): string {
  return hex.encode(crypto.computeSha256(concatBytes(handshakeHash, hostNonce)));
}

export function computePairingCode(
  crypto: CryptoPrimitives,
  handshakeHash: Uint8Array,
  nonces: { tabletNonce: Uint8Array; hostNonce: Uint8Array },
): string {
  const label = new TextEncoder().encode(CODE_LABEL);
  const digest = crypto.computeSha256(
    concatBytes(label, handshakeHash, nonces.tabletNonce, nonces.hostNonce),
  );
  const code = createDataView(digest).getUint32(0) % 10 ** CODE_DIGIT_COUNT;
  return String(code).padStart(CODE_DIGIT_COUNT, '0');
}
