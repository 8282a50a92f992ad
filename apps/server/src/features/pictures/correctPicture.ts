import type { Correction } from '@trail-camera/contract/pictures';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/apiError';
import { propagateDetections } from './detections';
import { lockPicture } from './queries';

export async function correctPicture(
  database: Database,
  userId: string,
  pictureId: string,
  { speciesCode, detectionId }: Correction,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const picture = await lockPicture(transaction, pictureId);
    if (!picture) {
      throw createNotFoundError();
    }
    const label = { speciesCode, isCorrected: true, correctedBy: userId };
    const updateAll = transaction.updateTable('detections').set(label).where('pictureId', '=', pictureId);
    const update = detectionId ? updateAll.where('id', '=', detectionId) : updateAll;
    const { numUpdatedRows } = await update.executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      if (detectionId) {
        throw createNotFoundError();
      }
      await transaction
        .insertInto('detections')
        .values({ ...label, pictureId })
        .execute();
    }
    await propagateDetections(transaction, picture, { analysisState: picture.analysisState });
  });
}
