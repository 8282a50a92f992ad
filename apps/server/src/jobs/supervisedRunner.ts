import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from './workerLogger';

type RunnerDependencies = Dependencies<'pool' | 'logger'>;

const RESTART_DELAY_MS = 1000;

function startRunner({ pool, logger }: RunnerDependencies, options: RunnerOptions): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, a failure to complete a job is an unhandled rejection and ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    ...options,
  });
}

/** Resolves when `runner` gives up, or once it has finished its jobs after `signal` aborted. */
async function waitForRunnerEnd(runner: Runner, signal: AbortSignal): Promise<void> {
  try {
    // Not `runner.promise`: after a failed completion, version 0.17.3 can leave that pending forever.
    await once(runner.events, 'pool:gracefulShutdown', { signal });
  } catch {
    await runner.stop();
  }
}

/** A graphile-worker runner ends if a lost connection keeps it from completing a job. This one starts again. */
export async function startSupervisedRunner(
  dependencies: RunnerDependencies,
  options: RunnerOptions,
): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function superviseRunner(firstRunner: Runner): Promise<void> {
    await waitForRunnerEnd(firstRunner, signal);
    while (!signal.aborted) {
      try {
        dependencies.logger.warn({ tasks: Object.keys(options.taskList ?? {}) }, 'restarting job runner');
        await setTimeout(RESTART_DELAY_MS);
        await waitForRunnerEnd(await startRunner(dependencies, options), signal);
      } catch (error) {
        dependencies.logger.error({ err: error }, 'job runner failed to restart');
      }
    }
  }

  const supervision = superviseRunner(await startRunner(dependencies, options));
  return {
    stop: () => {
      stopController.abort();
      return supervision;
    },
  };
}
