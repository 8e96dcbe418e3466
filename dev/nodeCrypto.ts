import crypto from 'node:crypto';

import { createCryptoPrimitives } from '@/services/cryptoAdapter';

/** The tablet's crypto adapter on `node:crypto`, whose types take a DER key only as a `Buffer`. */
export const nodeCrypto = createCryptoPrimitives({
  ...crypto,
  createPrivateKey: (input) => crypto.createPrivateKey({ ...input, key: Buffer.from(input.key) }),
  createPublicKey: (input) => crypto.createPublicKey({ ...input, key: Buffer.from(input.key) }),
});
