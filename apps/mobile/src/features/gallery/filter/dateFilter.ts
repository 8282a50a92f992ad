import type { PictureFilter } from '@trail-camera/contract/gallery';
import { addDays, setHours, startOfDay, subDays } from 'date-fns';
import type { DateFilter } from './galleryFilter';

// In Central Europe these hours include dusk and dawn, when game moves, in every season.
const NIGHT_START_HOUR = 16;
const NIGHT_END_HOUR = 9;

const DAYS_PER_WEEK = 7;

type TimeRange = Pick<PictureFilter, 'from' | 'to'>;

/** "Last night" is the one that ends this morning; "7 days" includes today. Times are in the phone's zone. */
export function resolveDateFilter(date: DateFilter, todayStartMs: number): TimeRange {
  switch (date.type) {
    case 'any':
      return {};
    case 'lastNight':
      return {
        from: setHours(subDays(todayStartMs, 1), NIGHT_START_HOUR).toISOString(),
        to: setHours(todayStartMs, NIGHT_END_HOUR).toISOString(),
      };
    case 'lastWeek':
      return { from: subDays(todayStartMs, DAYS_PER_WEEK - 1).toISOString() };
    case 'range':
      return { from: date.from, to: date.to };
  }
}

/** Returns the range that includes both days. */
export function createDayRange(firstDay: Date, lastDay: Date): DateFilter {
  return {
    type: 'range',
    from: startOfDay(firstDay).toISOString(),
    to: addDays(startOfDay(lastDay), 1).toISOString(),
  };
}

/** Returns a time on the last day of a range, whose `to` is exclusive. */
export function getLastDay(to: string): Date {
  return new Date(Date.parse(to) - 1);
}
