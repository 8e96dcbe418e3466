import { hex } from '@scure/base';

import { concatBytes, toPlainBytes } from '@/domain/protocol/bytes';
import { KEY_BYTE_COUNT, TAG_BYTE_COUNT } from '@/domain/protocol/constants';
import type { CryptoPrimitives } from '@/domain/protocol/cryptoPrimitives';

/** The DER that precedes a raw X25519 key (RFC 8410). */
const PKCS8_PREFIX = hex.decode('302e020100300506032b656e04220420');
const SPKI_PREFIX = hex.decode('302a300506032b656e032100');

/** The X25519 base point, u = 9. */
const BASE_POINT = hex.decode('09'.padEnd(KEY_BYTE_COUNT * 2, '0'));

interface Digest {
  update(data: Uint8Array): unknown;
  digest(): Uint8Array;
}

interface GcmCipher {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The subset of `node:crypto` that react-native-quick-crypto also implements. */
interface NodeStyleCrypto<KeyObject> {
  randomBytes(byteCount: number): Uint8Array;
  randomUUID(): string;
  createHash(algorithm: 'sha256'): Digest;
  createHmac(algorithm: 'sha256', key: Uint8Array): Digest;
  createPrivateKey(input: { key: Uint8Array; format: 'der'; type: 'pkcs8' }): KeyObject;
  createPublicKey(input: { key: Uint8Array; format: 'der'; type: 'spki' }): KeyObject;
  diffieHellman(keys: { privateKey: KeyObject; publicKey: KeyObject }): Uint8Array | void;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmCipher & { setAuthTag(tag: Uint8Array): unknown };
}

function computeDigest(digest: Digest, data: Uint8Array): Uint8Array {
  digest.update(data);
  return toPlainBytes(digest.digest());
}

export function createCryptoPrimitives<KeyObject>(
  crypto: NodeStyleCrypto<KeyObject>,
): CryptoPrimitives {
  function computeSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array {
    const sharedSecret = crypto.diffieHellman({
      privateKey: crypto.createPrivateKey({
        key: concatBytes(PKCS8_PREFIX, privateKey),
        format: 'der',
        type: 'pkcs8',
      }),
      publicKey: crypto.createPublicKey({
        key: concatBytes(SPKI_PREFIX, publicKey),
        format: 'der',
        type: 'spki',
      }),
    });
    if (!sharedSecret) throw new Error('diffieHellman returned no shared secret');
    return toPlainBytes(sharedSecret);
  }

  return {
    createRandomBytes: (byteCount) => toPlainBytes(crypto.randomBytes(byteCount)),
    createUuid: () => crypto.randomUUID(),
    derivePublicKey: (privateKey) => computeSharedSecret(privateKey, BASE_POINT),
    computeSharedSecret,
    computeSha256: (data) => computeDigest(crypto.createHash('sha256'), data),
    computeHmacSha256: (key, data) => computeDigest(crypto.createHmac('sha256', key), data),

    encryptAesGcm(key, nonce, associatedData, plaintext) {
      const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
      if (associatedData.length > 0) cipher.setAAD(associatedData);
      const ciphertext = cipher.update(plaintext);
      // GCM is a stream mode: `final` computes the tag and returns no bytes.
      cipher.final();
      const ciphertextWithTag = new Uint8Array(ciphertext.length + TAG_BYTE_COUNT);
      ciphertextWithTag.set(ciphertext);
      ciphertextWithTag.set(cipher.getAuthTag(), ciphertext.length);
      return ciphertextWithTag;
    },

    decryptAesGcm(key, nonce, associatedData, ciphertextWithTag) {
      const tagOffset = ciphertextWithTag.length - TAG_BYTE_COUNT;
      // Both libraries accept a truncated tag, which is far easier to forge.
      if (tagOffset < 0) {
        throw new Error(`ciphertextWithTag is shorter than the ${TAG_BYTE_COUNT}-byte tag`);
      }
      const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
      if (associatedData.length > 0) decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertextWithTag.subarray(tagOffset));
      const plaintext = decipher.update(ciphertextWithTag.subarray(0, tagOffset));
      decipher.final();
      return toPlainBytes(plaintext);
    },
  };
}
