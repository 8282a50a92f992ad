import type { App } from '@trail-camera/server/app';
import type { Dependencies } from '@trail-camera/server/dependencies';
import { createTaskList } from '@trail-camera/server/jobs/taskList';
import { createWorkerLogger } from '@trail-camera/server/jobs/workerLogger';
import { runOnce } from 'graphile-worker';

/** Runs every due job, and the jobs that those enqueue, until none is due. */
export async function runPendingJobs({
  pool,
  logger,
  jobHandlers,
}: Dependencies<'pool' | 'logger'> & Pick<App, 'jobHandlers'>): Promise<void> {
  await runOnce({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    // Without batching, `runOnce` can resolve before the last job's result is stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: createTaskList(jobHandlers),
  });
}
