import {
  type AnalysisState,
  type Detection,
  getPictureSpeciesCodes,
} from '@trail-camera/contract/detections';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { createThumbnailJob, getBasePriority } from './jobs';
import { type PictureRow, updatePicture } from './queries';
import { propagateSpeciesChange } from './speciesChanges';

export type DetectionRow = Detection & { correctedBy: string | null };

export function listDetections(database: Database, pictureId: string): Promise<DetectionRow[]> {
  return database.selectFrom('detections').selectAll().where('pictureId', '=', pictureId).execute();
}

/** Stores `changes` and updates everything that derives from the detections. The caller holds the picture's lock. */
export async function propagateDetections(
  transaction: Database,
  picture: PictureRow,
  changes: { analysisState: AnalysisState; personBoxes?: string },
): Promise<void> {
  const { id, locationId, cameraId, effectiveCapturedAt, source } = picture;
  const detections = await listDetections(transaction, id);
  const speciesCodes = getPictureSpeciesCodes({ analysisState: changes.analysisState, detections });
  await transaction.deleteFrom('pictureSpecies').where('pictureId', '=', id).execute();
  await transaction
    .insertInto('pictureSpecies')
    .values(
      speciesCodes.map((speciesCode) => ({
        pictureId: id,
        speciesCode,
        locationId,
        cameraId,
        effectiveCapturedAt,
      })),
    )
    .execute();
  await propagateSpeciesChange(transaction, picture);
  await updatePicture(transaction, id, { ...changes, isEmpty: speciesCodes.includes(EMPTY_SPECIES_CODE) });
  await enqueueJob(
    transaction,
    createThumbnailJob,
    { id, locationId },
    { priority: getBasePriority(source) + 1 },
  );
}
