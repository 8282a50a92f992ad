import { getCalendars } from 'expo-localization';

/** Returns the phone's IANA time zone, such as `Europe/Berlin`. */
export function getPhoneTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
