import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { EXHAUSTED_JOBS } from '../../jobs/exhaustedJobs';

const RETENTION_DAYS = 14;

/** Jobs without attempts left stay in the queue for a while, and in the log, so that an operator can retry them. */
export async function pruneExhaustedJobs({
  database,
  logger,
}: Dependencies<'database' | 'logger'>): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from ${EXHAUSTED_JOBS} and run_at < now() - make_interval(days => ${RETENTION_DAYS})
    ))
  `.execute(database);
  const { rows } = await sql<{ jobName: string; jobCount: number }>`
    select task_identifier as job_name, count(*)::integer as job_count from ${EXHAUSTED_JOBS} group by 1
  `.execute(database);
  for (const row of rows) {
    logger.error(row, 'jobs failed on all attempts');
  }
}
