import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export type ByteRange = { start: number; end: number };

/** Keys are paths with `/` separators. Reading a missing key rejects; deleting one does not. */
export type FileStore = {
  /** Resolves once the content is durable. Readers never see a partial file. */
  writeFile(key: string, content: Buffer | Readable): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  openReadStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Resolves to null if `key` does not exist. */
  getFileSize(key: string): Promise<number | null>;
  deleteFile(key: string): Promise<void>;
  /** Deletes every key that starts with `directory` and a slash. */
  deleteDirectory(directory: string): Promise<void>;
};
