import { createHash } from 'node:crypto';
import { EMPTY_SPECIES_CODE, SPECIES, UNKNOWN_SPECIES_CODE } from '@trail-camera/contract/species';
import type {
  RecognizedSubject,
  SpeciesRecognizer,
} from '@trail-camera/server/adapters/recognizer/speciesRecognizer';
import { DEMO_PICTURES } from '../demoPictures';

type SubjectBox = RecognizedSubject['box'];

const CANNED_BOX: SubjectBox = [0.3, 0.35, 0.4, 0.4];
const UNKNOWN_CONFIDENCE = 0.42;
const MIN_CONFIDENCE_PCT = 82;
const CONFIDENCE_RANGE_PCT = 17;

// Longest code first, so that "raccoon_dog" wins over "raccoon" and "dog".
const SPECIES_CODE_BY_KEYWORD = new Map([
  ...SPECIES.map(({ code }) => [code, code] as const).sort(([left], [right]) => right.length - left.length),
  ['boar', 'wild_boar'],
  ['deer', 'roe_deer'],
]);

/** Differs between boxes, and is the same in every run. */
function getCannedConfidence(fileName: string, boxIndex: number): number {
  const hashByte = createHash('sha256').update(`${fileName}:${boxIndex}`).digest().readUInt8();
  return (MIN_CONFIDENCE_PCT + (hashByte % CONFIDENCE_RANGE_PCT)) / 100;
}

function findSpeciesCode(fileName: string): string | undefined {
  const normalizedName = fileName.replace(/[\s-]+/g, '_');
  return [...SPECIES_CODE_BY_KEYWORD].find(([keyword]) => normalizedName.includes(keyword))?.[1];
}

function getCannedSubjects(fileName: string): RecognizedSubject[] {
  const demoPicture = DEMO_PICTURES.find((picture) => picture.fileName === fileName);
  if (demoPicture) {
    return demoPicture.detections.map(({ species, box }, boxIndex) => ({
      species,
      confidence: getCannedConfidence(fileName, boxIndex),
      box: box as SubjectBox,
    }));
  }
  const species = findSpeciesCode(fileName) ?? UNKNOWN_SPECIES_CODE;
  if (species === EMPTY_SPECIES_CODE) {
    return [];
  }
  const confidence = species === UNKNOWN_SPECIES_CODE ? UNKNOWN_CONFIDENCE : getCannedConfidence(fileName, 0);
  return [{ species, confidence, box: CANNED_BOX }];
}

/** Answers by file name and never looks at the image. */
export function createFakeRecognizer(): SpeciesRecognizer {
  return { recognizeSpecies: async ({ fileName }) => getCannedSubjects(fileName.toLowerCase()) };
}
