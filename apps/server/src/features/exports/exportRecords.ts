import { EXPORT_RETENTION_DAYS, type ExportStatus } from '@trail-camera/contract/exports';
import { type Selectable, sql } from 'kysely';
import { DateTime } from 'luxon';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { getJobKey, listExhaustedRowIds } from '../../jobs/exhaustedJobs';
import { enqueueJob, type Job } from '../../jobs/job';
import { deleteDirectoryJob } from '../../jobs/sharedJobs';
import { createSignedUrl } from '../../security/signedUrls';

export type ExportIdentity = { id: string; userId: string };

export const buildExportJob: Job<ExportIdentity> = {
  name: 'buildExport',
  pool: 'background',
  maxAttempts: 4,
};

export function getUserExportDirectory(userId: string): string {
  return `exports/${userId}`;
}

export function getExportDirectory({ id, userId }: ExportIdentity): string {
  return `${getUserExportDirectory(userId)}/${id}`;
}

export function getExportKey(identity: ExportIdentity): string {
  return `${getExportDirectory(identity)}/export.zip`;
}

export function getExpiryTime(now: Date): Date {
  return DateTime.fromJSDate(now, { zone: 'utc' }).plus({ days: EXPORT_RETENTION_DAYS }).toJSDate();
}

export function publishExportChange(database: Database, userId: string): Promise<void> {
  return publishChange(database, { userId }, { type: 'resource', resource: 'export' });
}

export function findCurrentExport(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
): Promise<Selectable<Tables['exports']> | undefined> {
  return (
    database
      .selectFrom('exports')
      .selectAll()
      .where('userId', '=', userId)
      .where('expiresAt', '>', clock.now())
      // A deleted account's row lasts until the purge job, but its access ends at once.
      .where(
        'userId',
        'in',
        database.selectFrom('users').select('id').where('id', '=', userId).where('deletedAt', 'is', null),
      )
      .executeTakeFirst()
  );
}

export async function getExportStatus(
  dependencies: Dependencies<'database' | 'clock' | 'settings'>,
  userId: string,
): Promise<ExportStatus> {
  const record = await findCurrentExport(dependencies, userId);
  if (record?.state !== 'ready') {
    return { state: record?.state ?? 'none' };
  }
  return {
    state: 'ready',
    requestedAt: record.requestedAt.toISOString(),
    expiresAt: record.expiresAt.toISOString(),
    pictureCount: record.pictureCount,
    sizeBytes: record.sizeBytes,
    url: createSignedUrl(dependencies, userId, `/api/exports/${record.id}/file`).url,
  };
}

async function discardFiles(transaction: Database, identities: ExportIdentity[]): Promise<void> {
  for (const identity of identities) {
    await enqueueJob(transaction, deleteDirectoryJob, { directory: getExportDirectory(identity) });
    await publishExportChange(transaction, identity.userId);
  }
}

/** Replaces the user's finished export. While one is being prepared, a further request changes nothing. */
export function requestExport(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
): Promise<void> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const finishedExports = await transaction
      .deleteFrom('exports')
      .where('userId', '=', userId)
      .where('state', '!=', 'preparing')
      .returning(['id', 'userId'])
      .execute();
    await discardFiles(transaction, finishedExports);
    const created = await transaction
      .insertInto('exports')
      .values({ userId, state: 'preparing', requestedAt: now, expiresAt: getExpiryTime(now) })
      .onConflict((conflict) => conflict.column('userId').doNothing())
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (created) {
      await enqueueJob(transaction, buildExportJob, created, {
        jobKey: getJobKey(buildExportJob, created.id),
      });
      await publishExportChange(transaction, userId);
    }
  });
}

/** Fails the exports in preparation whose job has no attempt left. */
export function failAbandonedExports(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const exportIds = await listExhaustedRowIds(transaction, [buildExportJob]);
    const failedExports = await transaction
      .updateTable('exports')
      .set({ state: 'failed' })
      .where('id', '=', sql<string>`any(${exportIds})`)
      .where('state', '=', 'preparing')
      .returning(['id', 'userId'])
      .execute();
    await discardFiles(transaction, failedExports);
  });
}

export function deleteExpiredExports(database: Database, now: Date): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const expiredExports = await transaction
      .deleteFrom('exports')
      .where('expiresAt', '<=', now)
      .returning(['id', 'userId'])
      .execute();
    await discardFiles(transaction, expiredExports);
  });
}
