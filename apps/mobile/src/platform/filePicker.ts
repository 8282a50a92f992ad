import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** `files` is the system's file browser, where an SD card reader appears. */
export type PictureOrigin = 'photos' | 'files';

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<ArrayBuffer>;
  /** Deletes the picker's temporary copy. The original is never touched. */
  release: () => void;
};

export type FilePicker = {
  /** Resolves to no files if the user cancels. Neither picker needs a permission. */
  pickPictures: (origin: PictureOrigin) => Promise<PickedFile[]>;
};

function createPickedFile(copyUri: string, name?: string | null): PickedFile {
  const copy = new File(copyUri);
  return {
    name: name ?? copy.name,
    sizeBytes: copy.size,
    readBytes: () => copy.arrayBuffer(),
    release() {
      if (copy.exists) {
        copy.delete();
      }
    },
  };
}

async function pickFromPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    // At full quality a JPEG keeps its bytes and EXIF. "Compatible" makes iOS convert HEIC to JPEG.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.fileName));
}

async function pickFromFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['image/jpeg', 'image/png'],
    multiple: true,
    // `release` relies on this, and the card reader can be unplugged during the upload.
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.name));
}

export const nativeFilePicker: FilePicker = {
  pickPictures: (origin) => (origin === 'photos' ? pickFromPhotos() : pickFromFiles()),
};
