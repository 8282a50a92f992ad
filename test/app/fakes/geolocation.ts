import type { PositionResult } from '@trail-camera/mobile/src/platform/geolocation';

/** Set `result` to change the answer. */
export function createFakeGeolocation() {
  const geolocation = {
    result: { status: 'found', coordinates: { lat: 50.62, lng: 9.31 } } as PositionResult,
    getCurrentPosition: async () => geolocation.result,
  };
  return geolocation;
}
