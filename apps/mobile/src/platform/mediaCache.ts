import { Directory, File, Paths } from 'expo-file-system';

export type CachedFile = { fileName: string; sizeBytes: number; storedAtMs: number };

export type MediaCache = {
  /** Returns the local URI of a completely downloaded file. */
  findUri(fileName: string): string | null;
  /** Resolves to the local URI. Rejects, and stores nothing, on a network error or a status other than 2xx. */
  download(url: string, fileName: string, signal: AbortSignal): Promise<string>;
  listFiles(): CachedFile[];
  deleteFile(fileName: string): void;
};

export function createNativeMediaCache(): MediaCache {
  const directory = new Directory(Paths.cache, 'media');

  function findFile(fileName: string): File | null {
    const file = new File(directory, fileName);
    return file.exists ? file : null;
  }

  return {
    findUri: (fileName) => findFile(fileName)?.uri ?? null,

    async download(url, fileName, signal) {
      // The system may purge the cache directory at any time.
      directory.create({ idempotent: true });
      // Android streams into the destination, so an interrupted download would leave a truncated image.
      const file = new File(directory, `${fileName}.partial`);
      await File.downloadFileAsync(url, file, { idempotent: true, signal });
      await file.move(new File(directory, fileName), { overwrite: true });
      return file.uri;
    },

    listFiles: () =>
      (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ fileName: file.name, sizeBytes: file.size, storedAtMs: file.lastModified ?? 0 })),

    deleteFile: (fileName) => findFile(fileName)?.delete(),
  };
}
