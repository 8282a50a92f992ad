import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startOnnxRecognizer } from '@trail-camera/server/adapters/recognizer/onnxRecognizer';
import { registerCleanup } from './cleanup';
import { createColorClassifier, createConstantDetector, TINY_INPUT_SIZE } from './onnxGraphs';
import { createTemporaryDirectory } from './temporaryDirectory';

/** An animal that fills the image, in the layout `normalizedCenterSize`. */
export const FULL_FRAME_ROW = [0.5, 0.5, 1, 1, 0.9, 0];

/** Writes two tiny models and their manifest. The classifier calls red a fox and green a wild boar. */
export async function writeTinyModels({
  detectorModel = createConstantDetector([FULL_FRAME_ROW]),
  classifierModel = createColorClassifier(),
  detector = {},
  classifier = {},
} = {}) {
  const modelDirectory = await createTemporaryDirectory();
  const manifestPath = path.join(modelDirectory, 'manifest.json');
  const input = { inputSize: TINY_INPUT_SIZE, resizeKernel: 'linear' };
  const manifest = {
    detector: {
      ...input,
      file: 'detector.onnx',
      resizeMode: 'stretch',
      outputLayout: 'normalizedCenterSize',
      classes: ['animal', 'person', 'vehicle'],
      ...detector,
    },
    classifier: {
      ...input,
      file: 'classifier.onnx',
      normalization: { mean: [0.5, 0.5, 0.5], standardDeviation: [0.25, 0.25, 0.25] },
      classCount: 3,
      activation: 'softmax',
      speciesByClassIndex: { 0: 'fox', 1: 'wild_boar' },
      ...classifier,
    },
  };
  await writeFile(manifestPath, JSON.stringify(manifest));
  await writeFile(path.join(modelDirectory, 'detector.onnx'), detectorModel);
  await writeFile(path.join(modelDirectory, 'classifier.onnx'), classifierModel);
  return { manifestPath, modelDirectory };
}

/** Starts the production recognizer on tiny models, until the test ends. */
export async function startTinyRecognizer(models: Parameters<typeof writeTinyModels>[0] = {}, options = {}) {
  const recognizer = await startOnnxRecognizer({
    ...(await writeTinyModels(models)),
    threadCount: 1,
    // Jest's transform does not reach child processes.
    execArgv: ['--import', 'tsx'],
    ...options,
  });
  registerCleanup(() => recognizer.stop());
  return recognizer;
}
