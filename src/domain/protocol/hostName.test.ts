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

test('cuts a long name between code points', () => {
  expect(sanitizeHostName('🎨'.repeat(100))).toBe('🎨'.repeat(64));
});
