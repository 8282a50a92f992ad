import type { Language } from '@trail-camera/contract/language';
import { differenceInCalendarDays, differenceInMinutes, format, isSameYear } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. Output is in the phone's time zone. */
type Instant = Date | string | number;

export type Formatters = {
  /** "02:47" */
  formatTime: (instant: Instant) => string;
  /** "3 January", with the year if it is not the current one. */
  formatDate: (instant: Instant) => string;
  /** "3 Jan" */
  formatShortDate: (instant: Instant) => string;
  /** "Today", "Yesterday", "Saturday" within a week, else the date. */
  formatDay: (instant: Instant) => string;
  /** "Today, 02:47" */
  formatDateTime: (instant: Instant) => string;
  /** "just now", "9 min ago", "4 h ago", "3 days ago" */
  formatRelativeTime: (instant: Instant) => string;
  /** "now", "9 min", "4 h", "3 d" */
  formatAge: (instant: Instant) => string;
  /** "1,234.5" or "1.234,5" */
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** "86 %" for 86 */
  formatPercent: (percent: number) => string;
};

const DATE_FORMATS = {
  en: { locale: enGB, day: 'd' },
  de: { locale: de, day: 'd.' },
};
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function getAge(instant: Instant, now: number): { unit: 'now' | 'minute' | 'hour' | 'day'; count: number } {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) {
    return { unit: 'now', count: 0 };
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return { unit: 'minute', count: minuteCount };
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return { unit: 'hour', count: Math.floor(minuteCount / MINUTES_PER_HOUR) };
  }
  return { unit: 'day', count: Math.floor(minuteCount / MINUTES_PER_DAY) };
}

export function createFormatters(language: Language, t: TFunction, now: number): Formatters {
  const { locale, day } = DATE_FORMATS[language];

  const formatTime = (instant: Instant): string => format(instant, 'HH:mm');

  const formatDayAndMonth = (instant: Instant, monthPattern: string): string =>
    format(instant, `${day} ${monthPattern}${isSameYear(instant, now) ? '' : ' yyyy'}`, { locale });

  function formatDay(instant: Instant): string {
    const dayCount = differenceInCalendarDays(now, instant);
    if (dayCount === 0) {
      return t('today');
    }
    if (dayCount === 1) {
      return t('yesterday');
    }
    const isWithinLastWeek = dayCount > 1 && dayCount < 7;
    return isWithinLastWeek ? format(instant, 'EEEE', { locale }) : formatDayAndMonth(instant, 'MMMM');
  }

  const formatNumber = (value: number, maximumFractionDigits = 1): string =>
    value.toLocaleString(language, { maximumFractionDigits });

  return {
    formatTime,
    formatDate: (instant) => formatDayAndMonth(instant, 'MMMM'),
    formatShortDate: (instant) => formatDayAndMonth(instant, 'MMM'),
    formatDay,
    formatDateTime: (instant) => `${formatDay(instant)}, ${formatTime(instant)}`,
    formatRelativeTime: (instant) => {
      const { unit, count } = getAge(instant, now);
      return t(`relativeTime.${unit}`, { count });
    },
    formatAge: (instant) => {
      const { unit, count } = getAge(instant, now);
      return t(`age.${unit}`, { count });
    },
    formatNumber,
    formatPercent: (percent) => `${formatNumber(percent, 0)}\u00a0%`,
  };
}
