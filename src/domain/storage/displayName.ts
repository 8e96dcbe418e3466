/** In Unicode code points. */
export const MAX_DISPLAY_NAME_LENGTH = 40;

const LINE_BREAK_OR_TAB = /\r\n|[\t\n\v\f\r\u0085\u2028\u2029]/g;

type DisplayNameResult =
  { status: 'valid'; displayName: string } | { status: 'empty' } | { status: 'tooLong' };

/** Normalizes a typed or pasted name to one trimmed line in NFC, then checks its length. */
export function parseDisplayName(text: string): DisplayNameResult {
  const displayName = text.replace(LINE_BREAK_OR_TAB, ' ').trim().normalize('NFC');
  if (displayName === '') return { status: 'empty' };
  if ([...displayName].length > MAX_DISPLAY_NAME_LENGTH) return { status: 'tooLong' };
  return { status: 'valid', displayName };
}
