export function createFakePhotoLibrary() {
  const photoLibrary = {
    isPermissionGranted: true,
    savedImages: [],
    async saveImage(image): Promise<'saved' | 'permissionDenied'> {
      if (!photoLibrary.isPermissionGranted) {
        return 'permissionDenied';
      }
      photoLibrary.savedImages.push(image);
      return 'saved';
    },
  };
  return photoLibrary;
}
