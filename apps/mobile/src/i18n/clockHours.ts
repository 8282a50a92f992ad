import { HOURS_PER_DAY } from '@trail-camera/contract/activity';
import { timezoneSchema } from '@trail-camera/contract/fields';

// Creating a formatter takes far longer than using it.
const formatterByTimezone = new Map<string, Intl.DateTimeFormat | undefined>();

function findFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  if (!formatterByTimezone.has(timeZone)) {
    const options = { timeZone, hourCycle: 'h23', hour: '2-digit', minute: '2-digit' } as const;
    const isKnown = timezoneSchema.safeParse(timeZone).success;
    formatterByTimezone.set(timeZone, isKnown ? new Intl.DateTimeFormat('en-GB', options) : undefined);
  }
  return formatterByTimezone.get(timeZone);
}

/** Returns 16.5 for 16:30 in `timezone`, and undefined for a time zone that this phone does not know. */
export function findLocalHour(time: Date, timezone: string): number | undefined {
  const clockTime = findFormatter(timezone)?.format(time);
  if (clockTime === undefined) {
    return undefined;
  }
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return hour + minute / 60;
}

/** Returns "16:30" for 16.5. */
export function formatHour(hour: number): string {
  const minuteOfDay = Math.round((hour % HOURS_PER_DAY) * 60);
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns "23:00 – 01:00" for the consecutive hours [23, 0]. */
export function formatHourRange(hours: number[]): string {
  const [startHour = 0] = hours;
  return `${formatHour(startHour)} – ${formatHour(startHour + hours.length)}`;
}
