import { act, screen } from '@testing-library/react-native';
import { buildDetection, buildPicture } from '@trail-camera/test/app/factories';
import {
  emitEvent,
  expectNoTile,
  findTile,
  goOffline,
  goOnline,
  renderGallery,
  restartApp,
} from '@trail-camera/test/app/gallery';
import { AppState } from 'react-native';

const OFFLINE_TEXT = 'Offline. Showing what is saved on this phone.';

function changeAppState(appState) {
  return act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([type, listener]) => type === 'change' && listener(appState)),
  );
}

test('keeps the session and shows the cache when the server is unreachable at start', async () => {
  const app = await renderGallery({ pictures: [buildPicture()] });
  app.server.isReachable = false;

  await restartApp(app);

  expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(await findTile('Fox')).toBeOnTheScreen();
});

test('removes a picture that was deleted while the phone was offline', async () => {
  const app = await renderGallery({ pictures: [buildPicture(), buildPicture({ speciesCodes: ['badger'] })] });
  await goOffline(app);
  app.server.pictures.pop();

  await goOnline(app);

  await expectNoTile('Badger');
  expect(await findTile('Fox')).toBeOnTheScreen();
});

test('shows a correction that was made while the phone was offline', async () => {
  const app = await renderGallery({ pictures: [buildPicture()] });
  await goOffline(app);
  app.server.pictures[0].detections = [buildDetection({ speciesCode: 'badger' })];

  await goOnline(app);

  expect(await findTile('Badger')).toBeOnTheScreen();
});

test('catches up on return to the foreground', async () => {
  const { server } = await renderGallery({ pictures: [buildPicture()] });
  await changeAppState('background');
  server.pictures.push(buildPicture({ speciesCodes: ['badger'] }));

  await changeAppState('active');

  expect(await findTile('Badger')).toBeOnTheScreen();
});

test('clears the pictures and files of a location when its membership ends', async () => {
  const { server, services } = await renderGallery({ pictures: [buildPicture()] });
  await screen.findByTestId('pictureImage', { includeHiddenElements: true });
  const [location] = server.locations;
  Object.assign(server, { locations: [], cameras: [], pictures: [] });

  await emitEvent(server, { type: 'location.deleted', locationId: location.id });

  expect(services.cacheDatabase.getAllSync('SELECT id FROM pictures', [])).toEqual([]);
  expect(services.mediaCache.listFiles()).toEqual([]);
});
