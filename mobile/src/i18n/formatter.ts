import umalqura from '@umalqura/core';
import { lightFormat } from 'date-fns';

import { parseLocalDate, toLocalDate, type LocalDate } from '@/lib/localDate';

import { getTranslator } from './instance';
import { LANGUAGES, type Language } from './languages';
import { formatNumber, localizeDigits } from './numbers';

type DateStyle = 'weekdayDayMonth' | 'dayMonthYear' | 'dayMonth' | 'monthYear';
type NameList = 'months' | 'weekdays' | 'weekdayInitials' | 'hijriMonths';

export interface Formatter {
  formatNumber(value: number): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  /** Returns null outside the years that the Umm al-Qura tables cover. */
  formatHijriDate(date: LocalDate): string | null;
  /** `time` is HH:mm. */
  formatTime(time: string): string;
  formatDateTime(instant: Date): string;
  /** Skips absent phrases. */
  joinPhrases(phrases: (string | null | undefined)[]): string;
  /** `weekday` 0 is Sunday. */
  getWeekdayInitial(weekday: number): string;
}

// Names and patterns come from the locale files: date-fns has neither Urdu nor Hausa, and the
// output of Intl.DateTimeFormat on Hermes depends on the operating system.
export function createFormatter(language: Language): Formatter {
  const t = getTranslator(language);
  const getName = (list: NameList, index: number): string =>
    t(`calendar.${list}`, { returnObjects: true })[index] ?? '';
  const formatDigits = (value: number | string): string => localizeDigits(String(value), language);

  function formatDate(date: LocalDate, style: DateStyle): string {
    const instant = parseLocalDate(date);
    return t(`calendar.patterns.${style}`, {
      weekday: getName('weekdays', instant.getDay()),
      day: instant.getDate(),
      month: getName('months', instant.getMonth()),
      year: formatDigits(instant.getFullYear()),
    });
  }

  function formatHijriDate(date: LocalDate): string | null {
    const instant = parseLocalDate(date);
    if (instant < umalqura.min.date || instant > umalqura.max.date) return null;
    const { hd, hm, hy } = umalqura(instant);
    const month = getName('hijriMonths', hm - 1);
    return t('calendar.patterns.hijri', { day: hd, month, year: formatDigits(hy) });
  }

  function formatTime(time: string): string {
    if (LANGUAGES[language].uses24HourClock) return formatDigits(time);
    const hour = Number(time.slice(0, 2));
    const clockTime = formatDigits(`${hour % 12 || 12}:${time.slice(3)}`);
    return t(hour < 12 ? 'calendar.patterns.am' : 'calendar.patterns.pm', { time: clockTime });
  }

  return {
    formatNumber: (value) => formatNumber(value, language),
    formatDate,
    formatHijriDate,
    formatTime,
    formatDateTime: (instant) =>
      t('calendar.patterns.dateTime', {
        date: formatDate(toLocalDate(instant), 'dayMonth'),
        time: formatTime(lightFormat(instant, 'HH:mm')),
      }),
    joinPhrases: (phrases) => phrases.filter(Boolean).join(LANGUAGES[language].phraseSeparator),
    getWeekdayInitial: (weekday) => getName('weekdayInitials', weekday),
  };
}
