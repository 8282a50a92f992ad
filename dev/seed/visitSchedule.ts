import { getTimes } from 'suncalc';
import { DEMO_SITES } from '../mapStyle/demoSites';

const MS_PER_DAY = 86_400_000;
const SEQUENCE_INTERVAL_MS = 70_000;
const MAX_PHASE_VARIATION = 0.1;

/** `phase` runs from 0 at sunrise through 1 at sunset to 2 at the next sunrise, so that it suits every season. */
type Visit = { phase: number; pictureNames: string[] };

export type ScheduledPicture = { fileName: string; capturedAt: Date };

function createVisit(phase: number, ...pictureNames: string[]): Visit {
  return { phase, pictureNames };
}

/** Newest first. Every demo picture occurs once, and the list repeats. */
const VISITS = [
  createVisit(0.08, 'roe_deer-day-01'),
  createVisit(1.8, 'fox-night-01'),
  createVisit(1.45, 'badger-night-01'),
  createVisit(1.3, 'wild_boar-night-03', 'wild_boar-night-02', 'wild_boar-night-01'),
  createVisit(1.18, 'red_deer-night-02'),
  createVisit(0.92, 'red_deer-day-01'),
  createVisit(0.78, 'hare-day-01'),
  createVisit(0.12, 'fox-day-01'),
  createVisit(1.85, 'roe_deer-night-02'),
  createVisit(1.55, 'empty-night-01'),
  createVisit(1.28, 'wild_boar-night-04'),
  createVisit(0.93, 'wild_boar-day-02'),
  createVisit(0.55, 'human-day-01'),
  createVisit(0.08, 'red_deer-day-02'),
  createVisit(1.7, 'hare-night-01'),
  createVisit(1.5, 'fox-night-02'),
  createVisit(1.33, 'wild_boar-night-05'),
  createVisit(0.93, 'wild_boar-day-01'),
  createVisit(0.8, 'roe_deer-day-02'),
  createVisit(0.1, 'fallow_deer-day-01'),
  createVisit(1.6, 'red_deer-night-01'),
  createVisit(1.15, 'roe_deer-night-01'),
  createVisit(0.88, 'roe_deer-day-03'),
  createVisit(0.45, 'empty-day-01'),
];

function getSunTimesMs(dayMs: number): { sunriseMs: number; sunsetMs: number } {
  const { sunrise, sunset } = getTimes(new Date(dayMs), DEMO_SITES.meadow.lat, DEMO_SITES.meadow.lng);
  return { sunriseMs: Number(sunrise), sunsetMs: Number(sunset) };
}

function getPhaseTimeMs(dayMs: number, phase: number): number {
  const { sunriseMs, sunsetMs } = getSunTimesMs(dayMs);
  if (phase < 1) {
    return sunriseMs + phase * (sunsetMs - sunriseMs);
  }
  return sunsetMs + (phase - 1) * (getSunTimesMs(dayMs + MS_PER_DAY).sunriseMs - sunsetMs);
}

function findLatestPhaseTimeMs(phase: number, beforeMs: number): number {
  let dayMs = beforeMs + MS_PER_DAY;
  while (getPhaseTimeMs(dayMs, phase) >= beforeMs) {
    dayMs -= MS_PER_DAY;
  }
  return Math.round(getPhaseTimeMs(dayMs, phase));
}

/** Returns `pictureCount` pictures before `latestTime`, newest first: daylight ones by day, infrared ones by night. */
export function schedulePictures(pictureCount: number, latestTime: Date): ScheduledPicture[] {
  const pictures: ScheduledPicture[] = [];
  let timeMs = latestTime.getTime();
  while (pictures.length < pictureCount) {
    for (const { phase, pictureNames } of VISITS) {
      // The sine varies the hour from one repetition to the next, and gives the same result in every run.
      const variation = (Math.sin(pictures.length * 7) * MAX_PHASE_VARIATION) / 2;
      timeMs = findLatestPhaseTimeMs(phase + variation, timeMs);
      for (const pictureName of pictureNames) {
        pictures.push({ fileName: `${pictureName}.jpg`, capturedAt: new Date(timeMs) });
        timeMs -= SEQUENCE_INTERVAL_MS;
      }
    }
  }
  return pictures.slice(0, pictureCount);
}
