import { randomUUID } from 'node:crypto';
import { type Pairing, PAIRING_TIMEOUT_MS, type PairingInput } from '@trail-camera/contract/devices';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/job';
import { unpairDeviceJob } from '../../jobs/sharedJobs';
import { findCameraByDeviceId, findCameraView, insertCamera } from '../cameras';
import type { ViewDependencies } from '../pictures';
import { trySendCommand } from './gatewayCommands';
import { deletePairing, findOpenPairing, lockDevice, type PairingRow } from './pairingQueries';

/** A user's retry replaces their earlier attempt. */
async function reserveDevice(transaction: Database, pairing: PairingRow, now: Date): Promise<void> {
  const { deviceId } = pairing;
  await lockDevice(transaction, deviceId);
  const openPairing = await findOpenPairing(transaction, deviceId, now);
  const isReserved = openPairing !== undefined && openPairing.userId !== pairing.userId;
  if (isReserved || (await findCameraByDeviceId(transaction, deviceId))) {
    throw new ApiError('device_taken', `deviceId "${deviceId}" belongs to another camera`);
  }
  await transaction
    .insertInto('pairings')
    .values(pairing)
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(pairing))
    .execute();
}

/** Returns the pairing's id. The camera is created when the device's first message arrives. */
export async function startPairing(
  dependencies: Dependencies<'database' | 'clock' | 'deviceGateway' | 'logger'>,
  input: PairingInput & { userId: string; locationId: string },
): Promise<string> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const pairing = { ...input, id: randomUUID(), expiresAt: new Date(now.getTime() + PAIRING_TIMEOUT_MS) };
  await database.transaction().execute((transaction) => reserveDevice(transaction, pairing, now));
  const { id, deviceId, simType } = pairing;
  const refusal = await trySendCommand(dependencies, { type: 'pair', requestId: id, deviceId, simType });
  if (refusal) {
    await deletePairing(database, id);
    throw refusal;
  }
  // If the pairing was cancelled meanwhile, its `unpair` may have overtaken `pair`. The job spares a paired device.
  if (!(await findOpenPairing(database, deviceId, now))) {
    await enqueueJob(database, unpairDeviceJob, { deviceId });
  }
  return id;
}

/** Returns the id of the device's camera, which is created first if a pairing awaits the device. */
export async function resolveCameraId(transaction: Database, deviceId: string, now: Date): Promise<string> {
  await lockDevice(transaction, deviceId);
  const camera = await findCameraByDeviceId(transaction, deviceId);
  if (camera) {
    return camera.id;
  }
  const pairing = await findOpenPairing(transaction, deviceId, now);
  // The deletion fails if the pairing's location or user is deleted at the same time.
  if (!pairing || !(await deletePairing(transaction, pairing.id))) {
    throw new ApiError('device_unknown', `deviceId "${deviceId}" is not paired`);
  }
  const { id, locationId, name, simType } = pairing;
  return insertCamera(transaction, { id, locationId, name, simType, deviceId, kind: 'own' }, now);
}

export async function getPairingView(
  dependencies: ViewDependencies,
  userId: string,
  id: string,
): Promise<Pairing> {
  // In this order, a pairing that completes between the two queries is found by the second.
  const pairing = await dependencies.database
    .selectFrom('pairings')
    .select('expiresAt')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (pairing) {
    return { id, state: pairing.expiresAt > dependencies.clock.now() ? 'pending' : 'timedOut', camera: null };
  }
  const camera = await findCameraView(dependencies, userId, id);
  if (!camera) {
    throw createNotFoundError();
  }
  return { id, state: 'paired', camera };
}
