import * as SecureStore from 'expo-secure-store';
import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

test('stores a value in a keychain class that backups leave out', async () => {
  await nativeSecureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
