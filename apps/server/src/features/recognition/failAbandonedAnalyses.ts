import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { parseAnalysisJobKey } from '../../jobs/analysisJobKey';
import { analyzePictureJob } from '../../jobs/sharedJobs';
import { FAILED_ANALYSIS, finishAnalysis } from './finishAnalysis';

/** A job whose worker was killed during the last attempt never runs again, so it cannot set `failed` itself. */
export async function failAbandonedAnalyses(database: Database): Promise<void> {
  const { rows: abandonedJobs } = await sql<{ id: string; key: string }>`
    select id, key from graphile_worker.jobs
    where task_identifier = ${analyzePictureJob.name}
      and attempts >= max_attempts and locked_at is null and key is not null
  `.execute(database);
  for (const { id, key } of abandonedJobs) {
    await finishAnalysis(database, parseAnalysisJobKey(key), FAILED_ANALYSIS);
    await sql`select from graphile_worker.complete_jobs(array[${id}::bigint])`.execute(database);
  }
}
