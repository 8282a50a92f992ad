import { createHash, randomUUID } from 'node:crypto';
import type { PictureSource } from '@trail-camera/contract/pictures';
import sharp from 'sharp';
import { publishChange } from '../../changes/publishChange';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { analyzePictureJob } from '../../jobs/sharedJobs';
import { getEffectiveCapturedAt } from './captureTime';
import { getPictureFileKey } from './fileKeys';
import { createPreviewJob } from './jobs';

export type IncomingPicture = {
  cameraId: string;
  locationId: string;
  source: PictureSource;
  /** A JPEG or PNG within the size limits. */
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

/** Stores a picture from any source and queues its preview and analysis. */
export async function ingestPicture(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  { bytes, ...incoming }: IncomingPicture,
): Promise<IngestResult> {
  const id = randomUUID();
  const { locationId } = incoming;
  const isHd = incoming.source !== 'device';
  const originalKey = getPictureFileKey({ id, locationId }, isHd ? 'hd.jpg' : 'received.jpg');
  const { autoOrient } = await sharp(bytes, { failOn: 'none' }).metadata();
  await fileStore.writeFile(originalKey, bytes);
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('pictures')
      .values({
        ...incoming,
        ...autoOrient,
        id,
        contentHash: createHash('sha256').update(bytes).digest('hex'),
        effectiveCapturedAt: getEffectiveCapturedAt(incoming),
        originalKey,
        hdKey: isHd ? originalKey : null,
        hdState: isHd ? 'available' : 'none',
      })
      .execute();
    await enqueueJob(transaction, analyzePictureJob, { pictureId: id });
    await enqueueJob(transaction, createPreviewJob, { pictureId: id });
    await publishChange(transaction, { locationId }, { type: 'picture', id });
  });
  return { pictureId: id, isDuplicate: false };
}
