import { getMoonIllumination, getTimes } from 'suncalc';
import type { Coordinates } from './locations';

/** Both are null during polar day and polar night. */
export type SunTimes = { sunrise: Date | null; sunset: Date | null };

export type SunEvent = { type: 'sunrise' | 'sunset'; time: Date };

/** `illuminatedFraction` is 0 at new moon and 1 at full moon. */
export type Moon = { phase: 'new' | 'waxing' | 'full' | 'waning'; illuminatedFraction: number };

/** Counts about a day on either side as new moon or full moon. */
const PHASE_TOLERANCE = 0.015;
const MS_PER_DAY = 24 * 60 * 60_000;

/** Returns the times of the solar day that contains `time`. */
export function getSunTimes(time: Date, { lat, lng }: Coordinates): SunTimes {
  const { sunrise, sunset } = getTimes(time, lat, lng);
  return { sunrise, sunset };
}

/** Returns the sunrise or sunset closest to `time`, which may be on the previous or the next day. */
export function findNearestSunEvent(time: Date, coordinates: Coordinates): SunEvent | undefined {
  const events = [-1, 0, 1].flatMap((dayOffset) => {
    const sunTimes = getSunTimes(new Date(time.getTime() + dayOffset * MS_PER_DAY), coordinates);
    return (['sunrise', 'sunset'] as const).flatMap((type) => {
      const eventTime = sunTimes[type];
      return eventTime ? [{ type, time: eventTime }] : [];
    });
  });
  const getDistanceMs = (event: SunEvent): number => Math.abs(event.time.getTime() - time.getTime());
  return events.sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

export function getMoon(time: Date): Moon {
  const { fraction: illuminatedFraction, waxing } = getMoonIllumination(time);
  if (illuminatedFraction < PHASE_TOLERANCE) {
    return { phase: 'new', illuminatedFraction };
  }
  if (illuminatedFraction > 1 - PHASE_TOLERANCE) {
    return { phase: 'full', illuminatedFraction };
  }
  return { phase: waxing ? 'waxing' : 'waning', illuminatedFraction };
}
