import { hex } from '@scure/base';

import { nodeCrypto } from '../../dev/nodeCrypto';

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12).fill(2);
const EMPTY = new Uint8Array(0);

test("derives Alice's public key of RFC 7748", () => {
  const privateKey = hex.decode('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a');

  expect(hex.encode(nodeCrypto.derivePublicKey(privateKey))).toBe(
    '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
  );
});

test('returns plain Uint8Arrays, not Buffers', () => {
  const ciphertext = nodeCrypto.encryptAesGcm(KEY, NONCE, EMPTY, KEY);
  const results = [
    ciphertext,
    nodeCrypto.decryptAesGcm(KEY, NONCE, EMPTY, ciphertext),
    nodeCrypto.createRandomBytes(4),
    nodeCrypto.derivePublicKey(KEY),
    nodeCrypto.computeSha256(KEY),
    nodeCrypto.computeHmacSha256(KEY, KEY),
  ];

  expect(results.filter((bytes) => Buffer.isBuffer(bytes))).toEqual([]);
});

test.each([4, 12, 15])('refuses a correct tag that is truncated to %i bytes', (byteCount) => {
  const tag = nodeCrypto.encryptAesGcm(KEY, NONCE, EMPTY, EMPTY);

  expect(() => nodeCrypto.decryptAesGcm(KEY, NONCE, EMPTY, tag.subarray(0, byteCount))).toThrow(
    '16-byte tag',
  );
});

test('refuses other associated data', () => {
  const ciphertext = nodeCrypto.encryptAesGcm(KEY, NONCE, Uint8Array.of(1), KEY);

  expect(() => nodeCrypto.decryptAesGcm(KEY, NONCE, Uint8Array.of(2), ciphertext)).toThrow();
});
