import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { speciesCodeSchema } from '@trail-camera/contract/species';
import { z } from 'zod';

const channelValuesSchema = z.tuple([z.number(), z.number(), z.number()]);

const modelSchema = z.strictObject({
  file: z.string().min(1),
  /** Width and height of the input tensor, in pixels. */
  inputSize: z.int().positive(),
  resizeKernel: z.enum(['nearest', 'linear', 'cubic', 'lanczos3']),
  /** Applied per RGB channel after the division by 255. */
  normalization: z
    .strictObject({ mean: channelValuesSchema, standardDeviation: channelValuesSchema })
    .default({ mean: [0, 0, 0], standardDeviation: [1, 1, 1] }),
});

const detectorSchema = modelSchema.extend({
  resizeMode: z.enum(['stretch', 'letterbox']),
  /** The first four of each output row's six numbers; score and class index follow. */
  outputLayout: z.enum(['normalizedCenterSize', 'pixelCorners']),
  /** In the order of the class indices. */
  classes: z.array(z.enum(['animal', 'person', 'vehicle'])).min(1),
});

const classifierSchema = modelSchema.extend({
  classCount: z.int().positive(),
  /** What turns the output into probabilities: `softmax` for logits, `none` for probabilities. */
  activation: z.enum(['softmax', 'none']),
  /** A class index without an entry is `unknown`. */
  speciesByClassIndex: z.record(z.string().regex(/^\d+$/), speciesCodeSchema),
});

const manifestSchema = z.strictObject({ detector: detectorSchema, classifier: classifierSchema });

export type ModelDescription = z.infer<typeof modelSchema>;
export type DetectorDescription = z.infer<typeof detectorSchema>;
export type ClassifierDescription = z.infer<typeof classifierSchema>;
export type ModelManifest = z.infer<typeof manifestSchema>;

export type ModelPaths = { manifestPath: string; modelDirectory: string };

async function parseManifestFile(manifestPath: string): Promise<ModelManifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`model manifest "${manifestPath}" is invalid: ${reason}`, { cause: error });
  }
}

/** Returns the manifest with absolute `file` paths. Rejects with the names of all missing model files. */
export async function loadModelManifest({
  manifestPath,
  modelDirectory,
}: ModelPaths): Promise<ModelManifest> {
  const { detector, classifier } = await parseManifestFile(manifestPath);
  const missingFiles = [detector.file, classifier.file].filter(
    (file) => !existsSync(path.resolve(modelDirectory, file)),
  );
  if (missingFiles.length > 0) {
    throw new Error(`model directory "${modelDirectory}" lacks ${missingFiles.join(' and ')}`);
  }
  return {
    detector: { ...detector, file: path.resolve(modelDirectory, detector.file) },
    classifier: { ...classifier, file: path.resolve(modelDirectory, classifier.file) },
  };
}
