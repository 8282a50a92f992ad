import { EMPTY_SPECIES_CODE, UNKNOWN_SPECIES_CODE } from '@trail-camera/contract/species';
import { z } from 'zod';
import { getIntersectionOverUnion } from '../adapters/recognizer/boxGeometry';
import { MIN_LABEL_CONFIDENCE, type RecognizedSubject } from '../adapters/recognizer/speciesRecognizer';

const labelSchema = z.object({
  species: z.string(),
  isNight: z.boolean(),
  boxes: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])),
});

export const labelsByFileNameSchema = z.record(z.string(), labelSchema);

export type EvaluatedPicture = {
  label: z.infer<typeof labelSchema>;
  subjects: RecognizedSubject[];
  isNight: boolean;
};

export type RecognitionScores = {
  pictureCount: number;
  nonEmptyPictureCount: number;
  detectedPictureCount: number;
  falsePositiveCount: number;
  speciesCorrectCount: number;
  isNightCorrectCount: number;
};

const MIN_MATCH_IOU = 0.5;

function getConfidentSubjects({ subjects }: EvaluatedPicture): RecognizedSubject[] {
  return subjects.filter(({ detectorScore = 1 }) => detectorScore >= MIN_LABEL_CONFIDENCE);
}

function getMatchingSubjects(picture: EvaluatedPicture): RecognizedSubject[] {
  return getConfidentSubjects(picture).filter(({ box }) =>
    picture.label.boxes.some((labelBox) => getIntersectionOverUnion(box, labelBox) >= MIN_MATCH_IOU),
  );
}

function isSpeciesCorrect(picture: EvaluatedPicture): boolean {
  return getMatchingSubjects(picture).some(
    ({ species, confidence }) =>
      species !== UNKNOWN_SPECIES_CODE &&
      species === picture.label.species &&
      confidence >= MIN_LABEL_CONFIDENCE,
  );
}

export function getRecognitionScores(pictures: EvaluatedPicture[]): RecognitionScores {
  const emptyPictures = pictures.filter(({ label }) => label.species === EMPTY_SPECIES_CODE);
  return {
    pictureCount: pictures.length,
    nonEmptyPictureCount: pictures.length - emptyPictures.length,
    detectedPictureCount: pictures.filter((picture) => getMatchingSubjects(picture).length > 0).length,
    falsePositiveCount: emptyPictures.filter((picture) => getConfidentSubjects(picture).length > 0).length,
    speciesCorrectCount: pictures.filter(isSpeciesCorrect).length,
    isNightCorrectCount: pictures.filter(({ label, isNight }) => label.isNight === isNight).length,
  };
}
