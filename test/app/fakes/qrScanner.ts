export function createFakeQrScanner() {
  return {};
}
