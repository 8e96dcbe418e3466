import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';

interface DateFormat {
  /** For example "March 24, 2027". */
  formatDate(epochMs: number): string;
  /** A whole sentence, for example "Last connected today, 9:41 AM". */
  formatLastConnected(epochMs: number): string;
}

/** Formats dates in the device's locale and time zone. */
export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const services = useServices();

  function formatDate(epochMs: number): string {
    return new Date(epochMs).toLocaleDateString(services.getLocale(), {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    });
  }

  function formatLastConnected(epochMs: number): string {
    const locale = services.getLocale();
    const date = new Date(epochMs);
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    const time = date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
    if (date.toDateString() === today.toDateString()) return t('lastConnected.today', { time });
    if (date.toDateString() === yesterday.toDateString()) {
      return t('lastConnected.yesterday', { time });
    }
    const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
    return t('lastConnected.date', {
      date: date.toLocaleDateString(locale, { year, month: 'long', day: 'numeric' }),
    });
  }

  return { formatDate, formatLastConnected };
}
