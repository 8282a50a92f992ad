import type { MediaCache } from '@trail-camera/mobile/src/platform/mediaCache';
import { createStore, del, entries, set } from 'idb-keyval';

type StoredFile = { blob: Blob; storedAtMs: number };

/** Files are blobs in IndexedDB, so they survive a reload. */
export async function openBrowserMediaCache(): Promise<MediaCache> {
  const store = createStore('media', 'files');
  const fileByName = new Map<string, StoredFile & { uri: string }>();

  function registerFile(fileName: string, file: StoredFile): string {
    const uri = URL.createObjectURL(file.blob);
    fileByName.set(fileName, { ...file, uri });
    return uri;
  }

  (await entries<string, StoredFile>(store)).forEach(([fileName, file]) => registerFile(fileName, file));

  return {
    findUri: (fileName) => fileByName.get(fileName)?.uri ?? null,

    async download(url, fileName, signal) {
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) {
        throw new Error(`Download of ${fileName} failed with HTTP status ${response.status}`);
      }
      const file = { blob: await response.blob(), storedAtMs: Date.now() };
      await set(fileName, file, store);
      return registerFile(fileName, file);
    },

    listFiles: () =>
      [...fileByName].map(([fileName, { blob, storedAtMs }]) => ({
        fileName,
        sizeBytes: blob.size,
        storedAtMs,
      })),

    deleteFile(fileName) {
      URL.revokeObjectURL(fileByName.get(fileName)?.uri ?? '');
      fileByName.delete(fileName);
      void del(fileName, store);
    },
  };
}
