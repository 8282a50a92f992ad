import { screen, waitFor } from '@testing-library/react-native';
import { buildMediaFile, buildPicture, buildPictures, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { pressByRole, renderGallery } from '@trail-camera/test/app/gallery';
import { renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';
import { Image } from 'expo-image';

const findImage = () => screen.findByTestId('pictureImage', { includeHiddenElements: true });

const countFiles = ({ mediaCache }, variant) =>
  mediaCache.listFiles().filter(({ fileName }) => fileName.includes(variant)).length;

test('stores the newest 500 thumbnails and 100 previews without their being viewed', async () => {
  const { services } = await renderGallery({ pictures: buildPictures(520) });

  await waitFor(() => expect(countFiles(services, 'preview')).toBe(100));

  expect(countFiles(services, 'thumbnail')).toBe(500);
});

test.each([
  ['has expired', getTimestamp(1)],
  ['is refused before its expiry', getTimestamp(-10)],
])('renews a URL that %s', async (_title, expiresAt) => {
  const picture = buildPicture();
  const staleFile = buildMediaFile({
    ...picture.files.thumbnail,
    url: 'http://server.test/api/stale',
    expiresAt,
  });
  const stalePicture = { ...picture, files: { ...picture.files, thumbnail: staleFile, preview: null } };
  const server = installFakeServer({ pictures: [picture] });
  server.on('GET', '/pictures', () => ({ pictures: [stalePicture], hasMore: false }));

  await renderApp({ server });

  expect((await findImage()).findByType(Image).props.source.uri).toContain('thumbnail');
});

test('loads the image through the retry tile after a failed download', async () => {
  const server = installFakeServer({ pictures: [buildPicture()] });
  server.on('GET', '/files/:cacheKey', () => errorResponse('internal_error'));
  await renderApp({ server });
  await screen.findByRole('button', { name: 'Load the picture again' });
  server.on('GET', '/files/:cacheKey', () => new Response('image bytes'));

  await pressByRole('button', 'Load the picture again');

  expect(await findImage()).toBeTruthy();
});
