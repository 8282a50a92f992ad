import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { createPlainCopy, type ExportedImage } from './createPlainCopy';

export type PhotoLibrary = {
  /** Adds a copy without metadata. Asks for the permission to add photos, not to read them. */
  saveImage(image: ExportedImage): Promise<'saved' | 'permissionDenied'>;
};

export const nativePhotoLibrary: PhotoLibrary = {
  async saveImage(image) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) {
      return 'permissionDenied';
    }
    const copy = await createPlainCopy(image);
    await Asset.create(copy.uri);
    copy.delete();
    return 'saved';
  },
};
