export function createFakeFilePicker() {
  return {};
}
