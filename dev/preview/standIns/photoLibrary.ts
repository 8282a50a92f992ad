import type { ExportedImage } from '@trail-camera/mobile/src/platform/createPlainCopy';
import type { PhotoLibrary } from '@trail-camera/mobile/src/platform/photoLibrary';

/** Draws the image onto a canvas, which drops its metadata as the phone's re-encoding does. */
export async function downloadImage({ uri, fileName }: ExportedImage): Promise<void> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  link.download = fileName;
  link.click();
}

export const previewPhotoLibrary: PhotoLibrary = {
  async saveImage(image) {
    await downloadImage(image);
    return 'saved';
  },
};
