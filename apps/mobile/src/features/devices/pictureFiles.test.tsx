import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCamera, buildLocation, buildMediaFile, buildPicture } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, pressByRole } from '@trail-camera/test/app/gallery';
import { expectToast, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

const picture = buildPicture({ source: 'device', hdState: 'none' });
const withVideo = () => ({
  videoState: 'available' as const,
  files: { ...picture.files, video: buildMediaFile() },
});

function renderPicture(pathSuffix: string, changes = {}, data = {}) {
  const server = installFakeServer({
    cameras: [buildCamera({ kind: 'own' })],
    pictures: [{ ...picture, ...changes }],
    ...data,
  });
  server.on('POST', '/pictures/:id/:variant-request', ({ params }) =>
    Object.assign(server.pictures[0], { [`${params.variant}State`]: 'requested' }),
  );
  return renderApp({ path: `picture/${picture.id}${pathSuffix}`, server });
}

const findPlayer = async () => (await screen.findByTestId('videoView')).props.player;

describe('HD', () => {
  test('a failed request can be repeated', async () => {
    await renderPicture('', { hdState: 'failed' });

    await pressByRole('button', 'Retry HD');

    expect(await screen.findByText('HD requested')).toBeVisible();
  });

  test('says so if the device backend is down', async () => {
    const { server } = await renderPicture('');
    server.on('POST', '/pictures/:id/hd-request', () => errorResponse('device_backend_unavailable'));

    await pressByRole('button', 'Load HD');

    await expectToast('Cameras cannot be reached right now. Try again later.');
  });

  test('is not offered to a viewer', async () => {
    await renderPicture('', withVideo(), { locations: [buildLocation({ role: 'viewer' })] });

    await screen.findByText('Play');

    expect(screen.queryByText('Load HD')).toBeNull();
  });
});

describe('video', () => {
  test('is requested from the action bar', async () => {
    await renderPicture('');
    await pressByRole('button', 'Video');

    await pressByRole('button', 'Request video');

    expect(await screen.findByText('Video requested')).toBeVisible();
  });

  test('starts playing when it arrives', async () => {
    const { server } = await renderPicture('/video', { videoState: 'uploading' });
    await screen.findByText('The camera is uploading');
    server.pictures = [{ ...picture, ...withVideo() }];

    await emitEvent(server, { type: 'picture.upserted', picture: server.pictures[0] });

    const player = await findPlayer();
    expect(player.source).toBe(server.pictures[0].files.video.url);
    expect(player.play).toHaveBeenCalled();
  });

  test('keeps playing when a live event renews its URL', async () => {
    const { server } = await renderPicture('/video', withVideo());
    const player = await findPlayer();

    await emitEvent(server, { type: 'picture.upserted', picture: { ...picture, ...withVideo() } });

    expect(await findPlayer()).toBe(player);
  });

  test('a retry after a playback error uses a new URL', async () => {
    const { server } = await renderPicture('/video', withVideo());
    const player = await findPlayer();
    act(() => player.emit('statusChange', { status: 'error' }));
    server.pictures = [{ ...picture, ...withVideo() }];

    await pressByRole('button', 'Try again');

    await waitFor(async () => expect((await findPlayer()).source).toBe(server.pictures[0].files.video.url));
  });

  test('cannot be requested while the camera is silent', async () => {
    await renderPicture('/video', {}, { cameras: [buildCamera({ kind: 'own', status: 'silent' })] });

    expect(await screen.findByText('The camera is not online')).toBeVisible();
    expect(screen.queryByLabelText('Request video')).toBeNull();
  });

  test("another brand's expired video cannot be requested again", async () => {
    await renderPicture('/video', { source: 'mail', videoState: 'expired' });

    expect(await screen.findByText('This video has expired')).toBeVisible();
    expect(screen.queryByLabelText('Request video')).toBeNull();
  });
});
