import type { Box } from '@trail-camera/contract/detections';
import { HUMAN_SPECIES_CODE } from '@trail-camera/contract/species';
import type { Dependencies } from '../../../dependencies';
import { findPicture } from '../../pictures';
import { renderAlertImage } from './renderAlertImage';

const WHOLE_FRAME: Box = { x: 0, y: 0, w: 1, h: 1 };

/** Resolves to undefined for a deleted picture, and for one without an analysis, whose people are not known. */
export async function loadAlertImage(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  pictureId: string,
): Promise<Buffer | undefined> {
  const picture = await findPicture(database, pictureId);
  if (picture?.analysisState !== 'done') {
    return undefined;
  }
  // A correction can add a person that the detector missed. It never removes one from `personBoxes`.
  const labelledPeople = await database
    .selectFrom('detections')
    .select('box')
    .where('pictureId', '=', pictureId)
    .where('speciesCode', '=', HUMAN_SPECIES_CODE)
    .where('isCorrected', '=', true)
    .execute();
  const personBoxes = [...picture.personBoxes, ...labelledPeople.map(({ box }) => box ?? WHOLE_FRAME)];
  return renderAlertImage(await fileStore.readFile(picture.originalKey), personBoxes);
}
