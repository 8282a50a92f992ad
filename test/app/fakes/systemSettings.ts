export function createFakeSystemSettings() {
  return { openAppSettings: jest.fn(async () => undefined) };
}
