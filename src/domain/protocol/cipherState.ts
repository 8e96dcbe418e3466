import { createDataView, EMPTY_BYTES } from './bytes';
import type { CryptoPrimitives } from './cryptoPrimitives';
import { createViolation } from './linkError';

const NONCE_BYTE_COUNT = 12;

/** Noise's CipherState for AESGCM: one key and the counter of the messages under it. */
export class CipherState {
  private messageCount = 0;
  private readonly nonce = new Uint8Array(NONCE_BYTE_COUNT);
  private readonly nonceView = createDataView(this.nonce);

  constructor(
    private readonly crypto: CryptoPrimitives,
    private readonly key: Uint8Array,
  ) {}

  encrypt(plaintext: Uint8Array, associatedData = EMPTY_BYTES): Uint8Array {
    return this.crypto.encryptAesGcm(this.key, this.takeNonce(), associatedData, plaintext);
  }

  decrypt(ciphertext: Uint8Array, associatedData = EMPTY_BYTES): Uint8Array {
    try {
      return this.crypto.decryptAesGcm(this.key, this.takeNonce(), associatedData, ciphertext);
    } catch {
      throw createViolation(`the tag of the message with nonce ${this.messageCount - 1} is wrong`);
    }
  }

  /** Four zero bytes, then the counter as a u64. The buffer is reused for the next nonce. */
  private takeNonce(): Uint8Array {
    this.nonceView.setUint32(4, this.messageCount / 2 ** 32);
    this.nonceView.setUint32(8, this.messageCount);
    this.messageCount += 1;
    return this.nonce;
  }
}
