import { buildPicture } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { createFakeMediaCache } from '@trail-camera/test/app/fakes/mediaCache';
import { neverRespond } from '@trail-camera/test/app/responses';
import { findImage, MAX_MEDIA_BYTES, MediaStore } from './MediaStore';

const buildImage = () => findImage(buildPicture(), 'preview');

test('concurrent requests for a file share one download', async () => {
  const server = installFakeServer();
  const mediaStore = new MediaStore(createFakeMediaCache());
  const image = buildImage();

  await Promise.all([mediaStore.download(image), mediaStore.download(image)]);

  expect(server.requests).toHaveLength(1);
});

test('erasing aborts a running download', async () => {
  installFakeServer().on('GET', '/files/:cacheKey', neverRespond);
  const mediaStore = new MediaStore(createFakeMediaCache());
  const download = mediaStore.download(buildImage());

  mediaStore.erase();

  await expect(download).rejects.toThrow('Aborted');
});

test('eviction deletes the oldest file that is not retained', async () => {
  installFakeServer();
  const mediaStore = new MediaStore(createFakeMediaCache({ fileSizeBytes: MAX_MEDIA_BYTES / 2 }));
  const images = [buildImage(), buildImage(), buildImage()];
  await Promise.all(images.map((image) => mediaStore.download(image)));

  mediaStore.evict([images[0]]);

  expect(images.map((image) => mediaStore.findUri(image) !== null)).toEqual([true, false, true]);
});
