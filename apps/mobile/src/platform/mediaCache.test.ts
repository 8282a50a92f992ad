import { File } from 'expo-file-system';
import { createNativeMediaCache } from './mediaCache';

// These run against the in-memory file system that expo-file-system ships for jest.

const IMAGE_URL = 'http://server.test/image';
const { signal } = new AbortController();
const mediaCache = createNativeMediaCache();

afterEach(() => mediaCache.listFiles().forEach(({ fileName }) => mediaCache.deleteFile(fileName)));

test('lists nothing before the first download', () => {
  expect(mediaCache.listFiles()).toEqual([]);
});

test('finds a downloaded file under its name only', async () => {
  const uri = await mediaCache.download(IMAGE_URL, 'image.jpg', signal);

  expect(mediaCache.findUri('image.jpg')).toBe(uri);
  expect(mediaCache.listFiles()).toMatchObject([{ fileName: 'image.jpg' }]);
});

test('does not find a file whose download was interrupted', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
    file.create();
    throw new Error('Connection reset');
  });

  await expect(mediaCache.download(IMAGE_URL, 'image.jpg', signal)).rejects.toThrow('Connection reset');

  expect(mediaCache.findUri('image.jpg')).toBeNull();
});

test('deleting a missing file does nothing', () => {
  expect(() => mediaCache.deleteFile('missing.jpg')).not.toThrow();
});
