import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { nativeGeolocation } from './geolocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 50.62, longitude: 9.31 } })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test('returns the coordinates of the position', async () => {
  expect(await nativeGeolocation.getCurrentPosition()).toEqual({
    status: 'found',
    coordinates: { lat: 50.62, lng: 9.31 },
  });
});

test('reports a refused permission', async () => {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });

  expect(await nativeGeolocation.getCurrentPosition()).toEqual({ status: 'refused' });
});

test('reports disabled location services as unavailable', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('Location services are disabled'));

  expect(await nativeGeolocation.getCurrentPosition()).toEqual({ status: 'unavailable' });
});
