import { type Box, getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import type { Database } from '../../database/connection';
import { updatePicture } from './queries';

export type ModelDetection = { speciesCode: string; confidence: number; box: Box };

export type Analysis = { analysisState: 'done' | 'failed'; detections: ModelDetection[] };

export async function saveAnalysis(
  transaction: Database,
  pictureId: string,
  analysis: Analysis,
): Promise<void> {
  const picture = await updatePicture(transaction, pictureId, { analysisState: analysis.analysisState });
  if (!picture) {
    return;
  }
  await transaction.deleteFrom('detections').where('pictureId', '=', pictureId).execute();
  for (const detection of analysis.detections) {
    await transaction
      .insertInto('detections')
      .values({ ...detection, pictureId, modelSpeciesCode: detection.speciesCode })
      .execute();
  }
  const { locationId, effectiveCapturedAt } = picture;
  await transaction.deleteFrom('pictureSpecies').where('pictureId', '=', pictureId).execute();
  await transaction
    .insertInto('pictureSpecies')
    .values(
      getPictureSpeciesCodes(analysis).map((speciesCode) => ({
        pictureId,
        speciesCode,
        locationId,
        effectiveCapturedAt,
      })),
    )
    .execute();
}
