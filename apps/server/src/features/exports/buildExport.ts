import { EXPORT_RETENTION_DAYS } from '@trail-camera/contract/exports';
import { APP_LINK_PATHS } from '@trail-camera/contract/links';
import type { Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import type { JobAttempt } from '../../jobs/job';
import { sendPushToUser } from '../notifications';
import {
  type ExportIdentity,
  findCurrentExport,
  getExpiryTime,
  getExportDirectory,
  getExportKey,
  publishExportChange,
} from './exportRecords';
import { EXPORT_TEXTS } from './texts';
import { writeArchive } from './writeArchive';

type BuildDependencies = Dependencies<'database' | 'fileStore' | 'clock' | 'pushSender' | 'logger'>;

/** Resolves to false if the export no longer exists. */
async function updateExport(
  database: Database,
  { id, userId }: ExportIdentity,
  changes: Updateable<Tables['exports']>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('exports')
    .set(changes)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await publishExportChange(database, userId);
  return numUpdatedRows > 0;
}

async function writeAndAnnounce(dependencies: BuildDependencies, identity: ExportIdentity): Promise<void> {
  const { database, fileStore, clock } = dependencies;
  const user = await database
    .selectFrom('users')
    .select(['id', 'language'])
    .where('id', '=', identity.userId)
    .executeTakeFirstOrThrow();
  const key = getExportKey(identity);
  const pictureCount = await writeArchive(dependencies, user, key);
  const sizeBytes = (await fileStore.getFileSize(key)) ?? 0;
  const expiresAt = getExpiryTime(clock.now());
  if (!(await updateExport(database, identity, { state: 'ready', pictureCount, sizeBytes, expiresAt }))) {
    // The account was deleted while the archive was written.
    await fileStore.deleteDirectory(getExportDirectory(identity));
    return;
  }
  const { pushTitle, pushBody } = EXPORT_TEXTS[user.language];
  await sendPushToUser(dependencies, user.id, {
    kind: 'export',
    title: pushTitle,
    body: pushBody(EXPORT_RETENTION_DAYS),
    deepLink: APP_LINK_PATHS.Export,
  });
}

export async function buildExport(
  dependencies: BuildDependencies,
  identity: ExportIdentity,
  { isLastAttempt }: JobAttempt,
): Promise<void> {
  const record = await findCurrentExport(dependencies, identity.userId);
  if (record?.id !== identity.id || record.state !== 'preparing') {
    return;
  }
  try {
    await writeAndAnnounce(dependencies, identity);
  } catch (error) {
    if (isLastAttempt) {
      await updateExport(dependencies.database, identity, { state: 'failed' });
    }
    throw error;
  }
}
