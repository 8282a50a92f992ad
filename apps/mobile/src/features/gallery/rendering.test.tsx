import {
  countMountedTiles,
  countTilesRenderedByLiveUpdate,
  countTilesRenderedByStar,
  countTilesWithoutResponses,
} from '@trail-camera/test/app/galleryMeasurements';

test('shows the cached gallery with no request answered', async () => {
  expect(await countTilesWithoutResponses()).toBeGreaterThan(0);
});

test('mounts as many tiles with 10,000 pictures as with 100', async () => {
  const expectedTileCount = await countMountedTiles(100);

  expect(await countMountedTiles(10_000)).toBe(expectedTileCount);
});

test('a star re-renders one tile', async () => {
  expect(await countTilesRenderedByStar()).toBe(1);
});

test('a live update re-renders one tile', async () => {
  expect(await countTilesRenderedByLiveUpdate()).toBe(1);
});
