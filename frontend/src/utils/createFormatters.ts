import type { Currency, Language } from '@shelfgrade/core/marketplaces';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@shelfgrade/core/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

export const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', de: 'de-DE', fr: 'fr-FR' };

/** Epoch milliseconds, or a calendar date as 'YYYY-MM-DD'. */
type DateValue = number | string;

export interface Formatters {
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatMoney: (amount: number, currency: Currency, fractionDigits?: number) => string;
  formatPercent: (ratio: number, fractionDigits?: number) => string;
  /** Prefixes + or − to the formatted magnitude. Hermes on iOS lacks `signDisplay`. */
  formatSigned: (value: number, formatMagnitude?: (magnitude: number) => string) => string;
  /** "4 Jan" by default. */
  formatDate: (date: DateValue, options?: Intl.DateTimeFormatOptions) => string;
  /** "4 Jan, 14:05". */
  formatDateTime: (timeMs: number) => string;
  /** "Today", "Yesterday" or "4 Jan". */
  formatDay: (date: DateValue) => string;
  /** "3 min ago". */
  formatAge: (timeMs: number, nowMs: number) => string;
}

function toDate(date: DateValue): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

// Constructing an Intl formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  localeTag: string,
  fractionDigits: number,
  options?: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = JSON.stringify([localeTag, fractionDigits, options]);
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(localeTag, {
      ...options,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, format);
  return format;
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const localeTag = LOCALE_TAGS[language];
  const formatNumber: Formatters['formatNumber'] = (value, fractionDigits = 0) =>
    getNumberFormat(localeTag, fractionDigits).format(value);
  const formatDate: Formatters['formatDate'] = (
    date,
    options = { day: 'numeric', month: 'short' },
  ) => new Intl.DateTimeFormat(localeTag, options).format(toDate(date));

  return {
    formatNumber,
    formatDate,
    formatMoney: (amount, currency, fractionDigits = 2) =>
      getNumberFormat(localeTag, fractionDigits, { style: 'currency', currency }).format(amount),
    formatPercent: (ratio, fractionDigits = 0) =>
      getNumberFormat(localeTag, fractionDigits, { style: 'percent' }).format(ratio),
    formatSigned: (value, formatMagnitude = formatNumber) => {
      const sign = value < 0 ? '−' : '+';
      return value === 0 ? formatMagnitude(0) : sign + formatMagnitude(Math.abs(value));
    },
    formatDateTime: (timeMs) =>
      formatDate(timeMs, { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' }),
    formatDay: (date) => {
      const ageDays = differenceInCalendarDays(new Date(), toDate(date));
      return [t('common.today'), t('common.yesterday')][ageDays] ?? formatDate(date);
    },
    formatAge: (timeMs, nowMs) => {
      const ageMs = nowMs - timeMs;
      if (ageMs >= DAY_MS) {
        return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
      }
      if (ageMs >= HOUR_MS) {
        return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      }
      return ageMs >= MINUTE_MS
        ? t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) })
        : t('common.age.now');
    },
  };
}
