import {
  HUMAN_SPECIES_CODE,
  UNKNOWN_SPECIES_CODE,
  VEHICLE_SPECIES_CODE,
} from '@trail-camera/contract/species';
import { getBoxArea } from './boxGeometry';
import { loadClassifier } from './classifier';
import { loadDetector } from './detector';
import type { DetectedSubject } from './detectorOutput';
import { inspectEncodedImage } from './modelInputs';
import type { ModelManifest } from './modelManifest';
import { MIN_LABEL_CONFIDENCE, type RecognizedSubject } from './speciesRecognizer';

export type RecognitionPipeline = (bytes: Buffer) => Promise<RecognizedSubject[]>;

// The production classifier takes most of a second for each crop.
const MAX_CROP_COUNT = 10;

const SPECIES_BY_DETECTOR_CLASS = {
  animal: UNKNOWN_SPECIES_CODE,
  person: HUMAN_SPECIES_CODE,
  vehicle: VEHICLE_SPECIES_CODE,
};

function selectAnimalsToClassify(subjects: DetectedSubject[]): DetectedSubject[] {
  return subjects
    .filter(({ detectorClass, score }) => detectorClass === 'animal' && score >= MIN_LABEL_CONFIDENCE)
    .sort((first, second) => getBoxArea(second.box) - getBoxArea(first.box))
    .slice(0, MAX_CROP_COUNT);
}

/** Loads both models into this process, whose event loop they block while they run. */
export async function loadRecognitionPipeline(
  manifest: ModelManifest,
  threadCount: number,
): Promise<RecognitionPipeline> {
  const detectSubjects = await loadDetector(manifest.detector, threadCount);
  const classifyBoxes = await loadClassifier(manifest.classifier, threadCount);
  return async (bytes) => {
    const image = await inspectEncodedImage(bytes);
    const subjects = await detectSubjects(image);
    const animals = selectAnimalsToClassify(subjects);
    const animalBoxes = animals.map(({ box }) => box);
    const classifications = animals.length > 0 ? await classifyBoxes(image, animalBoxes) : [];
    return subjects.map((subject) => ({
      species: SPECIES_BY_DETECTOR_CLASS[subject.detectorClass],
      confidence: subject.score,
      ...classifications[animals.indexOf(subject)],
      box: subject.box,
      detectorScore: subject.score,
    }));
  };
}
