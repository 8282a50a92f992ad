import fc from 'fast-check';
import { getPosition } from 'suncalc';
import { DEMO_SITES } from '../mapStyle/demoSites';
import { schedulePictures } from './visitSchedule';

const timeArbitrary = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

test('repeats no picture among the newest 26', () => {
  const fileNames = schedulePictures(26, new Date('2027-01-11T06:00Z')).map((picture) => picture.fileName);

  expect(new Set(fileNames).size).toBe(26);
});

test('schedules most pictures at night', () => {
  const pictures = schedulePictures(150, new Date('2027-01-11T06:00Z'));

  expect(pictures.filter(({ fileName }) => fileName.includes('-night-')).length).toBeGreaterThan(100);
});

test('schedules infrared pictures after sunset and the others in daylight, in every season', () => {
  const { lat, lng } = DEMO_SITES.meadow;

  fc.assert(
    fc.property(timeArbitrary, (latestTime) => {
      const pictures = schedulePictures(60, latestTime);

      expect(pictures.map(({ capturedAt }) => getPosition(capturedAt, lat, lng).altitude < -0.5)).toEqual(
        pictures.map(({ fileName }) => fileName.includes('-night-')),
      );
    }),
    { numRuns: 20 },
  );
});
