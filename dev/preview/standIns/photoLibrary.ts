import type { PhotoLibrary } from '@trail-camera/mobile/src/platform/photoLibrary';

export const previewPhotoLibrary: PhotoLibrary = {};
