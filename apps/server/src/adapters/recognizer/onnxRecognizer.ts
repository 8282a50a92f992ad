import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { loadModelManifest, type ModelPaths } from './modelManifest';
import { createRecognizerProcess, type ProcessOptions } from './recognizerProcess';
import type { SpeciesRecognizer } from './speciesRecognizer';

export type OnnxRecognizerOptions = ModelPaths &
  Partial<ProcessOptions> & {
    /** Each process holds both models in memory and analyses one picture at a time. */
    processCount?: number;
    /** Inference threads of each process. */
    threadCount?: number;
  };

export type OnnxRecognizer = SpeciesRecognizer & { stop(): void };

const DEFAULT_TIMEOUT_MS = 60_000;
const MAX_DEFAULT_THREAD_COUNT = 4;

/** Starts the recognizer processes. Rejects if a model is missing or does not fit the manifest. */
export async function startOnnxRecognizer({
  processCount = 1,
  // Not divided among the processes: a picture that arrives alone gets every core.
  threadCount = Math.min(MAX_DEFAULT_THREAD_COUNT, availableParallelism()),
  timeoutMs = DEFAULT_TIMEOUT_MS,
  execArgv = process.execArgv,
  ...modelPaths
}: OnnxRecognizerOptions): Promise<OnnxRecognizer> {
  const manifest = await loadModelManifest(modelPaths);
  const processes = Array.from({ length: processCount }, () =>
    createRecognizerProcess({ type: 'load', manifest, threadCount }, { timeoutMs, execArgv }),
  );
  const stop = (): void => processes.forEach((recognizerProcess) => recognizerProcess.stop());
  try {
    await Promise.all(processes.map((recognizerProcess) => recognizerProcess.start()));
  } catch (error) {
    stop();
    throw error;
  }

  const idleProcesses = [...processes];
  const limitConcurrency = pLimit(processCount);
  return {
    stop,
    recognizeSpecies: ({ bytes }) =>
      limitConcurrency(async () => {
        const idleProcess = idleProcesses.pop();
        if (!idleProcess) {
          throw new Error(`none of the ${processCount} recognizer processes is idle`);
        }
        return idleProcess.recognize(bytes).finally(() => idleProcesses.push(idleProcess));
      }),
  };
}
