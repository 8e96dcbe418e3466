import { base64 } from '@scure/base';

import { KEY_BYTE_COUNT } from '../protocol/constants';

/** Returns null unless `text` is the base64 form of a 32-byte key. */
export function decodeStoredKey(text: string): Uint8Array | null {
  try {
    const key = base64.decode(text);
    return key.length === KEY_BYTE_COUNT ? key : null;
  } catch {
    return null;
  }
}
