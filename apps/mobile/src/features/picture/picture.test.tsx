import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildLocation, buildMediaFile, buildPicture, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, goOffline, pressByRole } from '@trail-camera/test/app/gallery';
import { findPictureTitle, renderPicture } from '@trail-camera/test/app/picture';
import { expectToast, findConfirmDialog, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse, neverRespond } from '@trail-camera/test/app/responses';

async function confirmDeletion() {
  await pressByRole('button', 'Delete');
  await userEvent.press((await findConfirmDialog()).getByRole('button', { name: 'Delete picture' }));
}

describe('details', () => {
  test.each([
    ['2 × Wild boar, Fox', { speciesCodes: ['fox', 'wild_boar', 'wild_boar'] }],
    ['Fox, 2 × Unknown', { speciesCodes: ['unknown', 'unknown', 'fox'] }],
    ['Empty', { speciesCodes: [] }],
    ['Analysing…', { speciesCodes: [], analysisState: 'queued' }],
    ['Not recognised', { speciesCodes: [], analysisState: 'failed' }],
  ])('a link opens a picture with the title "%s"', async (title, overrides) => {
    await renderPicture(buildPicture(overrides));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('shows the temperature', async () => {
    await renderPicture(buildPicture({ temperatureC: -2.5 }));

    expect(screen.getByLabelText('Temperature: −2.5 °C')).toBeOnTheScreen();
  });

  test("shows both times if the camera's clock looks wrong", async () => {
    await renderPicture({ ...buildPicture(), capturedAt: '2019-06-15T12:00:00.000Z' });

    expect(screen.getByText(/Camera time: 15 June 2019.* Received: /)).toBeOnTheScreen();
  });

  test('hides the boxes on request', async () => {
    await renderPicture(buildPicture());
    await screen.findByText('Fox 90 %');

    await pressByRole('button', 'Hide boxes');

    expect(screen.queryByText('Fox 90 %')).toBeNull();
  });

  test('shows the HD image of an own camera as soon as it arrives', async () => {
    const files = { thumbnail: buildMediaFile(), preview: buildMediaFile(), hd: null, video: null };
    const picture = buildPicture({ source: 'device', hdState: 'requested', files });
    const { server } = await renderPicture(picture);

    await emitEvent(server, {
      type: 'picture.upserted',
      picture: { ...picture, hdState: 'available', files: { ...files, hd: buildMediaFile() } },
    });

    expect(await screen.findByText('HD')).toBeOnTheScreen();
  });

  test('says that the picture is loading while its download is outstanding', async () => {
    const picture = buildPicture();
    const server = installFakeServer({ pictures: [picture] });
    server.on('GET', '/files/.*', neverRespond);

    await renderApp({ server, path: `picture/${picture.id}` });

    expect(await screen.findByText('Loading the picture')).toBeOnTheScreen();
  });

  test('does not download a mailed original before full screen', async () => {
    const { services } = await renderPicture(buildPicture());

    await screen.findByText('Fox 90 %');

    expect(services.mediaCache.listFiles().filter((file) => file.fileName.includes('_hd_'))).toEqual([]);
  });

  test("a screen reader's adjust gesture moves to the next picture", async () => {
    const pictures = [buildPicture(), buildPicture({ speciesCodes: ['hare'], capturedAt: getTimestamp(15) })];
    await renderPicture(pictures[0], { pictures });
    await screen.findByRole('tab', { name: /^Picture 2 of 2/ });

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await findPictureTitle('Hare')).toBeOnTheScreen();
  });
});

describe('a missing picture', () => {
  test('says so when a partner deletes it', async () => {
    const picture = buildPicture();
    const { server } = await renderPicture(picture);

    await emitEvent(server, { type: 'picture.deleted', pictureId: picture.id });

    expect(await screen.findByText('This picture is gone')).toBeOnTheScreen();
  });

  test('can be loaded again after a server error', async () => {
    const picture = buildPicture();
    const server = installFakeServer({ locations: [buildLocation()] });
    server.on('GET', '/pictures.*', () => errorResponse('internal_error'));
    await renderApp({ server, path: `picture/${picture.id}` });
    await screen.findByText('That did not load');
    server.on('GET', '/pictures/:pictureId', () => picture);

    await pressByRole('button', 'Try again');

    expect(await findPictureTitle('Fox')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('a star reaches the server', async () => {
    const { server } = await renderPicture(buildPicture());

    await pressByRole('checkbox', 'Favourite');

    await waitFor(() => expect(server.pictures[0].isFavourite).toBe(true));
  });

  test('a viewer is offered neither correction nor deletion', async () => {
    await renderPicture(buildPicture(), { locations: [buildLocation({ role: 'viewer' })] });

    await screen.findByRole('heading', { name: 'Forest edge' });

    expect(screen.queryByRole('button', { name: /^(Correct|Delete)$/ })).toBeNull();
  });

  test('a correction shows at once while offline', async () => {
    await goOffline(await renderPicture(buildPicture()));
    await pressByRole('button', 'Correct');

    await pressByRole('radio', 'Badger');

    expect(await screen.findByText('Corrected by hand · recognised as Fox')).toBeOnTheScreen();
  });

  test('an empty picture can be labelled', async () => {
    await renderPicture(buildPicture({ speciesCodes: [] }));
    await pressByRole('button', 'Add species');

    await pressByRole('radio', 'Hare');

    expect(await findPictureTitle('Hare')).toBeOnTheScreen();
  });

  test('a picture can be marked as empty', async () => {
    await renderPicture(buildPicture());
    await pressByRole('button', 'Correct');

    await pressByRole('button', 'Mark picture as empty');

    expect(await findPictureTitle('Empty')).toBeOnTheScreen();
  });

  test('deleting moves on to the next picture', async () => {
    const pictures = [buildPicture(), buildPicture({ speciesCodes: ['hare'], capturedAt: getTimestamp(15) })];
    await renderPicture(pictures[0], { pictures });
    await screen.findByRole('tab', { name: /^Picture 2 of 2/ });

    await confirmDeletion();

    expect(await findPictureTitle('Hare')).toBeOnTheScreen();
  });

  test('deleting while offline says why it failed', async () => {
    await goOffline(await renderPicture(buildPicture()));

    await confirmDeletion();

    await expectToast('The server cannot be reached. Check your connection.');
  });
});
