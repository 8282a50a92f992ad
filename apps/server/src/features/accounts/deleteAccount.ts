import type { DeletionPreview } from '@trail-camera/contract/accounts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { deleteDirectoryJob } from '../../jobs/sharedJobs';
import { cancelUserPairings } from '../devices';
import { getUserExportDirectory } from '../exports';
import { deleteLocation, removeMember } from '../locations';
import { revokeSessions } from './sessions';
import { getUser } from './users';

export const purgeAccountJob: Job<{ userId: string }> = {
  name: 'purgeAccount',
  pool: 'background',
  maxAttempts: 25,
};

export async function getDeletionPreview(database: Database, userId: string): Promise<DeletionPreview> {
  const ownedLocations = await database
    .selectFrom('locations')
    .innerJoin('memberships', 'memberships.locationId', 'locations.id')
    .select([
      'locations.id',
      'name',
      sql<number>`count(*) filter (where role <> 'owner')::int`.as('partnerCount'),
    ])
    .where('ownerId', '=', userId)
    .groupBy('locations.id')
    .orderBy('partnerCount', 'desc')
    .orderBy('name')
    .execute();
  return { ownedLocations };
}

/** Deletes the user's own locations and leaves those of others. */
async function endMemberships(transaction: Database, userId: string): Promise<void> {
  const memberships = await transaction
    .selectFrom('memberships')
    .select(['locationId', 'role'])
    .where('userId', '=', userId)
    .execute();
  for (const { locationId, role } of memberships) {
    await (role === 'owner'
      ? deleteLocation(transaction, locationId)
      : removeMember(transaction, locationId, userId));
  }
}

/** Ends all access and frees the address at commit. The rows can be many, so a job deletes them. */
export function deleteAccount(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { email } = await getUser(transaction, userId);
    await transaction.deleteFrom('magicLinks').where('email', '=', email).execute();
    await revokeSessions(transaction, userId);
    await cancelUserPairings(transaction, userId);
    await endMemberships(transaction, userId);
    // Last, because a share locks the membership before the user's row.
    await transaction
      .updateTable('users')
      .set({
        email: userId,
        displayName: '',
        passwordHash: null,
        emailVerifiedAt: null,
        deletedAt: clock.now(),
      })
      .where('id', '=', userId)
      .execute();
    await enqueueJob(transaction, purgeAccountJob, { userId });
  });
}

/** Deletes the user's row with everything that cascades from it, then their exports. */
export function purgeAccount(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // A request that was in flight during `deleteAccount` may have created another location.
    await endMemberships(transaction, userId);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await enqueueJob(transaction, deleteDirectoryJob, { directory: getUserExportDirectory(userId) });
  });
}
