import { createInstance, type i18n as I18n } from 'i18next';

import common from './locales/en/common.json';
import connect from './locales/en/connect.json';
import devices from './locales/en/devices.json';
import display from './locales/en/display.json';
import pro from './locales/en/pro.json';
import settings from './locales/en/settings.json';
import stylus from './locales/en/stylus.json';
import usb from './locales/en/usb.json';

const english = { common, connect, devices, display, pro, settings, stylus, usb };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

/** Text is English on every device. `{{value, number}}` follows the locale from `getLocale`. */
export function createI18n(getLocale: () => string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: english },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not markup, so host names need no escaping.
    interpolation: { escapeValue: false },
  });
  let numberFormat: Intl.NumberFormat | undefined;
  i18n.services.formatter?.add('number', (value: number) => {
    numberFormat ??= new Intl.NumberFormat(getLocale());
    return numberFormat.format(value);
  });
  return i18n;
}
