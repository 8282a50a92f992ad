import { DEMO_PICTURES } from '@trail-camera/dev/demoPictures';
import { seedDemo } from '@trail-camera/dev/seed/seedDemo';
import { runSweeps } from '@trail-camera/test/server/jobs';
import { fetchBody } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

// The expected figures come from the seed's own list, with neither SQL nor the product's sequence rule.

const PICTURE_COUNT = 78;
const SEED_TIMEOUT_MS = 120_000;
const WINTER_TIME_START = new Date('2026-10-25T01:00:00Z');

function getSpeciesCodes({ fileName }) {
  return DEMO_PICTURES.find((picture) => picture.fileName === fileName).detections.map(
    ({ species }) => species,
  );
}

function formSequences(seededPictures) {
  const sequences = [];
  const nonEmptyPictures = seededPictures.filter((picture) => getSpeciesCodes(picture).length > 0);
  for (const picture of nonEmptyPictures.sort((first, second) => first.capturedAt - second.capturedAt)) {
    const { cameraId, locationId, capturedAt } = picture;
    let sequence = sequences.find(
      (candidate) => candidate.cameraId === cameraId && capturedAt - candidate.end <= 600_000,
    );
    if (!sequence) {
      sequence = { cameraId, locationId, start: capturedAt, speciesCodes: [] };
      sequences.push(sequence);
    }
    sequence.end = capturedAt;
    sequence.speciesCodes = [...new Set([...sequence.speciesCodes, ...getSpeciesCodes(picture)])];
  }
  return sequences.filter((sequence) => sequence.speciesCodes.some((code) => code !== 'human'));
}

function getBerlinHour(time: Date) {
  return (time.getUTCHours() + (time < WINTER_TIME_START ? 2 : 1)) % 24;
}

function countByBerlinHour(sequences) {
  return Array.from(
    { length: 24 },
    (_, hour) => sequences.filter(({ start }) => getBerlinHour(start) === hour).length,
  );
}

function countValues(values) {
  return values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {});
}

function toCountByKey(entries, key: string) {
  return Object.fromEntries(entries.map((entry) => [entry[key], entry.sequenceCount]));
}

test(
  'equals an independent count over the demo data across a daylight saving change',
  async () => {
    const server = await createTestServer();
    server.clock.setTime('2026-10-31T12:00:00Z');
    const { owner, pictures } = await seedDemo(server, { pictureCount: PICTURE_COUNT });
    const sequences = formSequences(pictures);
    await runSweeps(server);

    const activity = await fetchBody(server, owner, 'GET', '/api/activity?dayCount=90');

    expect(new Set(sequences.map(({ start }) => start < WINTER_TIME_START))).toEqual(new Set([true, false]));
    expect(activity.sequenceCount).toBe(sequences.length);
    expect(activity.sequenceCountByHour).toEqual(countByBerlinHour(sequences));
    expect(toCountByKey(activity.locations, 'locationId')).toEqual(
      countValues(sequences.map(({ locationId }) => locationId)),
    );
    expect(toCountByKey(activity.species, 'speciesCode')).toEqual(
      countValues(sequences.flatMap(({ speciesCodes }) => speciesCodes)),
    );
  },
  SEED_TIMEOUT_MS,
);
