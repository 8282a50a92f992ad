import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './fileStore';

export function createDiskFileStore(rootDirectory: string): FileStore {
  const getPath = (key: string): string => path.join(rootDirectory, key);
  return {
    async writeFile(key, content) {
      const temporaryPath = `${getPath(key)}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(temporaryPath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, getPath(key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    readFile: (key) => readFile(getPath(key)),
    openReadStream: async (key, range) => (await open(getPath(key))).createReadStream(range),
    getFileSize: async (key) => statSync(getPath(key), { throwIfNoEntry: false })?.size ?? null,
    deleteFile: (key) => rm(getPath(key), { force: true }),
    deleteDirectory: (directory) => rm(getPath(directory), { recursive: true, force: true }),
  };
}
