/** The synchronous primitives behind Noise_XX_25519_AESGCM_SHA256. Keys are raw 32-byte values. */
export interface CryptoPrimitives {
  createRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  /** X25519 base-point multiplication. */
  derivePublicKey(privateKey: Uint8Array): Uint8Array;
  /** X25519. May throw, or return all zeros, for a low-order `publicKey`. */
  computeSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    associatedData: Uint8Array,
    plaintext: Uint8Array,
  ): Uint8Array;
  /** Takes the ciphertext followed by the 16-byte tag. Throws if the tag is short or wrong. */
  decryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    associatedData: Uint8Array,
    ciphertextWithTag: Uint8Array,
  ): Uint8Array;
}

export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}
