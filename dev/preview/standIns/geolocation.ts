import type { Geolocation } from '@trail-camera/mobile/src/platform/geolocation';

const TIMEOUT_MS = 15_000;

export const previewGeolocation: Geolocation = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable' }),
        { timeout: TIMEOUT_MS },
      );
    }),
};
