import { hex } from '@scure/base';

import type { CryptoPrimitives } from './cryptoPrimitives';

/** Returns the SHA-256 of `publicKey` in lowercase hex. */
export function computeFingerprint(crypto: CryptoPrimitives, publicKey: Uint8Array): string {
  return hex.encode(crypto.computeSha256(publicKey));
}
