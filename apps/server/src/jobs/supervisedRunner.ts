import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createPoolEvents } from './poolNotifications';
import { createWorkerLogger } from './workerLogger';

type RunnerDependencies = Dependencies<'pool' | 'logger'>;

export type RunnerPlan = Pick<RunnerOptions, 'parsedCronItems'> & {
  poolName: string;
  concurrency: number;
  taskList: TaskList;
};

const RESTART_DELAY_MS = 1000;

function startRunner(
  { pool, logger }: RunnerDependencies,
  { poolName, ...options }: RunnerPlan,
): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    events: createPoolEvents(poolName, logger),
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
  plan: RunnerPlan,
): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function superviseRunner(firstRunner: Runner): Promise<void> {
    await waitForRunnerEnd(firstRunner, signal);
    while (!signal.aborted) {
      try {
        dependencies.logger.warn({ poolName: plan.poolName }, 'restarting job runner');
        await setTimeout(RESTART_DELAY_MS);
        await waitForRunnerEnd(await startRunner(dependencies, plan), signal);
      } catch (error) {
        dependencies.logger.error({ err: error }, 'job runner failed to restart');
      }
    }
  }

  const supervision = superviseRunner(await startRunner(dependencies, plan));
  return {
    stop: () => {
      stopController.abort();
      return supervision;
    },
  };
}
