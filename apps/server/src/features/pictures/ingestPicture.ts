import { createHash, randomUUID } from 'node:crypto';
import type { PictureSource } from '@trail-camera/contract/pictures';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { scheduleFallbackAlerts } from '../../jobs/alertJobs';
import { getJobKey } from '../../jobs/exhaustedJobs';
import { enqueueJob } from '../../jobs/job';
import { analyzePictureJob } from '../../jobs/sharedJobs';
import { getEffectiveCapturedAt } from './captureTime';
import { getOriginalFileKey, getPictureDirectory } from './fileKeys';
import { findDuplicateId } from './findDuplicate';
import { inspectImage } from './images/inspectImage';
import { createPreviewJob, getJobPriority } from './jobs';
import { cancelOrphanCleanup, scheduleOrphanCleanup } from './orphanCleanup';
import { acquireAdvisoryLock, type PictureRow } from './queries';

export type IncomingPicture = {
  cameraId: string;
  locationId: string;
  source: PictureSource;
  bytes: Buffer;
  fileName: string;
  /** Identifies the delivering message across resends and job retries. */
  messageId: string | null;
  reportedCapturedAt: Date | null;
  receivedAt: Date;
  temperatureC: number | null;
};

/** For a duplicate, `pictureId` is that of the earlier picture. */
export type IngestResult = { pictureId: string; isDuplicate: boolean };

type NewPicture = Omit<IncomingPicture, 'bytes'> &
  Pick<
    PictureRow,
    'id' | 'contentHash' | 'effectiveCapturedAt' | 'width' | 'height' | 'originalKey' | 'hdKey' | 'hdState'
  >;

async function buildPicture({ bytes, ...incoming }: IncomingPicture): Promise<NewPicture> {
  const { format, width, height } = await inspectImage(bytes);
  const id = randomUUID();
  const isHd = incoming.source !== 'device';
  const originalKey = getOriginalFileKey(
    { id, locationId: incoming.locationId },
    isHd ? 'hd' : 'received',
    format,
  );
  return {
    ...incoming,
    id,
    width,
    height,
    contentHash: createHash('sha256').update(bytes).digest('hex'),
    effectiveCapturedAt: getEffectiveCapturedAt(incoming),
    originalKey,
    hdKey: isHd ? originalKey : null,
    hdState: isHd ? 'available' : 'none',
  };
}

async function insertUnlessDuplicate(transaction: Database, picture: NewPicture): Promise<IngestResult> {
  await acquireAdvisoryLock(transaction, `ingest ${picture.cameraId} ${picture.contentHash}`);
  const duplicateId = await findDuplicateId(transaction, picture);
  if (duplicateId) {
    return { pictureId: duplicateId, isDuplicate: true };
  }
  const { id, locationId } = picture;
  const priority = await getJobPriority(transaction, picture);
  await transaction.insertInto('pictures').values(picture).execute();
  await cancelOrphanCleanup(transaction, getPictureDirectory(picture));
  await enqueueJob(
    transaction,
    analyzePictureJob,
    { pictureId: id },
    { priority, jobKey: getJobKey(analyzePictureJob, id) },
  );
  await enqueueJob(transaction, createPreviewJob, { id, locationId }, { priority });
  if (picture.source !== 'import') {
    await scheduleFallbackAlerts(transaction, id);
  }
  await publishChange(transaction, { locationId }, { type: 'picture', id });
  return { pictureId: id, isDuplicate: false };
}

/**
 * Stores a picture from any source and queues its preview and analysis. Rejects like `inspectImage`.
 * `onStored` runs in the same transaction, so that a retried caller can tell its own work from a duplicate.
 */
export async function ingestPicture(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  incoming: IncomingPicture,
  onStored?: (transaction: Database, result: IngestResult) => Promise<void>,
): Promise<IngestResult> {
  const picture = await buildPicture(incoming);
  await scheduleOrphanCleanup(database, getPictureDirectory(picture));
  await fileStore.writeFile(picture.originalKey, incoming.bytes);
  const result = await database.transaction().execute(async (transaction) => {
    const insertResult = await insertUnlessDuplicate(transaction, picture);
    await onStored?.(transaction, insertResult);
    return insertResult;
  });
  if (result.isDuplicate) {
    await fileStore.deleteDirectory(getPictureDirectory(picture));
    await cancelOrphanCleanup(database, getPictureDirectory(picture));
  }
  return result;
}
