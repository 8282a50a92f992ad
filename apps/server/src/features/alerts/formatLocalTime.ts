import { DateTime } from 'luxon';
import type { Recipient } from './settings/recipients';

const FORMAT_BY_LANGUAGE = { en: 'd MMM, HH:mm', de: 'd. MMM, HH:mm' };

/** Formats `time` in the recipient's zone and language. The date is left out if it is that of `today`. */
export function formatLocalTime(time: Date, { timezone, language }: Recipient, today?: Date): string {
  const localTime = DateTime.fromJSDate(time, { zone: timezone }).setLocale(language);
  const isToday = today && localTime.hasSame(DateTime.fromJSDate(today, { zone: timezone }), 'day');
  return localTime.toFormat(isToday ? 'HH:mm' : FORMAT_BY_LANGUAGE[language]);
}
