import { parseCronItems } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import type { JobHandler, JobPool, Sweep } from './job';
import { addHeartbeats, startLockMonitor } from './jobLocks';
import { type RunnerPlan, startSupervisedRunner } from './supervisedRunner';
import { createTaskList } from './taskList';

export type WorkerOptions = {
  /** Analyses that run at once; one more than the recognizer's process count keeps those busy. */
  recognitionConcurrency: number;
  /** How long after its last heartbeat a job counts as abandoned and runs again. */
  lockTimeoutMs?: number;
};

const DEFAULT_LOCK_TIMEOUT_MS = 30_000;
/** Parsing mail uses the main thread, so more slots would only hold more messages in memory. */
const DEFAULT_POOL_CONCURRENCY = 4;
/** With every push running into its timeout, these slots still clear 4 pictures a second. */
const ALERT_POOL_CONCURRENCY = 20;
const MAIL_POOL_CONCURRENCY = 4;
const DOWNLOAD_POOL_CONCURRENCY = 3;
const BACKGROUND_POOL_CONCURRENCY = 3;
const SWEEP_CONCURRENCY = 2;

function planJobRunners(jobHandlers: JobHandler[], recognitionConcurrency: number): RunnerPlan[] {
  const concurrencyByPool: Record<JobPool, number> = {
    default: DEFAULT_POOL_CONCURRENCY,
    recognition: recognitionConcurrency,
    image: recognitionConcurrency,
    alert: ALERT_POOL_CONCURRENCY,
    mail: MAIL_POOL_CONCURRENCY,
    download: DOWNLOAD_POOL_CONCURRENCY,
    background: BACKGROUND_POOL_CONCURRENCY,
  };
  return Object.entries(concurrencyByPool).map(([pool, concurrency]) => ({
    poolName: pool,
    concurrency,
    taskList: createTaskList(jobHandlers.filter(({ job }) => job.pool === pool)),
  }));
}

function planSweepRunner({ clock }: Dependencies<'clock'>, sweeps: Sweep[]): RunnerPlan {
  return {
    poolName: 'sweep',
    concurrency: SWEEP_CONCURRENCY,
    taskList: Object.fromEntries(sweeps.map((sweep) => [sweep.name, () => sweep.run(clock.now())])),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, intervalMinutes }) => ({
        task: name,
        match: intervalMinutes === 60 ? '0 * * * *' : `*/${intervalMinutes} * * * *`,
        options: { maxAttempts: 1, jobKey: name },
      })),
    ),
  };
}

export async function startWorker(
  dependencies: Dependencies<'database' | 'pool' | 'logger' | 'clock'>,
  { jobHandlers, sweeps }: { jobHandlers: JobHandler[]; sweeps: Sweep[] },
  { recognitionConcurrency, lockTimeoutMs = DEFAULT_LOCK_TIMEOUT_MS }: WorkerOptions,
): Promise<{ stop(): Promise<void> }> {
  const plans = [
    ...planJobRunners(jobHandlers, recognitionConcurrency),
    planSweepRunner(dependencies, sweeps),
  ];
  const runners = await Promise.all(
    plans
      .filter(({ taskList }) => Object.keys(taskList).length > 0)
      .map((plan) =>
        startSupervisedRunner(dependencies, {
          ...plan,
          taskList: addHeartbeats(dependencies, lockTimeoutMs, plan.taskList),
        }),
      ),
  );
  const lockMonitor = startLockMonitor(dependencies, lockTimeoutMs);
  return {
    stop: async () => {
      lockMonitor.stop();
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
