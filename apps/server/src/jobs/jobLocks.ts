import type { Task, TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';

// graphile-worker keeps a killed worker's jobs locked for four hours. Here a lock lasts `lockTimeoutMs`,
// and a running job extends it with heartbeats, so that a job may take any time.

type LockDependencies = Dependencies<'database' | 'logger'>;

const HEARTBEATS_PER_TIMEOUT = 6;

async function recordHeartbeat(database: Database, jobId: string): Promise<void> {
  await database
    .insertInto('jobHeartbeats')
    .values({ jobId, reportedAt: sql`now()` })
    .onConflict((conflict) => conflict.column('jobId').doUpdateSet({ reportedAt: sql`now()` }))
    .execute();
}

async function releaseExpiredLocks(database: Database, lockTimeoutMs: number): Promise<void> {
  const cutoff = sql<Date>`now() - make_interval(secs => ${lockTimeoutMs / 1000})`;
  await database.deleteFrom('jobHeartbeats').where('reportedAt', '<', cutoff).execute();
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff} and id not in (select job_id from job_heartbeats)
    having count(*) > 0
  `.execute(database);
}

function startLockTimer(
  { logger }: LockDependencies,
  lockTimeoutMs: number,
  action: () => Promise<void>,
): NodeJS.Timeout {
  return setInterval(() => {
    action().catch((error: Error) => logger.warn({ reason: error.message }, 'job lock query failed'));
  }, lockTimeoutMs / HEARTBEATS_PER_TIMEOUT);
}

function addHeartbeat(dependencies: LockDependencies, lockTimeoutMs: number, task: Task): Task {
  return async (payload, helpers) => {
    const timer = startLockTimer(dependencies, lockTimeoutMs, () =>
      recordHeartbeat(dependencies.database, helpers.job.id),
    );
    try {
      await task(payload, helpers);
    } finally {
      clearInterval(timer);
    }
  };
}

export function addHeartbeats(
  dependencies: LockDependencies,
  lockTimeoutMs: number,
  taskList: TaskList,
): TaskList {
  return Object.fromEntries(
    Object.entries(taskList).map(([name, task]) => [
      name,
      task && addHeartbeat(dependencies, lockTimeoutMs, task),
    ]),
  );
}

export function startLockMonitor(dependencies: LockDependencies, lockTimeoutMs: number): { stop(): void } {
  const timer = startLockTimer(dependencies, lockTimeoutMs, () =>
    releaseExpiredLocks(dependencies.database, lockTimeoutMs),
  );
  return { stop: () => clearInterval(timer) };
}
