import { sanitizeHostName } from './hostName';

test.each(['Mia’s MacBook Pro 14.2', 'Studio 👩‍🎨', 'ماك الاستوديو', '<b>Mac</b>'])(
  'keeps %s unchanged',
  (hostName) => {
    expect(sanitizeHostName(hostName)).toBe(hostName);
  },
);

test('turns line breaks and control characters into single spaces', () => {
  expect(sanitizeHostName(' Studio\r\n\u2028Mac\u0000\u009bPro\t')).toBe('Studio Mac Pro');
});

test('removes bidirectional overrides and isolates', () => {
  expect(sanitizeHostName('Mac\u202egpj\u2066.exe')).toBe('Macgpj.exe');
});

test('removes invisible characters, which would hide a clash with a paired name', () => {
  expect(sanitizeHostName('Stu\u00addio\u200b Mac\u2060')).toBe('Studio Mac');
});

test('gives the same result for a composed and a decomposed accent', () => {
  expect(sanitizeHostName('Cafe\u0301')).toBe(sanitizeHostName('Caf\u00e9'));
});

test('cuts a long name between code points', () => {
  expect(sanitizeHostName('🎨'.repeat(100))).toBe('🎨'.repeat(64));
});
