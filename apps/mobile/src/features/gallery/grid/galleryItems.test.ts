import { buildDetection, buildPicture } from '@trail-camera/test/app/factories';
import { sortNewestFirst } from '@trail-camera/test/app/fakePictureRoutes';
import fc from 'fast-check';
import { buildGalleryItems, selectBestPicture } from './galleryItems';

const OPTIONS = {
  stacksSequences: false,
  hidesEmptyPictures: false,
  expandedDayStartsMs: [],
  lastVisitMs: Infinity,
  hasMore: false,
};

const buildPictureAt = (localTime: string, overrides = {}) =>
  buildPicture({ capturedAt: new Date(localTime).toISOString(), ...overrides });

const buildPictureWithBox = (size: number, overrides = {}) =>
  buildPicture({ detections: [buildDetection({ box: { x: 0, y: 0, w: size, h: size } })], ...overrides });

const getPictureCount = (item) => item.members?.length ?? item.emptyCount ?? 0;

const acrossMidnight = [buildPictureAt('2026-01-02T00:02'), buildPictureAt('2026-01-01T23:58')];

test('starts a new day at local midnight', () => {
  expect(buildGalleryItems(acrossMidnight, OPTIONS).map((item) => item.type)).toEqual([
    'dayHeader',
    'tile',
    'dayHeader',
    'tile',
  ]);
});

test('keeps a sequence across midnight in one stack', () => {
  expect(buildGalleryItems(acrossMidnight, { ...OPTIONS, stacksSequences: true })).toMatchObject([
    { type: 'dayHeader', pictureCount: 2 },
    { type: 'tile', members: acrossMidnight },
  ]);
});

test('marks only the last day as incomplete while more pages exist', () => {
  const headers = buildGalleryItems(acrossMidnight, { ...OPTIONS, hasMore: true }).filter(
    (item) => item.type === 'dayHeader',
  );

  expect(headers).toMatchObject([{ isIncomplete: false }, { isIncomplete: true }]);
});

test('does not mark an imported picture as new', () => {
  const items = buildGalleryItems([buildPicture({ source: 'import' })], { ...OPTIONS, lastVisitMs: 0 });

  expect(items).toMatchObject([{ newCount: 0 }, { isNew: false }]);
});

test('the best picture has the largest animal', () => {
  const closeUp = buildPictureWithBox(0.6);

  expect(selectBestPicture([buildPictureWithBox(0.1), closeUp, buildPictureWithBox(0.2)])).toBe(closeUp);
});

test('a favourite is the best picture whatever its size', () => {
  const favourite = buildPictureWithBox(0.1, { isFavourite: true });

  expect(selectBestPicture([buildPictureWithBox(0.6), favourite])).toBe(favourite);
});

test('every picture is in one tile or one count, and keys are unique', () => {
  const pictureArbitrary = fc
    .record({
      minute: fc.integer({ min: -40, max: 40 }),
      cameraId: fc.constantFrom('a', 'b'),
      speciesCodes: fc.subarray(['fox']),
    })
    .map(({ minute, ...overrides }) =>
      buildPicture({ ...overrides, capturedAt: new Date(2026, 0, 2, 0, minute).toISOString() }),
    );

  fc.assert(
    fc.property(
      fc.array(pictureArbitrary),
      fc.boolean(),
      fc.boolean(),
      (pictures, stacksSequences, hidesEmptyPictures) => {
        const items = buildGalleryItems(sortNewestFirst(pictures), {
          ...OPTIONS,
          stacksSequences,
          hidesEmptyPictures,
        });

        expect(items.reduce((sum, item) => sum + getPictureCount(item), 0)).toBe(pictures.length);
        expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
      },
    ),
  );
});
