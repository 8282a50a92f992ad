import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativeFilePicker } from './filePicker';

const mockCopies = new Map<string, Uint8Array>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return {
      name: uri.split('/').at(-1),
      size: mockCopies.get(uri).length,
      exists: true,
      arrayBuffer: async () => mockCopies.get(uri).buffer,
      delete: () => mockCopies.delete(uri),
    };
  },
}));

const COPY_URI = 'file:///cache/7f3a.jpg';

beforeEach(() => {
  mockCopies.set(COPY_URI, Uint8Array.of(1, 2, 3));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: COPY_URI, name: 'IMAG0001.JPG', lastModified: 0 }],
  });
});

test('gives a file from the card its original name, size and bytes', async () => {
  const [file] = await nativeFilePicker.pickPictures('files');

  expect(file).toMatchObject({ name: 'IMAG0001.JPG', sizeBytes: 3 });
  expect([...new Uint8Array(await file.readBytes())]).toEqual([1, 2, 3]);
});

test('deletes the temporary copy on release', async () => {
  const [file] = await nativeFilePicker.pickPictures('files');

  file.release();

  expect(mockCopies.has(COPY_URI)).toBe(false);
});

test('names a photo after its copy if the library withholds the name', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: COPY_URI, fileName: null, width: 4, height: 3 }],
  });

  expect(await nativeFilePicker.pickPictures('photos')).toMatchObject([{ name: '7f3a.jpg' }]);
});

test('returns no files if the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickPictures('photos')).toEqual([]);
});
