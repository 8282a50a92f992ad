import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type PairingRow = Selectable<Tables['pairings']>;

/** Serializes pairing and unpairing of one device, which may have no row to lock. */
export async function lockDevice(transaction: Database, deviceId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`device ${deviceId}`}, 0))`.execute(transaction);
}

export function findOpenPairing(
  database: Database,
  deviceId: string,
  now: Date,
): Promise<PairingRow | undefined> {
  return database
    .selectFrom('pairings')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Resolves to false if the pairing was already deleted. */
export async function deletePairing(database: Database, pairingId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('pairings')
    .where('id', '=', pairingId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
