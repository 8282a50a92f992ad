export type PhotoLibrary = object;

export const nativePhotoLibrary: PhotoLibrary = {};
