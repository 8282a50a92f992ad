import type { Box } from '@trail-camera/contract/detections';
import { HUMAN_SPECIES_CODE, UNKNOWN_SPECIES_CODE } from '@trail-camera/contract/species';
import {
  MIN_DETECTOR_SCORE,
  MIN_LABEL_CONFIDENCE,
  type RecognizedSubject,
} from '../../adapters/recognizer/speciesRecognizer';

type LabelledBox = { speciesCode: string; confidence: number; box: Box };

export type LabelledSubjects = { detections: LabelledBox[]; personBoxes: Box[] };

function getBox({ box: [x, y, w, h] }: RecognizedSubject): Box {
  return { x, y, w, h };
}

function labelSubject(subject: RecognizedSubject): LabelledBox {
  const { species, confidence, detectorScore = 1 } = subject;
  const box = getBox(subject);
  const lowestScore = Math.min(confidence, detectorScore);
  return lowestScore < MIN_LABEL_CONFIDENCE
    ? { speciesCode: UNKNOWN_SPECIES_CODE, confidence: lowestScore, box }
    : { speciesCode: species, confidence, box };
}

/** `personBoxes` also holds the people whose score is too low for a label or for a visible box. */
export function labelSubjects(subjects: RecognizedSubject[]): LabelledSubjects {
  return {
    detections: subjects
      .filter(({ detectorScore = 1 }) => detectorScore >= MIN_DETECTOR_SCORE)
      .map(labelSubject),
    personBoxes: subjects.filter(({ species }) => species === HUMAN_SPECIES_CODE).map(getBox),
  };
}
