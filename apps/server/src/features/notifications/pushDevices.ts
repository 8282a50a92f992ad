import type { PushDevice } from '@trail-camera/contract/push';
import type { Database } from '../../database/connection';

/** A session has one token. A token that another session holds moves, because the phone changed accounts. */
export async function savePushDevice(
  database: Database,
  sessionId: string,
  device: PushDevice,
): Promise<void> {
  await database
    .with('replaced', (query) =>
      query.deleteFrom('pushDevices').where('sessionId', '=', sessionId).where('token', '!=', device.token),
    )
    .insertInto('pushDevices')
    .values({ ...device, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform: device.platform }))
    .execute();
}

export function listPushDevices(database: Database, userId: string, now: Date): Promise<PushDevice[]> {
  return database
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .select(['pushDevices.platform', 'pushDevices.token'])
    .where('sessions.userId', '=', userId)
    .where('sessions.expiresAt', '>', now)
    .execute();
}

export async function deletePushDevice(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushDevices').where('token', '=', token).execute();
}
