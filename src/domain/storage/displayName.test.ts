import { parseDisplayName } from './displayName';

test.each([
  ['trims surrounding whitespace', ' \u00a0Studio\u3000', 'Studio'],
  ['composes decomposed letters', 'Cafe\u0301', 'Caf\u00e9'],
  ['replaces each line break and tab with one space', 'a\r\nb\tc\u2028d', 'a b c d'],
  ['accepts a single code point', 'M', 'M'],
  ['accepts any script', 'حاسوب 工作室', 'حاسوب 工作室'],
  ['keeps markup as text', '<b>{{name}}</b>', '<b>{{name}}</b>'],
  ['counts a surrogate pair as one code point', '🎨'.repeat(40), '🎨'.repeat(40)],
  ['counts after composing', 'e\u0301'.repeat(40), '\u00e9'.repeat(40)],
  ['counts after trimming', ` ${'a'.repeat(40)} `, 'a'.repeat(40)],
])('%s', (_title, text, displayName) => {
  expect(parseDisplayName(text)).toEqual({ status: 'valid', displayName });
});

test.each(['', '   ', '\n\t'])('refuses %j as empty', (text) => {
  expect(parseDisplayName(text)).toEqual({ status: 'empty' });
});

test('refuses 41 code points', () => {
  expect(parseDisplayName('a'.repeat(41))).toEqual({ status: 'tooLong' });
});
