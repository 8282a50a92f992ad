import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { enqueueJob, type Job } from '../../jobs/job';
import { deleteDirectoryJob } from '../../jobs/sharedJobs';
import { removeLocationCameras } from '../cameras';
import { cancelLocationPairings } from '../devices';
import { getLocationDirectory } from '../pictures';

export const purgeLocationJob: Job<{ locationId: string }> = {
  name: 'purgeLocation',
  pool: 'background',
  maxAttempts: 25,
};

/** Ends all access to the location at commit. Its pictures can be many, so a job deletes them. */
export async function deleteLocation(transaction: Database, locationId: string): Promise<void> {
  // Invites go first: this waits for an acceptance in progress, whose membership is then deleted too.
  await transaction.deleteFrom('invites').where('locationId', '=', locationId).execute();
  const members = await transaction
    .deleteFrom('memberships')
    .where('locationId', '=', locationId)
    .returning('userId')
    .execute();
  for (const { userId } of members) {
    await publishChange(transaction, { userId }, { type: 'location', id: locationId });
  }
  await cancelLocationPairings(transaction, locationId);
  await removeLocationCameras(transaction, locationId);
  await enqueueJob(transaction, purgeLocationJob, { locationId });
}

/** Deletes the location's row with everything that cascades from it, then its files. */
export function purgeLocation(database: Database, locationId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('locations').where('id', '=', locationId).execute();
    await transaction.deleteFrom('activityChanges').where('locationId', '=', locationId).execute();
    await enqueueJob(transaction, deleteDirectoryJob, { directory: getLocationDirectory(locationId) });
  });
}
