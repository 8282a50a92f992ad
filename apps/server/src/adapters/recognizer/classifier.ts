import { UNKNOWN_SPECIES_CODE } from '@trail-camera/contract/species';
import type { SubjectBox } from './boxGeometry';
import { createClassifierPixels, type EncodedImage } from './modelInputs';
import type { ClassifierDescription } from './modelManifest';
import { createBlackPixels, loadOnnxModel } from './onnxModel';

export type Classification = { species: string; confidence: number };

export type ClassifyBoxes = (image: EncodedImage, boxes: SubjectBox[]) => Promise<Classification[]>;

const PROBABILITY_SUM_TOLERANCE = 0.01;

function getSum(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function applySoftmax(logits: Float32Array): Float32Array {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = getSum(exponentials);
  return exponentials.map((exponential) => exponential / sum);
}

// A second softmax would flatten every confidence below 0.5, and so label every animal `unknown`.
function validateOutput(values: Float32Array, { classCount, activation }: ClassifierDescription): void {
  if (values.length !== classCount) {
    throw new Error(`classifier.classCount is ${classCount}, but the model returns ${values.length} values`);
  }
  const areProbabilities =
    values.every((value) => value >= 0) && Math.abs(getSum(values) - 1) < PROBABILITY_SUM_TOLERANCE;
  const expectedActivation = areProbabilities ? 'none' : 'softmax';
  if (activation !== expectedActivation) {
    throw new Error(
      `classifier.activation must be "${expectedActivation}" for a model that returns ` +
        `${areProbabilities ? 'probabilities' : 'logits'}, received "${activation}"`,
    );
  }
}

function parseOutput(values: Float32Array, description: ClassifierDescription): Classification {
  const probabilities = description.activation === 'softmax' ? applySoftmax(values) : values;
  const confidence = Math.max(...probabilities);
  const species = description.speciesByClassIndex[probabilities.indexOf(confidence)];
  return { species: species ?? UNKNOWN_SPECIES_CODE, confidence };
}

/** Rejects unless one inference fits `description`. */
export async function loadClassifier(
  description: ClassifierDescription,
  threadCount: number,
): Promise<ClassifyBoxes> {
  const runModel = await loadOnnxModel(description, threadCount);
  validateOutput((await runModel(createBlackPixels(description))).values, description);
  return async (image, boxes) => {
    const classifications: Classification[] = [];
    for (const pixels of await createClassifierPixels(image, boxes, description)) {
      classifications.push(parseOutput((await runModel(pixels)).values, description));
    }
    return classifications;
  };
}
