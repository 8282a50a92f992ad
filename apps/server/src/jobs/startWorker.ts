import { parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import type { JobHandler, JobPool, Sweep } from './job';
import { createTaskList } from './taskList';
import { createWorkerLogger } from './workerLogger';

export type WorkerOptions = {
  /** Analyses that run at once; match it to the recognizer's process count. */
  recognitionConcurrency: number;
};

type WorkerDependencies = Dependencies<'pool' | 'logger' | 'clock'>;

const DEFAULT_POOL_CONCURRENCY = 6;
const DOWNLOAD_POOL_CONCURRENCY = 3;
const BACKGROUND_POOL_CONCURRENCY = 3;
const SWEEP_CONCURRENCY = 2;

function startRunner({ pool, logger }: WorkerDependencies, options: RunnerOptions): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    parsedCronItems: [],
    // Only the batching code path retries a job's completion after a lost connection; the other one crashes.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    ...options,
  });
}

function startSweepRunner(dependencies: WorkerDependencies, sweeps: Sweep[]): Promise<Runner> {
  return startRunner(dependencies, {
    concurrency: SWEEP_CONCURRENCY,
    taskList: Object.fromEntries(
      sweeps.map((sweep) => [sweep.name, () => sweep.run(dependencies.clock.now())]),
    ),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, intervalMinutes }) => ({
        task: name,
        match: intervalMinutes === 60 ? '0 * * * *' : `*/${intervalMinutes} * * * *`,
        options: { maxAttempts: 1, jobKey: name },
      })),
    ),
  });
}

export async function startWorker(
  dependencies: WorkerDependencies,
  { jobHandlers, sweeps }: { jobHandlers: JobHandler[]; sweeps: Sweep[] },
  { recognitionConcurrency }: WorkerOptions,
): Promise<{ stop(): Promise<void> }> {
  const concurrencyByPool: Record<JobPool, number> = {
    default: DEFAULT_POOL_CONCURRENCY,
    recognition: recognitionConcurrency,
    image: recognitionConcurrency,
    download: DOWNLOAD_POOL_CONCURRENCY,
    background: BACKGROUND_POOL_CONCURRENCY,
  };
  const jobRunners = Object.entries(concurrencyByPool).map(([pool, concurrency]) =>
    startRunner(dependencies, {
      concurrency,
      taskList: createTaskList(jobHandlers.filter(({ job }) => job.pool === pool)),
    }),
  );
  const runners = await Promise.all([...jobRunners, startSweepRunner(dependencies, sweeps)]);
  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
