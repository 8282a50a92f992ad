import type { FilePicker, PickedFile } from '@trail-camera/mobile/src/platform/filePicker';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: () => file.arrayBuffer(),
    release: () => undefined,
  };
}

/** The browser's file dialog stands in for both the photo library and the file browser. */
export const previewFilePicker: FilePicker = {
  pickPictures: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
        accept: 'image/jpeg,image/png',
      });
      input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
