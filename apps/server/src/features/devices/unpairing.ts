import { randomUUID } from 'node:crypto';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { unpairDeviceJob } from '../../jobs/sharedJobs';
import { findCameraByDeviceId } from '../cameras';
import { trySendCommand } from './gatewayCommands';
import { findOpenPairing, lockDevice } from './pairingQueries';

/** Does nothing if the device was paired again before this job ran. */
export function unpairDevice(
  dependencies: Dependencies<'database' | 'clock' | 'deviceGateway' | 'logger'>,
  deviceId: string,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // Held during the request, so that a new `pair` command cannot overtake this one.
    await lockDevice(transaction, deviceId);
    const isInUse =
      (await findCameraByDeviceId(transaction, deviceId)) ??
      (await findOpenPairing(transaction, deviceId, dependencies.clock.now()));
    if (isInUse) {
      return;
    }
    const refusal = await trySendCommand(dependencies, { type: 'unpair', requestId: randomUUID(), deviceId });
    if (refusal?.code === 'device_backend_unavailable') {
      throw refusal;
    }
  });
}

/** The device backend accepted these pairings, so it is told that they did not complete. */
async function cancelPairings(
  transaction: Database,
  condition: ExpressionOrFactory<Tables, 'pairings', SqlBool>,
): Promise<void> {
  const pairings = await transaction.deleteFrom('pairings').where(condition).returning('deviceId').execute();
  for (const { deviceId } of pairings) {
    await enqueueJob(transaction, unpairDeviceJob, { deviceId });
  }
}

export function deleteExpiredPairings(database: Database, now: Date): Promise<void> {
  return database
    .transaction()
    .execute((transaction) => cancelPairings(transaction, (where) => where('expiresAt', '<=', now)));
}

/** Call this before removing the location's cameras, so that those include a pairing that is just completing. */
export function cancelLocationPairings(transaction: Database, locationId: string): Promise<void> {
  return cancelPairings(transaction, (where) => where('locationId', '=', locationId));
}

/** Call this before deleting a user, who may be pairing a device at a partner's location. */
export function cancelUserPairings(transaction: Database, userId: string): Promise<void> {
  return cancelPairings(transaction, (where) => where('userId', '=', userId));
}
