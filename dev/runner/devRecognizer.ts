import { startOnnxRecognizer } from '@trail-camera/server/adapters/recognizer/onnxRecognizer';
import type { SpeciesRecognizer } from '@trail-camera/server/adapters/recognizer/speciesRecognizer';
import { createFakeRecognizer } from '../standIns/fakeRecognizer';
import type { DevOptions } from './devOptions';
import { StartupError } from './startupError';

type DevRecognizer = { speciesRecognizer: SpeciesRecognizer; description: string };

/** The real recognizer's child processes end with this process. */
export async function startDevRecognizer(models: DevOptions['models']): Promise<DevRecognizer> {
  if (!models) {
    return {
      speciesRecognizer: createFakeRecognizer(),
      description: 'fake, answers by file name (--manifest and --model-directory select real models)',
    };
  }
  const speciesRecognizer = await startOnnxRecognizer(models).catch((error: Error) => {
    throw new StartupError(error.message);
  });
  return { speciesRecognizer, description: `real, ${models.manifestPath}` };
}
