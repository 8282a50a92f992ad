import { createHash } from 'node:crypto';
import { getTimes } from 'suncalc';
import { DEMO_SITES } from '../mapStyle/demoSites';

const MS_PER_DAY = 86_400_000;
const SEQUENCE_INTERVAL_MS = 70_000;
/** Half of the demo pictures show daylight, but game moves mostly after dark. */
const DAY_VARIATION = { maxPhaseShift: 0.05, omissionProbability: 0.65 };
const NIGHT_VARIATION = { maxPhaseShift: 0.1, omissionProbability: 0.1 };
/** The schedule starts with whichever of the first visits, which have the best pictures, was last. */
const START_VISIT_COUNT = 7;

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

function findLatestDayMs(phase: number, beforeMs: number): number {
  let dayMs = beforeMs + MS_PER_DAY;
  while (getPhaseTimeMs(dayMs, phase) >= beforeMs) {
    dayMs -= MS_PER_DAY;
  }
  return dayMs;
}

function rotateToLatestVisit(beforeMs: number): Visit[] {
  const timesMs = VISITS.slice(0, START_VISIT_COUNT).map(({ phase }) =>
    getPhaseTimeMs(findLatestDayMs(phase, beforeMs), phase),
  );
  const startIndex = timesMs.indexOf(Math.max(...timesMs));
  return [...VISITS.slice(startIndex), ...VISITS.slice(0, startIndex)];
}

/** Returns a number from -1 to 1 that looks random and is the same in every run. */
function getNoise(seed: string): number {
  return createHash('sha256').update(seed).digest().readInt8() / 128;
}

/** Makes earlier weeks irregular: visits shift, and some are omitted. */
function varyVisit({ phase, pictureNames }: Visit, repetitionIndex: number): Visit {
  const seed = `${pictureNames.join()} ${repetitionIndex}`;
  const { maxPhaseShift, omissionProbability } = phase < 1 ? DAY_VARIATION : NIGHT_VARIATION;
  const isOmitted = Math.abs(getNoise(`omission ${seed}`)) < omissionProbability;
  return { phase: phase + getNoise(seed) * maxPhaseShift, pictureNames: isOmitted ? [] : pictureNames };
}

/** Returns `pictureCount` pictures before `latestTime`, newest first: daylight ones by day, infrared ones by night. */
export function schedulePictures(pictureCount: number, latestTime: Date): ScheduledPicture[] {
  const pictures: ScheduledPicture[] = [];
  let beforeMs = latestTime.getTime();
  const visits = rotateToLatestVisit(beforeMs);
  for (let repetitionIndex = 0; pictures.length < pictureCount; repetitionIndex += 1) {
    for (const visit of visits) {
      const dayMs = findLatestDayMs(visit.phase, beforeMs);
      beforeMs = getPhaseTimeMs(dayMs, visit.phase);
      const { phase, pictureNames } = repetitionIndex === 0 ? visit : varyVisit(visit, repetitionIndex);
      pictureNames.forEach((pictureName, index) => {
        const capturedAt = new Date(getPhaseTimeMs(dayMs, phase) - index * SEQUENCE_INTERVAL_MS);
        pictures.push({ fileName: `${pictureName}.jpg`, capturedAt });
      });
    }
  }
  return pictures
    .sort((first, second) => second.capturedAt.getTime() - first.capturedAt.getTime())
    .slice(0, pictureCount);
}
