import { HOURS_PER_DAY } from '@trail-camera/contract/activity';
import type { Location } from '@trail-camera/contract/locations';
import { getSunTimes } from '@trail-camera/contract/sunAndMoon';
import { findLocalHour } from '../../i18n/clockHours';

/** Fractional hours on the location's clock: 16.5 is 16:30. */
export type Night = { sunsetHour: number; sunriseHour: number };

export type SunRelation = { key: `${'before' | 'at' | 'after'}${'Sunset' | 'Sunrise'}`; hourCount: number };

/** Returns undefined during polar day and polar night, and for a time zone that this phone does not know. */
export function getNight(time: Date, location: Location): Night | undefined {
  const { sunrise, sunset } = getSunTimes(time, location);
  if (!sunrise || !sunset) {
    return undefined;
  }
  const sunsetHour = findLocalHour(sunset, location.timezone);
  const sunriseHour = findLocalHour(sunrise, location.timezone);
  return sunsetHour === undefined || sunriseHour === undefined ? undefined : { sunsetHour, sunriseHour };
}

/** Returns the shorter way around the clock, negative if `hour` is before `referenceHour`. */
function getHourOffset(hour: number, referenceHour: number): number {
  return ((hour - referenceHour + 1.5 * HOURS_PER_DAY) % HOURS_PER_DAY) - HOURS_PER_DAY / 2;
}

/** Relates `hour` to sunset or sunrise, whichever is closer, in whole hours. */
export function getSunRelation(hour: number, { sunsetHour, sunriseHour }: Night): SunRelation {
  const sunsetOffset = getHourOffset(hour, sunsetHour);
  const sunriseOffset = getHourOffset(hour, sunriseHour);
  const event = Math.abs(sunsetOffset) <= Math.abs(sunriseOffset) ? 'Sunset' : 'Sunrise';
  const offset = event === 'Sunset' ? sunsetOffset : sunriseOffset;
  const hourCount = Math.round(Math.abs(offset));
  const direction = offset < 0 ? 'before' : 'after';
  return { key: `${hourCount === 0 ? 'at' : direction}${event}`, hourCount };
}
