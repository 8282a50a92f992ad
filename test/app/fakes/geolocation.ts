export function createFakeGeolocation() {
  return {};
}
