import type {
  RecognizedSubject,
  SpeciesRecognizer,
} from '@trail-camera/server/adapters/recognizer/speciesRecognizer';
import { DEMO_PICTURES } from '../demoPictures';

export function createFakeRecognizer(): SpeciesRecognizer {
  return {
    async recognizeSpecies({ fileName }) {
      const detections = DEMO_PICTURES.find((picture) => picture.fileName === fileName)?.detections ?? [];
      return detections.map(({ species, box }) => ({
        species,
        confidence: 0.94,
        box: box as RecognizedSubject['box'],
      }));
    },
  };
}
