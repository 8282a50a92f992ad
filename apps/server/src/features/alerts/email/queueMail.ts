import type { Insertable } from 'kysely';
import type { Database } from '../../../database/connection';
import type { Tables } from '../../../database/tables';
import { enqueueJob, type Job } from '../../../jobs/job';

/** The attempts span about half an hour. An alert is of little use after that. */
export const sendPendingMailJob: Job<{ mailId: string }> = {
  name: 'sendPendingMail',
  pool: 'mail',
  maxAttempts: 8,
};

/** Stores an alert or warning mail for a job in another pool, so that a slow relay delays no push. */
export async function queueMail(
  transaction: Database,
  mail: Insertable<Tables['pendingMails']>,
): Promise<void> {
  const { id } = await transaction
    .insertInto('pendingMails')
    .values(mail)
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, sendPendingMailJob, { mailId: id });
}
