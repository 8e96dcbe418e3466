const MAX_HOST_NAME_CODE_POINT_COUNT = 64;

/** Embeddings, overrides and isolates, which would reorder the text around the name. */
const BIDI_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
/** The soft hyphen, zero-width space and word joiner. Emoji and Persian need U+200C and U+200D. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u2060]/g;
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Returns `text` as one trimmed NFC line of at most 64 code points. The result can be empty. */
export function sanitizeHostName(text: string): string {
  const line = text
    .replace(BIDI_CONTROLS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
  return Array.from(line).slice(0, MAX_HOST_NAME_CODE_POINT_COUNT).join('').trimEnd();
}
