import type { Box } from '@trail-camera/contract/detections';
import type { Database } from '../../database/connection';
import { type DetectionRow, listDetections, propagateDetections } from './detections';
import { lockPicture } from './queries';

export type ModelDetection = { speciesCode: string; confidence: number; box: Box };

export type Analysis = {
  analysisState: 'done' | 'failed';
  detections: ModelDetection[];
  personBoxes?: Box[];
};

/** `userLabel` is what a user called the picture before it had a box; the model's boxes take it over. */
async function insertDetections(
  transaction: Database,
  pictureId: string,
  detections: ModelDetection[],
  userLabel: DetectionRow | undefined,
): Promise<void> {
  const rows = detections.map(({ speciesCode, confidence, box }) => ({
    pictureId,
    confidence,
    box,
    modelSpeciesCode: speciesCode,
    speciesCode: userLabel?.speciesCode ?? speciesCode,
    isCorrected: userLabel !== undefined,
    correctedBy: userLabel?.correctedBy,
  }));
  await transaction.insertInto('detections').values(rows).execute();
}

async function replaceDetections(
  transaction: Database,
  pictureId: string,
  detections: ModelDetection[],
): Promise<void> {
  const storedDetections = await listDetections(transaction, pictureId);
  const correction = storedDetections.find((detection) => detection.isCorrected);
  if (correction && (correction.box !== null || detections.length === 0)) {
    return;
  }
  if (storedDetections.length > 0) {
    await transaction.deleteFrom('detections').where('pictureId', '=', pictureId).execute();
  }
  if (detections.length > 0) {
    await insertDetections(transaction, pictureId, detections, correction);
  }
}

/** Stores the model's result. Overwrites no correction, and no successful analysis with a failure. */
export async function saveAnalysis(
  transaction: Database,
  pictureId: string,
  { analysisState, detections, personBoxes = [] }: Analysis,
): Promise<void> {
  const picture = await lockPicture(transaction, pictureId);
  if (!picture || (picture.analysisState === 'done' && analysisState === 'failed')) {
    return;
  }
  await replaceDetections(transaction, pictureId, detections);
  await propagateDetections(transaction, picture, {
    analysisState,
    personBoxes: JSON.stringify(personBoxes),
  });
}
