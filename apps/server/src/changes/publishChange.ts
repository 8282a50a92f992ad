import type { Resource } from '@trail-camera/contract/liveEvents';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export const CHANGE_CHANNEL = 'changes';

/** A location's members at the time of delivery, or one user. */
export type Audience = { locationId: string } | { userId: string };

/**
 * An entity is loaded anew for each recipient. One who cannot see it gets a `deleted` event, so the same
 * change announces a creation, an edit, a deletion or a lost membership. `session` closes revoked sockets.
 */
export type Subject =
  | { type: 'picture' | 'camera' | 'location'; id: string }
  | { type: 'resource'; resource: Resource }
  | { type: 'session' };

export type Change = { audience: Audience; subjects: Subject[] };

/** Inside a transaction, PostgreSQL delivers the change at commit, and not at all after a rollback. */
export async function publishChange(
  database: Database,
  audience: Audience,
  ...subjects: Subject[]
): Promise<void> {
  const change: Change = { audience, subjects };
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(change)})`.execute(database);
}
