import type { CameraKind, SimType } from '@trail-camera/contract/cameras';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createMailbox } from '../mailboxes';

type NewCamera = {
  id?: string;
  locationId: string;
  name: string;
  kind: CameraKind;
  deviceId?: string;
  simType?: SimType;
};

/** Returns the new camera's id. */
export async function insertCamera(transaction: Database, camera: NewCamera, now: Date): Promise<string> {
  const { id } = await transaction
    .insertInto('cameras')
    .values({ ...camera, status: camera.kind === 'manual' ? null : 'waiting', createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (camera.kind === 'foreign') {
    await createMailbox(transaction, id);
  }
  await publishChange(transaction, { locationId: camera.locationId }, { type: 'camera', id });
  return id;
}

/** Runs `insertCamera` in a transaction of its own. */
export function createCamera(
  { database, clock }: Dependencies<'database' | 'clock'>,
  camera: NewCamera,
): Promise<string> {
  return database.transaction().execute((transaction) => insertCamera(transaction, camera, clock.now()));
}
