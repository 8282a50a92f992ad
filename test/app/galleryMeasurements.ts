import { screen, waitFor } from '@testing-library/react-native';
import { buildDetection, buildPictures } from './factories';
import { installFakeServer } from './fakeServer';
import {
  countRenderedTiles,
  createServicesWithCache,
  emitEvent,
  pressByRole,
  renderGallery,
  stopAnswering,
} from './gallery';
import { renderApp } from './renderApp';

// The tests assert these figures and the benchmark reports them.

/** Starts the app with 100 cached pictures and a server that answers no request. */
export async function countTilesWithoutResponses(): Promise<number> {
  const server = installFakeServer({ pictures: buildPictures(100) });
  stopAnswering(server);
  await renderApp({ server, services: await createServicesWithCache(server) });
  return (await screen.findAllByTestId('pictureTile')).length;
}

/** All `pictureCount` pictures are in the list, as after scrolling through every page. */
export async function countMountedTiles(pictureCount: number): Promise<number> {
  const pictures = buildPictures(pictureCount);
  const server = installFakeServer();
  server.on('GET', '/pictures', () => ({ pictures, hasMore: false }));
  const { unmount } = await renderApp({ server });
  const tileCount = (await screen.findAllByTestId('pictureTile')).length;
  unmount();
  return tileCount;
}

async function renderLoadedGallery() {
  const app = await renderGallery({ pictures: buildPictures(100) });
  await waitFor(() =>
    expect(screen.getAllByTestId('pictureImage', { includeHiddenElements: true }).length).toBeGreaterThan(1),
  );
  return app;
}

/** Includes the server's answer and the live event that repeats it. */
export async function countTilesRenderedByStar(): Promise<number> {
  const { server } = await renderLoadedGallery();
  return countRenderedTiles(async () => {
    await pressByRole('button', 'Add to favourites');
    await waitFor(() => expect(server.pictures.some((picture) => picture.isFavourite)).toBe(true));
    await emitEvent(server, {
      type: 'picture.upserted',
      picture: server.pictures.find((picture) => picture.isFavourite),
    });
  });
}

/** The server follows a changed picture with its location, whose `latestPicture` it is. */
export async function countTilesRenderedByLiveUpdate(): Promise<number> {
  const { server } = await renderLoadedGallery();
  const picture = { ...server.pictures[0], detections: [buildDetection({ speciesCode: 'badger' })] };
  return countRenderedTiles(async () => {
    await emitEvent(server, { type: 'picture.upserted', picture });
    await emitEvent(server, {
      type: 'location.upserted',
      location: { ...server.locations[0], latestPicture: picture },
    });
  });
}
