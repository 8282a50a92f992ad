import { DateTime } from 'luxon';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { listMembers } from '../access';
import { enqueuePendingWarnings } from './deliverWarnings';
import { raiseWarnings } from './warnings';

const SILENCE_HOURS_BY_KIND = { own: 26, foreign: 72 };

/** Only the worker whose update changes a camera's status gets its row, so each silence is raised once. */
async function markSilentCameras(transaction: Database, kind: 'own' | 'foreign', now: Date): Promise<void> {
  const silentSince = DateTime.fromJSDate(now).minus({ hours: SILENCE_HOURS_BY_KIND[kind] }).toJSDate();
  const cameras = await transaction
    .updateTable('cameras')
    .set({ status: 'silent' })
    .where('kind', '=', kind)
    .where('status', '=', 'online')
    .where('lastReportAt', '<=', silentSince)
    .returning(['id', 'locationId'])
    .execute();
  for (const { id, locationId } of cameras) {
    const userIds = (await listMembers(transaction, locationId)).map((member) => member.userId);
    await raiseWarnings(transaction, { cameraId: id, kind: 'silent', userIds, sentBefore: now });
    await publishChange(transaction, { locationId }, { type: 'camera', id });
  }
}

export async function scanSilentCameras(database: Database, now: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await markSilentCameras(transaction, 'own', now);
    await markSilentCameras(transaction, 'foreign', now);
  });
  await enqueuePendingWarnings(database);
}
