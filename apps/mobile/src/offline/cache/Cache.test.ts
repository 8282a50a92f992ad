import { getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import { buildLocation, buildPicture, buildPictures } from '@trail-camera/test/app/factories';
import { matchesFilter, sortNewestFirst } from '@trail-camera/test/app/fakePictureRoutes';
import { createFakeDatabases } from '@trail-camera/test/app/fakes/database';
import fc from 'fast-check';
import { Cache, MAX_CACHED_PICTURE_COUNT } from './Cache';
import { countPictures } from './countPictures';
import { reconcilePicturePage } from './reconciliation';

const NO_CHANGES = new Set<string>();
const LOCATIONS = [
  buildLocation({ id: 'a', timezone: 'Europe/Berlin' }),
  buildLocation({ id: 'b', timezone: 'Asia/Kolkata' }),
];

function storeLocations(cache, locations) {
  cache.write(() => locations.forEach((location) => cache.locations.upsert(location.id, location)));
}

function storePictures(cache, pictures) {
  cache.write(() => pictures.forEach((picture) => cache.pictures.upsert(picture)));
}

async function createCache(pictures = []) {
  const cache = new Cache(await createFakeDatabases());
  storePictures(cache, pictures);
  return cache;
}

const buildQueuedMutation = (picture, fields) => ({
  id: 'mutation',
  pictureId: picture.id,
  refusalCode: null,
  ...fields,
});
const buildQueuedStar = (picture) => buildQueuedMutation(picture, { type: 'favourite', isFavourite: true });

const countFoxes = (pictures, filter) =>
  pictures.filter(
    (picture) =>
      matchesFilter(picture, { ...filter, speciesCodes: [] }, LOCATIONS) &&
      getPictureSpeciesCodes(picture).includes('fox'),
  ).length;
const getFoxCount = (cache, filter) => countPictures(cache, filter).countBySpeciesCode.fox ?? 0;

test('lists and counts what a plain filter over the same pictures gives', async () => {
  const cache = await createCache();
  const timestampArbitrary = fc.integer({ min: 1, max: 5 }).map((day) => `2026-01-0${day}T00:00:00.000Z`);
  const pictureArbitrary = fc
    .record({
      speciesCodes: fc.subarray(['fox', 'fox', 'hare']),
      locationId: fc.constantFrom('a', 'b'),
      cameraId: fc.constantFrom('a', 'b'),
      capturedAt: timestampArbitrary,
      isFavourite: fc.boolean(),
      share: fc.option(fc.constant({ senderName: 'Ben', note: null })),
    })
    .map(buildPicture);
  const filterArbitrary = fc.record(
    {
      speciesCodes: fc.subarray(['fox', 'hare', 'empty']),
      locationIds: fc.subarray(['a', 'b']),
      cameraId: fc.constantFrom('a', 'b'),
      from: timestampArbitrary,
      to: timestampArbitrary,
      hours: fc.subarray([0, 1, 5, 6]),
      favouritesOnly: fc.boolean(),
      sharedWithMeOnly: fc.boolean(),
    },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(
      fc.array(pictureArbitrary, { size: 'medium', maxLength: 30 }),
      filterArbitrary,
      (pictures, filter) => {
        cache.erase();
        storeLocations(cache, LOCATIONS);
        storePictures(cache, pictures);

        expect(cache.pictures.list(filter)).toEqual(
          sortNewestFirst(pictures.filter((picture) => matchesFilter(picture, filter, LOCATIONS))),
        );
        expect(getFoxCount(cache, filter)).toBe(countFoxes(pictures, filter));
      },
    ),
  );
});

test('a species filter sees a queued correction', async () => {
  const picture = buildPicture();
  const cache = await createCache([picture]);

  cache.storeQueue('user', [
    buildQueuedMutation(picture, { type: 'correction', correction: { speciesCode: 'badger' } }),
  ]);

  expect(cache.pictures.listIds({ speciesCodes: ['badger'] })).toEqual([picture.id]);
  expect(cache.pictures.listIds({ speciesCodes: ['fox'] })).toEqual([]);
});

describe('the hour filter', () => {
  const picture = buildPicture({ capturedAt: '2026-07-01T22:30:00.000Z' });

  test('finds a picture that was stored before its location', async () => {
    const cache = await createCache([picture]);

    storeLocations(cache, [buildLocation({ timezone: 'Europe/Berlin' })]);

    expect(cache.pictures.listIds({ hours: [0] })).toEqual([picture.id]);
  });

  test("follows a change of the location's time zone", async () => {
    const cache = await createCache([picture]);
    storeLocations(cache, [buildLocation({ timezone: 'Europe/Berlin' })]);

    storeLocations(cache, [buildLocation({ timezone: 'Europe/London' })]);

    expect(cache.pictures.listIds({ hours: [23] })).toEqual([picture.id]);
  });
});

test('opening evicts the oldest picture that is not a favourite', async () => {
  const pictures = buildPictures(MAX_CACHED_PICTURE_COUNT + 1);
  pictures.at(-1).isFavourite = true;
  const cache = await createCache(pictures);

  cache.open('user');

  expect(pictures.filter((picture) => !cache.pictures.find(picture.id))).toEqual([pictures.at(-2)]);
});

test('another schema version drops the rows and keeps the queue', async () => {
  const picture = buildPicture();
  const databases = await createFakeDatabases();
  const oldCache = new Cache(databases);
  storePictures(oldCache, [picture]);
  oldCache.storeQueue('user', [buildQueuedStar(picture)]);
  oldCache.database.execSync('PRAGMA user_version = 0');

  const cache = new Cache(databases);

  expect(cache.pictures.listIds({})).toEqual([]);
  expect(cache.loadQueue('user')).toEqual([buildQueuedStar(picture)]);
});

describe('storing a page', () => {
  const pictures = buildPictures(5);
  const emptyLastPage = { pictures: [], hasMore: false };

  test('deletes the missing rows of its own range only', async () => {
    const cache = await createCache(pictures);

    reconcilePicturePage(
      cache,
      { filter: {}, before: pictures[0], page: { pictures: [pictures[2]], hasMore: true } },
      NO_CHANGES,
    );

    expect(cache.pictures.list({})).toEqual([pictures[0], ...pictures.slice(2)]);
  });

  test('keeps the rows that its filter does not match', async () => {
    const cache = await createCache(pictures);

    reconcilePicturePage(
      cache,
      { filter: { speciesCodes: ['hare'] }, before: null, page: emptyLastPage },
      NO_CHANGES,
    );

    expect(cache.pictures.list({})).toEqual(pictures);
  });

  test('keeps a row that matches only through a queued star', async () => {
    const cache = await createCache(pictures);
    cache.storeQueue('user', [buildQueuedStar(pictures[0])]);

    reconcilePicturePage(
      cache,
      { filter: { favouritesOnly: true }, before: null, page: emptyLastPage },
      NO_CHANGES,
    );

    expect(cache.pictures.listIds({ favouritesOnly: true })).toEqual([pictures[0].id]);
  });

  test('does not undo the live events that arrived during its request', async () => {
    const [arrivedPicture, deletedPicture] = pictures;
    const cache = await createCache([deletedPicture]);

    await cache.trackChanges(async (changedIds) => {
      cache.writeEntity(arrivedPicture.id, () => cache.pictures.upsert(arrivedPicture));
      cache.writeEntity(deletedPicture.id, () => cache.pictures.delete(deletedPicture.id));
      reconcilePicturePage(
        cache,
        { filter: {}, before: null, page: { pictures: [deletedPicture], hasMore: false } },
        changedIds,
      );
    });

    expect(cache.pictures.list({})).toEqual([arrivedPicture]);
  });
});
