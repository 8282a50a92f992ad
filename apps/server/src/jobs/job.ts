import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getPoolChannel } from './poolNotifications';

/** Each pool has its own job slots, so that slow work in one never delays another. */
export type JobPool = 'default' | 'recognition' | 'image' | 'alert' | 'mail' | 'download' | 'background';

export type Job<Payload> = {
  name: string;
  pool: JobPool;
  /** Retries follow after e^attempt seconds. */
  maxAttempts: number;
  /** Never set; ties the payload's type to `enqueueJob` and `createJobHandler`. */
  payloadType?: Payload;
};

export type JobAttempt = { isLastAttempt: boolean };

export type JobHandler = { job: Job<unknown>; run(payload: unknown, attempt: JobAttempt): Promise<void> };

/** Periodic work that enforces deadlines. Like a job, it must be safe to run twice. */
export type Sweep = { name: string; intervalMinutes: 1 | 5 | 15 | 60; run(now: Date): Promise<void> };

type EnqueueOptions = {
  /** Lower runs first; the default is 0. */
  priority?: number;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
  runAt?: Date;
};

export function createJobHandler<Payload>(
  job: Job<Payload>,
  run: (payload: Payload, attempt: JobAttempt) => Promise<void>,
): JobHandler {
  return { job, run };
}

/** Pass the transaction that makes the job necessary, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { priority, jobKey, runAt }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select pg_notify(${getPoolChannel(job.pool)}, id::text) from graphile_worker.add_job(
      ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts},
      priority => ${priority ?? 0},
      job_key => ${jobKey ?? null},
      run_at => ${runAt ?? null}
    )
    where run_at <= now()
  `.execute(database);
}
