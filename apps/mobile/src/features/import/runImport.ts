import type { ImportResult } from '@trail-camera/contract/imports';
import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import { toApiError } from '../../api/apiError';
import type { PickedFile } from '../../platform/filePicker';

type SkipReason = 'tooLarge' | 'unreadable';
export type FileOutcome = 'imported' | 'duplicate' | SkipReason;

type ImportRun = {
  files: PickedFile[];
  upload: (file: PickedFile, bytes: ArrayBuffer) => Promise<ImportResult>;
  onOutcome: (file: PickedFile, outcome: FileOutcome) => void;
  signal: AbortSignal;
};

// Keeps the connection busy while the next file is read, with few files in memory.
const UPLOAD_CONCURRENCY = 3;

const SKIP_REASON_BY_ERROR_CODE: Partial<Record<string, SkipReason>> = {
  payload_too_large: 'tooLarge',
  image_invalid: 'unreadable',
};

/** Rejects on a failure that is not this file's fault. */
async function importFile(file: PickedFile, upload: ImportRun['upload']): Promise<FileOutcome> {
  if (file.sizeBytes > MAX_IMAGE_BYTES) {
    return 'tooLarge';
  }
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) {
    return 'unreadable';
  }
  try {
    return (await upload(file, bytes)).isDuplicate ? 'duplicate' : 'imported';
  } catch (error) {
    const skipReason = SKIP_REASON_BY_ERROR_CODE[toApiError(error).code];
    if (!skipReason) {
      throw error;
    }
    return skipReason;
  }
}

/**
 * Uploads `files` until all have an outcome or `signal` aborts. Rejects at the first failure of the
 * connection or server, because the remaining files would only fail one by one.
 */
export async function runImport({ files, upload, onOutcome, signal }: ImportRun): Promise<void> {
  const queue = [...files];

  async function drainQueue(): Promise<void> {
    for (let file = queue.shift(); file && !signal.aborted; file = queue.shift()) {
      try {
        onOutcome(file, await importFile(file, upload));
      } catch (error) {
        queue.length = 0;
        throw error;
      }
    }
  }

  const workers = Array.from({ length: UPLOAD_CONCURRENCY }, drainQueue);
  // Uploads in flight finish first, so that a retry does not repeat them.
  await Promise.allSettled(workers);
  if (!signal.aborted) {
    await Promise.all(workers);
  }
}
