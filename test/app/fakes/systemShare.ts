export function createFakeSystemShare() {
  return {};
}
