import crypto from 'node:crypto';

import { createCryptoPrimitives } from '@/services/cryptoAdapter';

/** The tablet's crypto adapter on `node:crypto`. */
export const nodeCrypto = createCryptoPrimitives(crypto);
