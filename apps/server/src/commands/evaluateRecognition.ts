import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startOnnxRecognizer } from '../adapters/recognizer/onnxRecognizer';
import type { SpeciesRecognizer } from '../adapters/recognizer/speciesRecognizer';
import { detectNight } from '../features/pictures';
import { type EvaluatedPicture, getRecognitionScores, labelsByFileNameSchema } from './recognitionScores';

const USAGE = 'usage: evaluate:recognition --manifest FILE --model-directory DIR --picture-directory DIR';

async function evaluatePictures(
  recognizer: SpeciesRecognizer,
  pictureDirectory: string,
): Promise<EvaluatedPicture[]> {
  const labelsJson = await readFile(path.join(pictureDirectory, 'labels.json'), 'utf8');
  const pictures: EvaluatedPicture[] = [];
  for (const [fileName, label] of Object.entries(labelsByFileNameSchema.parse(JSON.parse(labelsJson)))) {
    const bytes = await readFile(path.join(pictureDirectory, fileName));
    const subjects = await recognizer.recognizeSpecies({ bytes, fileName });
    pictures.push({ label, subjects, isNight: await detectNight(bytes) });
  }
  return pictures;
}

function printSpeciesTable(pictures: EvaluatedPicture[]): void {
  const speciesCodes = [...new Set(pictures.map(({ label }) => label.species))].sort();
  const rows = speciesCodes.map((speciesCode) => {
    const scores = getRecognitionScores(pictures.filter(({ label }) => label.species === speciesCode));
    const row = {
      pictures: scores.pictureCount,
      detected: scores.detectedPictureCount,
      'false positive': scores.falsePositiveCount,
      'species correct': scores.speciesCorrectCount,
      'isNight correct': scores.isNightCorrectCount,
    };
    return [speciesCode, row] as const;
  });
  console.table(Object.fromEntries(rows));
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      manifest: { type: 'string' },
      'model-directory': { type: 'string' },
      'picture-directory': { type: 'string' },
    },
  });
  const {
    manifest: manifestPath,
    'model-directory': modelDirectory,
    'picture-directory': pictureDirectory,
  } = values;
  if (!manifestPath || !modelDirectory || !pictureDirectory) {
    throw new Error(USAGE);
  }
  const recognizer = await startOnnxRecognizer({ manifestPath, modelDirectory });
  const pictures = await evaluatePictures(recognizer, pictureDirectory).finally(() => recognizer.stop());
  printSpeciesTable(pictures);
  console.log(JSON.stringify(getRecognitionScores(pictures)));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
