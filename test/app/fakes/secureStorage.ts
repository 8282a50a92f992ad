import type { SecureStorage } from '@trail-camera/mobile/src/platform/secureStorage';

export function createFakeSecureStorage(): SecureStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    deleteItem: async (key) => void valueByKey.delete(key),
  };
}
