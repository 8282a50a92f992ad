import type { CachedFile, MediaCache } from '@trail-camera/mobile/src/platform/mediaCache';

/** Downloads through the global `fetch`, so the fake server decides whether a download succeeds. */
export function createFakeMediaCache({ fileSizeBytes = 30_000 } = {}): MediaCache {
  const fileByName = new Map<string, CachedFile>();
  const getUri = (fileName: string) => `file:///media/${fileName}`;
  return {
    findUri: (fileName) => (fileByName.has(fileName) ? getUri(fileName) : null),
    async download(url, fileName, signal) {
      const response = await fetch(url, { signal });
      if (!response.ok) {
        throw new Error(`Download of ${url} failed with HTTP status ${response.status}`);
      }
      fileByName.set(fileName, { fileName, sizeBytes: fileSizeBytes, storedAtMs: Date.now() });
      return getUri(fileName);
    },
    listFiles: () => [...fileByName.values()],
    deleteFile: (fileName) => void fileByName.delete(fileName),
  };
}
