import type { PickedFile } from '@trail-camera/mobile/src/platform/filePicker';

export function buildPickedFile(name: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return { name, sizeBytes: 3, readBytes: async () => new ArrayBuffer(3), release: jest.fn(), ...overrides };
}

/** The user picks `files`; none means that they cancel. */
export function createFakeFilePicker() {
  const filePicker = { files: [] as PickedFile[], pickPictures: async () => filePicker.files };
  return filePicker;
}
