import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { deleteDirectoryJob } from '../../jobs/sharedJobs';

const CLEANUP_DELAY_MS = 60 * 60_000;

/**
 * A file is written before its row, and a crash in between would orphan it. This schedules the deletion
 * of `directory`; the transaction that inserts the row cancels it.
 */
export async function scheduleOrphanCleanup(database: Database, directory: string): Promise<void> {
  // Job times follow the real clock, not the injected one.
  const runAt = new Date(Date.now() + CLEANUP_DELAY_MS);
  await enqueueJob(database, deleteDirectoryJob, { directory }, { jobKey: directory, runAt });
}

export async function cancelOrphanCleanup(transaction: Database, directory: string): Promise<void> {
  await sql`select from graphile_worker.remove_job(${directory})`.execute(transaction);
}
