import type { Correction, Picture } from '@trail-camera/contract/pictures';
import { getVisibleDetections } from '../../species/pictureTitle';

/** Without `detectionId`, boxes that a user has removed stay removed, unless no other box is left. */
export function createCorrections(
  picture: Pick<Picture, 'detections'>,
  speciesCode: string,
  detectionId: string | undefined,
): Correction[] {
  const visibleDetections = getVisibleDetections(picture);
  const hasRemovedBoxes =
    visibleDetections.length > 0 && visibleDetections.length < picture.detections.length;
  if (detectionId === undefined && hasRemovedBoxes) {
    return visibleDetections.map(({ id }) => ({ speciesCode, detectionId: id }));
  }
  return [{ speciesCode, detectionId }];
}
