import { concatBytes, EMPTY_BYTES } from './bytes';
import { CipherState } from './cipherState';
import { KEY_BYTE_COUNT } from './constants';
import type { CryptoPrimitives } from './cryptoPrimitives';

const PROTOCOL_NAME = 'Noise_XX_25519_AESGCM_SHA256';

/** Noise's SymmetricState (revision 34, section 5.2). The method names are the specification's. */
export class SymmetricState {
  handshakeHash: Uint8Array = new Uint8Array(KEY_BYTE_COUNT);
  private chainingKey: Uint8Array;
  private cipher: CipherState | null = null;

  constructor(private readonly crypto: CryptoPrimitives) {
    // A name that is shorter than the hash is zero-padded, not hashed.
    this.handshakeHash.set(new TextEncoder().encode(PROTOCOL_NAME));
    this.chainingKey = this.handshakeHash;
  }

  mixHash(data: Uint8Array): void {
    this.handshakeHash = this.crypto.computeSha256(concatBytes(this.handshakeHash, data));
  }

  mixKey(inputKeyMaterial: Uint8Array): void {
    const [chainingKey, cipherKey] = this.deriveKeys(inputKeyMaterial);
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(this.crypto, cipherKey);
  }

  encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = this.cipher?.encrypt(plaintext, this.handshakeHash) ?? plaintext;
    this.mixHash(ciphertext);
    return ciphertext;
  }

  decryptAndHash(ciphertext: Uint8Array): Uint8Array {
    const plaintext = this.cipher?.decrypt(ciphertext, this.handshakeHash) ?? ciphertext;
    this.mixHash(ciphertext);
    return plaintext;
  }

  /** Returns the initiator's sending cipher, then the responder's. */
  split(): [CipherState, CipherState] {
    const [initiatorKey, responderKey] = this.deriveKeys(EMPTY_BYTES);
    return [new CipherState(this.crypto, initiatorKey), new CipherState(this.crypto, responderKey)];
  }

  /** HKDF with two outputs. */
  private deriveKeys(inputKeyMaterial: Uint8Array): [Uint8Array, Uint8Array] {
    const { crypto } = this;
    const pseudorandomKey = crypto.computeHmacSha256(this.chainingKey, inputKeyMaterial);
    const first = crypto.computeHmacSha256(pseudorandomKey, Uint8Array.of(1));
    const second = crypto.computeHmacSha256(pseudorandomKey, concatBytes(first, Uint8Array.of(2)));
    return [first, second];
  }
}
