import type { FilePicker } from '@trail-camera/mobile/src/platform/filePicker';

export const previewFilePicker: FilePicker = {};
