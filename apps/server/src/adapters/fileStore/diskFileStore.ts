import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { validateFileKey } from './fileKey';
import type { FileStore } from './fileStore';

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** A new entry survives a power loss only once the directory that lists it has been synced. */
async function syncDirectories(directory: string, topDirectory: string): Promise<void> {
  await Promise.all([
    syncDirectory(directory),
    directory !== topDirectory && syncDirectories(path.dirname(directory), topDirectory),
  ]);
}

async function writeFileDurably(filePath: string, content: Buffer | Readable): Promise<void> {
  const directory = path.dirname(filePath);
  // Beside its target, so that a temporary file left by a killed process is deleted with that directory.
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  const firstCreatedDirectory = await mkdir(directory, { recursive: true, mode: 0o700 });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await syncDirectories(directory, firstCreatedDirectory ? path.dirname(firstCreatedDirectory) : directory);
}

async function getFileSize(filePath: string): Promise<number | null> {
  try {
    return (await stat(filePath)).size;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const getPath = (key: string): string => path.resolve(rootDirectory, validateFileKey(key));
  return {
    async writeFile(key, content) {
      if (content instanceof Readable) {
        // An error before the first read would be unhandled; that read rejects with it.
        content.on('error', () => {});
      }
      await writeFileDurably(getPath(key), content);
    },
    readFile: async (key) => readFile(getPath(key)),
    openReadStream: async (key, range) => (await open(getPath(key))).createReadStream(range),
    getFileSize: async (key) => getFileSize(getPath(key)),
    deleteFile: async (key) => rm(getPath(key), { force: true }),
    deleteDirectory: async (directory) => rm(getPath(directory), { recursive: true, force: true }),
  };
}
