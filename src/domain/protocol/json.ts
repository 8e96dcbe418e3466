import { z } from 'zod';

import { KEY_BYTE_COUNT, MAX_JSON_BYTE_COUNT } from './constants';
import { createViolation } from './linkError';

/** A key, digest or nonce in lowercase hex. */
export const hexKeySchema = z
  .string()
  .length(KEY_BYTE_COUNT * 2)
  .regex(/^[0-9a-f]*$/);

export function encodeJson(value: object): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Drops unknown fields. Throws a `LinkError` that names `messageName` if `bytes` is not valid. */
export function decodeJson<Value>(
  bytes: Uint8Array,
  schema: z.ZodType<Value>,
  messageName: string,
): Value {
  if (bytes.length > MAX_JSON_BYTE_COUNT) {
    throw createViolation(
      `${messageName} has ${bytes.length} bytes, above the limit of ${MAX_JSON_BYTE_COUNT}`,
    );
  }
  const result = schema.safeParse(parseJson(bytes, messageName));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw createViolation(`${messageName} is malformed (${problems.join('; ')})`);
}

function parseJson(bytes: Uint8Array, messageName: string): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw createViolation(`${messageName} is not UTF-8 JSON`);
  }
}
