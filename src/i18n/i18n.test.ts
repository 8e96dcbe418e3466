import { createI18n } from './i18n';

test.each([
  ['en-US', '1,250 ms'],
  ['de-DE', '1.250 ms'],
])('formats a number for the device locale %s', (locale, expectedText) => {
  const i18n = createI18n(() => locale);
  expect(i18n.t('display:overlay.latencyValue', { latencyMs: 1250 })).toBe(expectedText);
});

test('chooses English plural forms whatever the device locale', () => {
  const i18n = createI18n(() => 'ja-JP');
  expect(i18n.t('devices:hostCount', { count: 1 })).toBe('1 paired computer');
});
