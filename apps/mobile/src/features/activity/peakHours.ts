import { HOURS_PER_DAY } from '@trail-camera/contract/activity';

/** About as long as a hunter sits. */
const PEAK_HOUR_COUNT = 3;
export const MIN_SEQUENCE_COUNT = 15;

/** A day has 24 windows to choose from, so chance alone often lifts one of them by 2 standard deviations. */
const MIN_Z_SCORE = 3;

/** `hours` are consecutive and may cross midnight. */
export type Peak = { startHour: number; hours: number[]; sequenceCount: number };

/** Returns the busiest window, unless there are too few sequences or an even spread could explain it. */
export function findPeak(sequenceCountByHour: number[]): Peak | undefined {
  const totalCount = sequenceCountByHour.reduce((sum, count) => sum + count, 0);
  const windows = sequenceCountByHour.map((_, startHour) => {
    const hours = Array.from({ length: PEAK_HOUR_COUNT }, (_, index) => (startHour + index) % HOURS_PER_DAY);
    const sequenceCount = hours.reduce((sum, hour) => sum + (sequenceCountByHour[hour] ?? 0), 0);
    return { startHour, hours, sequenceCount };
  });
  const peak = windows.reduce((best, window) => (window.sequenceCount > best.sequenceCount ? window : best));

  const evenShare = PEAK_HOUR_COUNT / HOURS_PER_DAY;
  const standardDeviation = Math.sqrt(totalCount * evenShare * (1 - evenShare));
  const zScore = (peak.sequenceCount - totalCount * evenShare) / standardDeviation;
  return totalCount >= MIN_SEQUENCE_COUNT && zScore >= MIN_Z_SCORE ? peak : undefined;
}
