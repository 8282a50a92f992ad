import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Job } from './job';

// A job whose worker is killed during the last attempt never runs again, so it cannot record its own failure.
// A sweep does that for it. The queue's public view has no payloads, so the key ties a job to its row.

/** The `from` and `where` clauses for jobs that are not running and have no attempt left. */
export const EXHAUSTED_JOBS = sql`graphile_worker.jobs where attempts >= max_attempts and locked_at is null`;

export function getJobKey(job: Job<unknown>, rowId: string): string {
  return `${job.name}:${rowId}`;
}

/** Returns the `rowId` of each exhausted job that was enqueued with `getJobKey`. */
export async function listExhaustedRowIds(database: Database, jobs: Job<unknown>[]): Promise<string[]> {
  const { rows } = await sql<{ rowId: string }>`
    select split_part(key, ':', 2) as row_id from ${EXHAUSTED_JOBS}
      and task_identifier = any(${jobs.map(({ name }) => name)}) and key is not null
  `.execute(database);
  return rows.map(({ rowId }) => rowId);
}
