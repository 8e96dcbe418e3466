import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { CryptoPrimitives } from '@/domain/protocol/cryptoPrimitives';

/** WebCrypto is asynchronous, and the protocol needs synchronous primitives. */
export const nobleCrypto: CryptoPrimitives = {
  createRandomBytes: (byteCount) => randomBytes(byteCount),
  createUuid: () => crypto.randomUUID(),
  derivePublicKey: (privateKey) => x25519.getPublicKey(privateKey),
  computeSharedSecret: (privateKey, publicKey) => x25519.getSharedSecret(privateKey, publicKey),
  computeSha256: (data) => sha256(data),
  computeHmacSha256: (key, data) => hmac(sha256, key, data),
  encryptAesGcm: (key, nonce, associatedData, plaintext) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptAesGcm: (key, nonce, associatedData, ciphertextWithTag) =>
    gcm(key, nonce, associatedData).decrypt(ciphertextWithTag),
};
