import type { Clock } from '@trail-camera/server/adapters/clock';
import { DateTime, type DurationLike } from 'luxon';

export type FakeClock = Clock & {
  setTime(time: Date | string): void;
  advanceTime(duration: DurationLike): void;
};

/** Follows the system clock until its time is set or advanced, and stands still from then on. */
export function createFakeClock(): FakeClock {
  let fixedTime: Date | undefined;
  const now = (): Date => fixedTime ?? new Date();
  return {
    now,
    setTime(time) {
      fixedTime = new Date(time);
    },
    advanceTime(duration) {
      fixedTime = DateTime.fromJSDate(now(), { zone: 'utc' }).plus(duration).toJSDate();
    },
  };
}
