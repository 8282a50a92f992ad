import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { nativePhotoLibrary } from './photoLibrary';
import { nativeSystemShare } from './systemShare';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const image = { uri: 'file:///media/original.jpg', fileName: 'trail-camera.jpg' };

async function saveEncodedFile() {
  const file = new File(Paths.cache, 'encoded.jpg');
  file.write('pixels only');
  return { uri: file.uri };
}

beforeEach(() => {
  const renderAsync = async () => ({ saveAsync: saveEncodedFile, release: jest.fn() });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync, release: jest.fn() });
});

test('shares the re-encoded copy instead of the original', async () => {
  await nativeSystemShare.shareImage(image);

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect([new File(uri).name, await new File(uri).text()]).toEqual(['trail-camera.jpg', 'pixels only']);
});

test('deletes the copy of the previous share', async () => {
  await nativeSystemShare.shareImage(image);
  const [previousUri] = jest.mocked(shareAsync).mock.lastCall;

  await nativeSystemShare.shareImage({ ...image, fileName: 'next.jpg' });

  expect(new File(previousUri).exists).toBe(false);
});

test('adds the copy to the library with the write-only permission', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });

  await nativePhotoLibrary.saveImage(image);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/outgoing\/trail-camera\.jpg$/));
});

test('reports a refused permission', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await nativePhotoLibrary.saveImage(image)).toBe('permissionDenied');
});
