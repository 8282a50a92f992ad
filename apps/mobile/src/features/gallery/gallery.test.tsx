import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPicture, buildPictures, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import {
  emitEvent,
  expectNoTile,
  findTile,
  getGalleryScrollView,
  pressByRole,
  renderGallery,
  restartApp,
  scrollGallery,
} from '@trail-camera/test/app/gallery';
import { renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

test('labels a tile with its species and location', async () => {
  await renderGallery({ pictures: [buildPicture({ speciesCodes: ['badger'] })] });

  expect(screen.getByRole('button', { name: /^Badger, Forest edge, / })).toBeOnTheScreen();
});

test('says "No pictures yet" for an account without pictures', async () => {
  await renderApp();

  expect(await screen.findByText('No pictures yet')).toBeOnTheScreen();
});

test('loads the pictures on retry after a server error', async () => {
  const server = installFakeServer();
  server.on('GET', '/pictures', () => errorResponse('internal_error'));
  await renderApp({ server });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.on('GET', '/pictures', () => ({ pictures: [buildPicture()], hasMore: false }));

  await userEvent.press(retryButton);

  expect(await findTile('Fox')).toBeOnTheScreen();
});

test('pull to refresh loads a picture for which no event came', async () => {
  const { server } = await renderGallery({ pictures: [buildPicture()] });
  server.pictures.push(buildPicture({ speciesCodes: ['badger'] }));

  await act(async () => getGalleryScrollView().props.refreshControl.props.onRefresh());

  expect(await findTile('Badger')).toBeOnTheScreen();
});

test('shows a live arrival at once while the list is at its top', async () => {
  const { server } = await renderGallery({ pictures: [buildPicture()] });

  await emitEvent(server, {
    type: 'picture.upserted',
    picture: buildPicture({ speciesCodes: ['badger'], capturedAt: getTimestamp(0) }),
  });

  expect(await findTile('Badger')).toBeOnTheScreen();
});

test('announces a live arrival instead of inserting it while the list is scrolled', async () => {
  const { server } = await renderGallery({ pictures: buildPictures(30) });
  await scrollGallery(200);

  await emitEvent(server, {
    type: 'picture.upserted',
    picture: buildPicture({ speciesCodes: ['badger'], capturedAt: getTimestamp(0) }),
  });

  expect(await screen.findByRole('button', { name: '1 new picture' })).toBeOnTheScreen();
  await expectNoTile('Badger');
});

test('marks only the pictures that arrived since the last visit', async () => {
  const app = await renderGallery({ pictures: [buildPicture({ capturedAt: getTimestamp(60) })] });
  app.server.pictures.push(buildPicture({ speciesCodes: ['badger'], capturedAt: getTimestamp(5) }));

  await restartApp(app);

  await findTile('Badger');
  expect(screen.getByRole('button', { name: /, New$/ })).toHaveAccessibleName(/^Badger/);
});

test('remembers "Stack series" across a restart', async () => {
  const app = await renderGallery({
    pictures: [buildPicture(), buildPicture({ capturedAt: getTimestamp(12) })],
  });
  await pressByRole('button', 'View');
  await pressByRole('switch', 'Stack series');

  await restartApp(app);

  expect(await screen.findByRole('button', { name: /series of 2/ })).toBeOnTheScreen();
});

describe('with "Hide empty pictures"', () => {
  async function hideEmptyPictures(pictures) {
    await renderGallery({ pictures });
    await pressByRole('button', 'View');
    await pressByRole('switch', 'Hide empty pictures');
  }

  test('shows a count instead of the tiles', async () => {
    await hideEmptyPictures([buildPicture({ speciesCodes: [] })]);

    expect(await screen.findByRole('button', { name: '1 empty picture' })).toBeOnTheScreen();
    expect(screen.queryByTestId('pictureTile')).toBeNull();
  });

  test('Picture detail swipes past them', async () => {
    await hideEmptyPictures([
      buildPicture({ capturedAt: getTimestamp(10) }),
      buildPicture({ speciesCodes: [], capturedAt: getTimestamp(20) }),
      buildPicture({ speciesCodes: ['hare'], capturedAt: getTimestamp(30) }),
    ]);

    await pressByRole('button', /^Hare,/);

    expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({ text: '2 of 2' });
  });

  test('reveals the tiles when the count is pressed', async () => {
    await hideEmptyPictures([buildPicture({ speciesCodes: [] })]);

    await pressByRole('button', '1 empty picture');

    await waitFor(() => expect(screen.getAllByTestId('pictureTile')).toHaveLength(1));
  });
});
