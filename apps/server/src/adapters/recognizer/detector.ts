import { type DetectedSubject, parseDetectorOutput, VALUES_PER_ROW } from './detectorOutput';
import { createDetectorPixels, type EncodedImage, getImageRegion } from './modelInputs';
import type { DetectorDescription } from './modelManifest';
import { createBlackPixels, loadOnnxModel } from './onnxModel';

export type DetectSubjects = (image: EncodedImage) => Promise<DetectedSubject[]>;

/** Rejects unless one inference fits `description`. */
export async function loadDetector(
  description: DetectorDescription,
  threadCount: number,
): Promise<DetectSubjects> {
  const runModel = await loadOnnxModel(description, threadCount);
  const { dimensions } = await runModel(createBlackPixels(description));
  if (dimensions.at(-1) !== VALUES_PER_ROW) {
    throw new Error(
      `detector output must have ${VALUES_PER_ROW} values a row, received the shape [${dimensions.join()}]`,
    );
  }
  return async (image) => {
    const { values } = await runModel(await createDetectorPixels(image, description));
    return parseDetectorOutput(values, description, getImageRegion(image, description));
  };
}
