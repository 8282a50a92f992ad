import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPicture, buildPictures } from '@trail-camera/test/app/factories';
import { createFakeDatabases } from '@trail-camera/test/app/fakes/database';
import {
  emitEvent,
  findTile,
  goOffline,
  goOnline,
  pressByRole,
  renderGallery,
  restartApp,
} from '@trail-camera/test/app/gallery';
import { expectToast, findConfirmDialog } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

const FAVOURITE_ROUTE = '/pictures/:pictureId/favourite';

const getWrites = (server) =>
  server.requests.filter(({ method, path }) => method !== 'GET' && path.startsWith('/pictures/'));

async function starWhileOffline() {
  const app = await renderGallery({ pictures: [buildPicture()] });
  await goOffline(app);
  await pressByRole('button', 'Add to favourites');
  return app;
}

test('a queued star is still shown after a restart', async () => {
  await restartApp(await starWhileOffline());

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  expect(screen.getByText('Offline. 1 change will be sent later.')).toBeOnTheScreen();
});

test('a queued star is sent once after a restart', async () => {
  const app = await restartApp(await starWhileOffline());

  await goOnline(app);
  await waitFor(() => expect(app.server.pictures[0].isFavourite).toBe(true));
  await restartApp(app);

  expect(getWrites(app.server)).toHaveLength(1);
});

test('a queued star is sent after the system has purged the cache', async () => {
  const app = await starWhileOffline();
  app.services.cacheDatabase = (await createFakeDatabases()).cacheDatabase;

  await goOnline(await restartApp(app));

  await waitFor(() => expect(app.server.pictures[0].isFavourite).toBe(true));
});

test('only the last of several queued stars on one picture is sent', async () => {
  const app = await starWhileOffline();
  await pressByRole('button', 'Remove from favourites');

  await goOnline(app);

  await waitFor(() => expect(getWrites(app.server)).toMatchObject([{ method: 'DELETE' }]));
});

test('a temporary failure is retried before later changes are sent', async () => {
  const { server } = await renderGallery({ pictures: buildPictures(2) });
  server.on('PUT', FAVOURITE_ROUTE, jest.fn().mockReturnValueOnce(errorResponse('internal_error')));

  await pressByRole('button', 'Add to favourites');
  await pressByRole('button', 'Add to favourites');

  const [firstId, secondId] = server.pictures.map((picture) => picture.id);
  await waitFor(() =>
    expect(getWrites(server).map(({ params }) => params.pictureId)).toEqual([firstId, firstId, secondId]),
  );
});

test('a star on a picture that was deleted meanwhile is listed as refused', async () => {
  const app = await starWhileOffline();
  app.server.pictures = [];

  await goOnline(app);
  await pressByRole('button', '1 change was not saved.');

  expect(await screen.findByText('Picture not available')).toBeOnTheScreen();
});

test('the response to a correction does not undo a later live event', async () => {
  const picture = buildPicture();
  const { server } = await renderGallery({ pictures: [picture] });
  let respond;
  server.on('PUT', '/pictures/:pictureId/correction', () => new Promise((resolve) => (respond = resolve)));
  await userEvent.longPress(await findTile('.+'));
  await pressByRole('button', 'Correct');
  await pressByRole('radio', 'Badger');

  await emitEvent(server, { type: 'picture.upserted', picture: { ...picture, isFavourite: true } });
  await act(async () => respond(picture));

  expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

describe('a refused write', () => {
  async function refuseStar() {
    const app = await renderGallery({ pictures: [buildPicture()] });
    app.server.on('PUT', FAVOURITE_ROUTE, jest.fn().mockReturnValueOnce(errorResponse('forbidden')));
    await pressByRole('button', 'Add to favourites');
    await screen.findByText('1 change was not saved.');
    return app;
  }

  test('shows a toast and is taken off its tile', async () => {
    await refuseStar();

    await expectToast('Change not saved');
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  test('is listed with its reason after a restart', async () => {
    await restartApp(await refuseStar());

    await pressByRole('button', '1 change was not saved.');

    expect(await screen.findByText('Your role at this location does not allow that.')).toBeOnTheScreen();
  });

  test('is sent again on retry', async () => {
    const { server } = await refuseStar();
    await pressByRole('button', '1 change was not saved.');

    await pressByRole('button', 'Try again');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(getWrites(server)).toHaveLength(2);
  });

  test('can be discarded', async () => {
    const { server } = await refuseStar();
    await pressByRole('button', '1 change was not saved.');

    await pressByRole('button', 'Discard');
    await userEvent.press((await findConfirmDialog()).getByRole('button', { name: 'Discard' }));

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(getWrites(server)).toHaveLength(1);
  });

  test('does not block a later change', async () => {
    const app = await renderGallery({ pictures: buildPictures(2) });
    app.server.on('PUT', `/pictures/${app.server.pictures[0].id}/favourite`, () =>
      errorResponse('forbidden'),
    );
    await goOffline(app);
    await pressByRole('button', 'Add to favourites');
    await pressByRole('button', 'Add to favourites');

    await goOnline(app);

    await waitFor(() => expect(app.server.pictures[1].isFavourite).toBe(true));
  });
});
