import type { ErrorCode } from '@trail-camera/contract/errors';
import type { Correction, Picture } from '@trail-camera/contract/pictures';

/** Each one sets a value, so sending it twice equals sending it once. */
export type Mutation =
  | { type: 'favourite'; pictureId: string; isFavourite: boolean }
  | { type: 'correction'; pictureId: string; correction: Correction };

export type QueuedMutation = Mutation & {
  id: string;
  /** Set if the server refused it. A refused mutation is neither sent nor shown on its picture. */
  refusalCode: ErrorCode | null;
};

function applyCorrection(picture: Picture, { speciesCode, detectionId }: Correction): Picture {
  if (picture.detections.length === 0) {
    // The server assigns the id of this label; the picture's id stands in until it answers.
    const label = {
      id: picture.id,
      speciesCode,
      isCorrected: true,
      modelSpeciesCode: null,
      confidence: null,
      box: null,
    };
    return { ...picture, detections: [label] };
  }
  const detections = picture.detections.map((detection) =>
    detectionId === undefined || detection.id === detectionId
      ? { ...detection, speciesCode, isCorrected: true }
      : detection,
  );
  return { ...picture, detections };
}

/** Returns `picture` as the server will return it after `mutation`. */
export function applyMutation(picture: Picture, mutation: Mutation): Picture {
  return mutation.type === 'favourite'
    ? { ...picture, isFavourite: mutation.isFavourite }
    : applyCorrection(picture, mutation.correction);
}

/** Returns true if `earlier` has no effect once `later` is applied. */
export function isSuperseded(earlier: Mutation, later: Mutation): boolean {
  if (earlier.pictureId !== later.pictureId) {
    return false;
  }
  if (earlier.type === 'correction' && later.type === 'correction') {
    const { detectionId } = later.correction;
    return detectionId === undefined || detectionId === earlier.correction.detectionId;
  }
  return earlier.type === later.type;
}
