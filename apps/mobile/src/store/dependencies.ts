import type { Cache } from '../offline/cache/Cache';
import type { MediaStore } from '../offline/media/MediaStore';
import type { SecureStorage } from '../platform/secureStorage';

/** The extra argument of every thunk and endpoint. */
export type StoreDependencies = {
  serverUrl: string;
  secureStorage: SecureStorage;
  cache: Cache;
  mediaStore: MediaStore;
};
