import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { listExhaustedRowIds } from '../../jobs/exhaustedJobs';
import { processMessageJob, processSlowMessageJob } from './jobs';
import { createProblemSummary, updateMessage } from './queries';

/** Fails the queued messages whose job has no attempt left. Running that job again still processes them. */
export async function failAbandonedMessages(database: Database): Promise<void> {
  const messageIds = await listExhaustedRowIds(database, [processMessageJob, processSlowMessageJob]);
  const messages = await database
    .selectFrom('inboundMessages')
    .select(['id', 'locationId'])
    .where('id', '=', sql<string>`any(${messageIds})`)
    .where('state', '=', 'queued')
    .execute();
  const summary = createProblemSummary({ code: 'processing_failed', detail: '' });
  for (const message of messages) {
    await updateMessage(database, message, { state: 'failed', summary });
  }
}
