import { concatBytes, EMPTY_BYTES } from './bytes';
import type { CipherState } from './cipherState';
import { KEY_BYTE_COUNT, TAG_BYTE_COUNT } from './constants';
import type { CryptoPrimitives, KeyPair } from './cryptoPrimitives';
import { createViolation } from './linkError';
import { SymmetricState } from './symmetricState';

const ENCRYPTED_KEY_BYTE_COUNT = KEY_BYTE_COUNT + TAG_BYTE_COUNT;

/** The result of a complete handshake. */
export interface NoiseSession {
  sendCipher: CipherState;
  receiveCipher: CipherState;
  handshakeHash: Uint8Array;
}

interface PeerMessage {
  /** The peer's static key, which it has now proved to hold. */
  publicKey: Uint8Array;
  payload: Uint8Array;
}

export function generateKeyPair(crypto: CryptoPrimitives): KeyPair {
  const privateKey = crypto.createRandomBytes(KEY_BYTE_COUNT);
  return { privateKey, publicKey: crypto.derivePublicKey(privateKey) };
}

/**
 * One side of a Noise XX handshake. The initiator calls `writeMessage1`, `readMessage2` and
 * `writeMessage3`; the responder calls the other three. A read throws a `LinkError` for bad input.
 *
 *     -> e
 *     <- e, ee, s, es
 *     -> s, se
 */
export class NoiseHandshake {
  private readonly state: SymmetricState;
  private readonly ephemeralKeyPair: KeyPair;
  private remoteEphemeralKey = EMPTY_BYTES;

  constructor(
    private readonly crypto: CryptoPrimitives,
    private readonly staticKeyPair: KeyPair,
    prologue: Uint8Array,
  ) {
    this.ephemeralKeyPair = generateKeyPair(crypto);
    this.state = new SymmetricState(crypto);
    this.state.mixHash(prologue);
  }

  /** `payload` is sent in clear. */
  writeMessage1(payload = EMPTY_BYTES): Uint8Array {
    return concatBytes(this.writeEphemeralKey(), this.state.encryptAndHash(payload));
  }

  readMessage1(message: Uint8Array): Uint8Array {
    return this.state.decryptAndHash(this.readEphemeralKey(message));
  }

  writeMessage2(payload: Uint8Array): Uint8Array {
    const ephemeralKey = this.writeEphemeralKey();
    this.mixSharedSecret(this.ephemeralKeyPair, this.remoteEphemeralKey);
    return concatBytes(ephemeralKey, this.writeStaticKeyAndPayload(payload));
  }

  readMessage2(message: Uint8Array): PeerMessage {
    const remainder = this.readEphemeralKey(message);
    this.mixSharedSecret(this.ephemeralKeyPair, this.remoteEphemeralKey);
    return this.readStaticKeyAndPayload(remainder);
  }

  writeMessage3(payload: Uint8Array): { message: Uint8Array; session: NoiseSession } {
    const message = this.writeStaticKeyAndPayload(payload);
    const [sendCipher, receiveCipher] = this.state.split();
    const { handshakeHash } = this.state;
    return { message, session: { sendCipher, receiveCipher, handshakeHash } };
  }

  readMessage3(message: Uint8Array): PeerMessage & { session: NoiseSession } {
    const peerMessage = this.readStaticKeyAndPayload(message);
    const [receiveCipher, sendCipher] = this.state.split();
    const { handshakeHash } = this.state;
    return { ...peerMessage, session: { sendCipher, receiveCipher, handshakeHash } };
  }

  private writeEphemeralKey(): Uint8Array {
    this.state.mixHash(this.ephemeralKeyPair.publicKey);
    return this.ephemeralKeyPair.publicKey;
  }

  /** Returns the bytes after the key. */
  private readEphemeralKey(message: Uint8Array): Uint8Array {
    assertMinimumLength(message, KEY_BYTE_COUNT);
    this.remoteEphemeralKey = message.subarray(0, KEY_BYTE_COUNT);
    this.state.mixHash(this.remoteEphemeralKey);
    return message.subarray(KEY_BYTE_COUNT);
  }

  /** The tokens "s, es" of the responder, and "s, se" of the initiator. */
  private writeStaticKeyAndPayload(payload: Uint8Array): Uint8Array {
    const encryptedKey = this.state.encryptAndHash(this.staticKeyPair.publicKey);
    this.mixSharedSecret(this.staticKeyPair, this.remoteEphemeralKey);
    return concatBytes(encryptedKey, this.state.encryptAndHash(payload));
  }

  private readStaticKeyAndPayload(bytes: Uint8Array): PeerMessage {
    assertMinimumLength(bytes, ENCRYPTED_KEY_BYTE_COUNT + TAG_BYTE_COUNT);
    const publicKey = this.state.decryptAndHash(bytes.subarray(0, ENCRYPTED_KEY_BYTE_COUNT));
    this.mixSharedSecret(this.ephemeralKeyPair, publicKey);
    const payload = this.state.decryptAndHash(bytes.subarray(ENCRYPTED_KEY_BYTE_COUNT));
    return { publicKey, payload };
  }

  /** Refuses a low-order `remoteKey`: its shared secret is all zeros, whoever holds the other key. */
  private mixSharedSecret(localKeyPair: KeyPair, remoteKey: Uint8Array): void {
    let sharedSecret: Uint8Array;
    try {
      sharedSecret = this.crypto.computeSharedSecret(localKeyPair.privateKey, remoteKey);
    } catch (error) {
      throw createViolation(`X25519 refused the peer's public key: ${String(error)}`);
    }
    if (sharedSecret.every((byte) => byte === 0)) {
      throw createViolation("X25519 gave an all-zero secret for the peer's public key");
    }
    this.state.mixKey(sharedSecret);
  }
}

function assertMinimumLength(bytes: Uint8Array, minByteCount: number): void {
  if (bytes.length >= minByteCount) return;
  throw createViolation(`a handshake message is ${minByteCount - bytes.length} bytes too short`);
}
