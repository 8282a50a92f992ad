import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';

const RETENTION_DAYS = 14;

/** Jobs without attempts left stay in the queue for a while, and in the log, so that an operator can retry them. */
export async function pruneExhaustedJobs({
  database,
  logger,
}: Dependencies<'database' | 'logger'>): Promise<void> {
  const exhaustedJobs = sql`graphile_worker.jobs where attempts >= max_attempts and locked_at is null`;
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from ${exhaustedJobs} and run_at < now() - make_interval(days => ${RETENTION_DAYS})
    ))
  `.execute(database);
  const { rows } = await sql<{ jobName: string; jobCount: number }>`
    select task_identifier as job_name, count(*)::integer as job_count from ${exhaustedJobs} group by 1
  `.execute(database);
  for (const row of rows) {
    logger.error(row, 'jobs failed on all attempts');
  }
}
