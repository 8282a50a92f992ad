import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { LIVE_CLOSE_UNAUTHENTICATED } from '@trail-camera/contract/liveEvents';
import { buildPicture } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import {
  goOffline,
  goOnline,
  pressByRole,
  renderGallery,
  stopAnswering,
} from '@trail-camera/test/app/gallery';
import { pressDialogButton } from '@trail-camera/test/app/interactions';
import { expectToast, findConfirmDialog, openLink, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';
import { loadSession } from './sessionStorage';

const findSignInButton = () => screen.findByRole('button', { name: 'Sign in' });

const listQueues = (services) => services.queueDatabase.getAllSync('SELECT id FROM mutation_queues', []);

async function queueStar() {
  const app = await renderGallery({ pictures: [buildPicture()] });
  await screen.findByTestId('pictureImage', { includeHiddenElements: true });
  await goOffline(app);
  await pressByRole('button', 'Add to favourites');
  return app;
}

async function expireSessionWithQueuedStar() {
  const app = await queueStar();
  app.server.on('PUT', '/.*', () => errorResponse('unauthenticated'));
  await goOnline(app);
  await findSignInButton();
  return app;
}

test('signing out erases the session, rows, queue and files', async () => {
  const { services } = await queueStar();
  await openLink('trailcamera://account');

  await pressByRole('button', 'Sign out');
  await userEvent.press((await findConfirmDialog()).getByRole('button', { name: /^Sign out/ }));
  await findSignInButton();

  const tableNames = ['pictures', 'locations', 'cameras', 'stored_values'];
  expect(
    tableNames.flatMap((name) => services.cacheDatabase.getAllSync(`SELECT id FROM ${name}`, [])),
  ).toEqual([]);
  expect(listQueues(services)).toEqual([]);
  expect(services.mediaCache.listFiles()).toEqual([]);
  expect(await loadSession(services.secureStorage)).toBeNull();
});

test('"Delete my data" erases the queue also if the socket closes before the response', async () => {
  const { server, services } = await renderGallery({ pictures: [buildPicture()] });
  server.on('PUT', '/.*', () => errorResponse('forbidden'));
  server.on('GET', '/account/deletion-preview', () => ({ ownedLocations: [] }));
  server.on('DELETE', '/account', () => server.sockets.at(-1).close(LIVE_CLOSE_UNAUTHENTICATED));
  await pressByRole('button', 'Add to favourites');
  await openLink('trailcamera://account/delete');

  await userEvent.press(await screen.findByRole('button', { name: 'Delete my data', disabled: false }));
  await pressDialogButton('Delete for good');
  await expectToast('Your account has been deleted');

  expect(listQueues(services)).toEqual([]);
});

test('a second account on the phone sees nothing of the first', async () => {
  const { services, unmount } = await queueStar();
  unmount();
  const server = installFakeServer();
  stopAnswering(server);

  await renderApp({ server, services });

  await screen.findByRole('heading', { name: 'Gallery' });
  expect(screen.queryByTestId('pictureTile')).toBeNull();
  expect(services.mediaCache.listFiles()).toEqual([]);
});

test('the queue of an expired session is sent after the next sign-in', async () => {
  const { server: firstServer, services, unmount } = await expireSessionWithQueuedStar();
  unmount();
  const server = installFakeServer({ user: firstServer.user, pictures: firstServer.pictures });

  await renderApp({ server, services });

  await waitFor(() => expect(server.pictures[0].isFavourite).toBe(true));
});

test('the queue of an expired session is not sent as another account', async () => {
  const { server: firstServer, services, unmount } = await expireSessionWithQueuedStar();
  unmount();
  const server = installFakeServer({ pictures: firstServer.pictures });

  await renderApp({ server, services });

  await screen.findByRole('button', { name: 'Add to favourites' });
  expect(server.requests.filter((request) => request.path.endsWith('/favourite'))).toEqual([]);
});
