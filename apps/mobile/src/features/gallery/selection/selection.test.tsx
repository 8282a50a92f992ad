import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildLocation, buildPicture } from '@trail-camera/test/app/factories';
import { emitEvent, findTile, goOffline, pressByRole, renderGallery } from '@trail-camera/test/app/gallery';
import { expectToast, findConfirmDialog } from '@trail-camera/test/app/renderApp';

async function selectFoxAndBadger(data = {}) {
  const pictures = ['fox', 'badger', 'roe_deer'].map((code) => buildPicture({ speciesCodes: [code] }));
  const app = await renderGallery({ pictures, ...data });
  fireEvent(await findTile('Fox'), 'longPress');
  await userEvent.press(await findTile('Badger'));
  return app;
}

async function confirmDeletion() {
  await pressByRole('button', 'Delete');
  await userEvent.press((await findConfirmDialog()).getByRole('button', { name: 'Delete' }));
}

const getSpeciesCodes = (server) => server.pictures.map((picture) => picture.detections[0].speciesCode);

test('stars the selected pictures', async () => {
  const { server } = await selectFoxAndBadger();

  await pressByRole('button', 'Favourite');

  await waitFor(() =>
    expect(server.pictures.map((picture) => picture.isFavourite)).toEqual([true, true, false]),
  );
});

test('corrects the selected pictures', async () => {
  const { server } = await selectFoxAndBadger();

  await pressByRole('button', 'Correct');
  await userEvent.press(await screen.findByText('Wild boar'));

  await waitFor(() => expect(getSpeciesCodes(server)).toEqual(['wild_boar', 'wild_boar', 'roe_deer']));
});

test('deletes the selected pictures after a confirmation', async () => {
  const { server } = await selectFoxAndBadger();

  await confirmDeletion();

  await expectToast('2 pictures deleted');
  expect(getSpeciesCodes(server)).toEqual(['roe_deer']);
});

test('keeps the selection when deleting fails', async () => {
  await goOffline(await selectFoxAndBadger());

  await confirmDeletion();

  await expectToast('The server cannot be reached. Check your connection.');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('offers a viewer neither correction nor deletion', async () => {
  await selectFoxAndBadger({ locations: [buildLocation({ role: 'viewer' })] });

  expect(screen.getByRole('button', { name: 'Favourite' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Correct|Delete)$/ })).toBeNull();
});

test('drops a picture from the selection when a partner deletes it', async () => {
  const { server } = await selectFoxAndBadger();

  await emitEvent(server, { type: 'picture.deleted', pictureId: server.pictures[0].id });

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});
