import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openNativeDatabases } from './database';

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: (_fileName, _options, directory = 'default') => ({ directory, execSync: jest.fn() }),
}));

afterEach(() => jest.restoreAllMocks());

test('on iOS the cache is in the directory that backups leave out', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(openNativeDatabases().cacheDatabase).toMatchObject({ directory: Paths.cache.uri });
});

test('on Android the cache is in the directory that the system never purges', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(openNativeDatabases().cacheDatabase).toMatchObject({ directory: 'default' });
});

test('the queue is in the directory that the system never purges', () => {
  expect(openNativeDatabases().queueDatabase).toMatchObject({ directory: 'default' });
});
