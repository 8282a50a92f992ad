import type { Coordinates } from '@trail-camera/contract/locations';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** `unavailable`: the permission is granted, but location services are off or have no fix. */
export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'refused' | 'unavailable' };

export type Geolocation = {
  /** Asks for the permission if necessary. */
  getCurrentPosition: () => Promise<PositionResult>;
};

export const nativeGeolocation: Geolocation = {
  getCurrentPosition: async () => {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) {
      return { status: 'refused' };
    }
    // The default accuracy is 100 m, too coarse to find a camera again.
    return getCurrentPositionAsync({ accuracy: Accuracy.High }).then(
      ({ coords }) => ({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      () => ({ status: 'unavailable' }),
    );
  },
};
