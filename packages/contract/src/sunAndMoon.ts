import { getMoonIllumination, getMoonPosition, getTimes } from 'suncalc';

export type Coordinates = { lat: number; lng: number };

/** Both are null during polar day and polar night. */
export type SunTimes = { sunrise: Date | null; sunset: Date | null };

/** `offsetMinutes` is negative before the event and positive after it. */
export type SunEvent = { type: 'sunrise' | 'sunset'; time: Date; offsetMinutes: number };

const MOON_PHASES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

export type MoonPhase = (typeof MOON_PHASES)[number];

/** `illuminatedFraction` is 0 at new moon and 1 at full moon. */
export type Moon = {
  phase: MoonPhase;
  illuminatedFraction: number;
  isWaxing: boolean;
  isAboveHorizon: boolean;
};

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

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
      return eventTime
        ? [
            {
              type,
              time: eventTime,
              offsetMinutes: Math.round((time.getTime() - eventTime.getTime()) / MS_PER_MINUTE),
            },
          ]
        : [];
    });
  });
  return events.sort((first, second) => Math.abs(first.offsetMinutes) - Math.abs(second.offsetMinutes))[0];
}

export function getMoon(time: Date, { lat, lng }: Coordinates): Moon {
  const { phase, fraction, waxing } = getMoonIllumination(time);
  return {
    // The last sixteenth of the cycle rounds to the next new moon.
    phase: MOON_PHASES[Math.round(phase * MOON_PHASES.length)] ?? 'new',
    illuminatedFraction: fraction,
    isWaxing: waxing,
    isAboveHorizon: getMoonPosition(time, lat, lng).altitude > 0,
  };
}
