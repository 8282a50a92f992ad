import path from 'node:path';
import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { Language } from '@trail-camera/contract/language';
import { DateTime } from 'luxon';
import { ZipFile } from 'yazl';
import type { FileStore } from '../../adapters/fileStore/fileStore';
import type { Dependencies } from '../../dependencies';
import { formatCsvHeader, formatCsvRows } from './csvRows';
import { type OwnPicture, readOwnPictures } from './ownPictures';
import { toDirectoryName } from './safeNames';
import { EXPORT_TEXTS } from './texts';

type ArchiveDependencies = Dependencies<'database' | 'fileStore'>;
type ArchiveOwner = { id: string; language: Language };
type Archive = { zip: ZipFile; signal: AbortSignal };

function getEntryPath(
  { id, effectiveCapturedAt, location }: OwnPicture,
  key: string,
  language: Language,
): string {
  const time = DateTime.fromJSDate(effectiveCapturedAt, { zone: location.timezone }).toFormat(
    'yyyy-MM-dd_HH-mm-ss',
  );
  const fileName = `${time}_${id.slice(-8)}${path.extname(key)}`;
  return [EXPORT_TEXTS[language].pictureDirectory, toDirectoryName(location.name), fileName].join('/');
}

/** Resolves once the file is read, so that only one is open at a time. Skips a file that was deleted meanwhile. */
async function addStoredFile(
  fileStore: FileStore,
  { zip, signal }: Archive,
  file: { key: string; entryPath: string; mtime: Date },
): Promise<boolean> {
  if ((await fileStore.getFileSize(file.key)) === null) {
    return false;
  }
  let source: Readable | undefined = addAbortSignal(signal, await fileStore.openReadStream(file.key));
  // Pictures and videos are compressed already.
  zip.addReadStreamLazy(file.entryPath, { mtime: file.mtime, compress: false }, (callback) =>
    callback(null, source as Readable),
  );
  await finished(source);
  // yazl keeps every entry's callback until the end, and with it whatever this variable holds.
  source = undefined;
  return true;
}

async function addEntries(
  { database, fileStore }: ArchiveDependencies,
  archive: Archive,
  { id: userId, language }: ArchiveOwner,
): Promise<number> {
  // Collected beside the files, so that the CSV lists exactly what the ZIP holds.
  const csvChunks = [Buffer.from(formatCsvHeader(language))];
  for await (const picture of readOwnPictures(database, userId)) {
    const addFile = async (key: string): Promise<string | null> => {
      const file = {
        key,
        entryPath: getEntryPath(picture, key, language),
        mtime: picture.effectiveCapturedAt,
      };
      return (await addStoredFile(fileStore, archive, file)) ? file.entryPath : null;
    };
    const picturePath = await addFile(picture.hdKey ?? picture.originalKey);
    if (picturePath) {
      const videoPath = picture.videoKey && (await addFile(picture.videoKey));
      csvChunks.push(Buffer.from(formatCsvRows(picture, { picturePath, videoPath }, language)));
    }
  }
  archive.zip.addReadStream(Readable.from(csvChunks), EXPORT_TEXTS[language].csvFileName);
  archive.zip.end();
  return csvChunks.length - 1;
}

/** Streams the owner's originals, videos and CSV into a ZIP at `key`. Returns the number of pictures. */
export async function writeArchive(
  dependencies: ArchiveDependencies,
  owner: ArchiveOwner,
  key: string,
): Promise<number> {
  const zip = new ZipFile();
  const controller = new AbortController();
  // If either side fails, the other would wait for it forever.
  const output = addAbortSignal(controller.signal, zip.outputStream as Readable);
  zip.on('error', (error) => controller.abort(error));
  const tasks = [
    addEntries(dependencies, { zip, signal: controller.signal }, owner),
    dependencies.fileStore.writeFile(key, output),
  ] as const;
  try {
    const [pictureCount] = await Promise.all(tasks);
    return pictureCount;
  } catch (error) {
    output.on('error', () => undefined);
    controller.abort(error);
    await Promise.allSettled(tasks);
    throw error;
  }
}
