export type FilePicker = object;

export const nativeFilePicker: FilePicker = {};
