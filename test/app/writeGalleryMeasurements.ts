import { writeFile } from 'node:fs/promises';
import {
  countMountedTiles,
  countTilesRenderedByLiveUpdate,
  countTilesRenderedByStar,
  countTilesWithoutResponses,
} from './galleryMeasurements';

// `bench/app/measureApp.ts` runs this file under jest. Each figure is a test, so that it starts a fresh app.

const measurements: Record<string, number> = {};

test.each([
  ['cachedTileCountWithoutResponses', countTilesWithoutResponses],
  ['mountedTileCountAt100', () => countMountedTiles(100)],
  ['mountedTileCountAt10000', () => countMountedTiles(10_000)],
  ['renderedTileCountPerStar', countTilesRenderedByStar],
  ['renderedTileCountPerLiveUpdate', countTilesRenderedByLiveUpdate],
])('measures %s', async (name, measure) => {
  measurements[name] = await measure();
});

afterAll(() => writeFile(process.env.MEASUREMENT_OUTPUT_PATH, JSON.stringify(measurements)));
