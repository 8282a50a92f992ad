export function createFakePhotoLibrary() {
  return {};
}
