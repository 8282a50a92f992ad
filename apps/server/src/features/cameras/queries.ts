import type { Permission } from '@trail-camera/contract/permissions';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';
import { requirePermission } from '../access';

export type CameraRow = Selectable<Tables['cameras']>;

export function findCamera(database: Database, cameraId: string): Promise<CameraRow | undefined> {
  return database.selectFrom('cameras').selectAll().where('id', '=', cameraId).executeTakeFirst();
}

export function findCameraByDeviceId(database: Database, deviceId: string): Promise<CameraRow | undefined> {
  return database.selectFrom('cameras').selectAll().where('deviceId', '=', deviceId).executeTakeFirst();
}

export async function getCamera(database: Database, cameraId: string): Promise<CameraRow> {
  const camera = await findCamera(database, cameraId);
  if (!camera) {
    throw createNotFoundError();
  }
  return camera;
}

/** Returns the camera if `userId` has `permission` at its location. */
export async function getAuthorizedCamera(
  database: Database,
  userId: string,
  cameraId: string,
  permission: Permission,
): Promise<CameraRow> {
  const camera = await getCamera(database, cameraId);
  await requirePermission(database, userId, camera.locationId, permission);
  return camera;
}

/** Returns the zone in which the camera's clock is read, which is that of its location. */
export async function getCameraTimezone(database: Database, { locationId }: CameraRow): Promise<string> {
  const { timezone } = await database
    .selectFrom('locations')
    .select('timezone')
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow();
  return timezone;
}

/** Serializes the transactions that concern one camera. Rows that reference it can still be inserted. */
export function lockCamera(transaction: Database, cameraId: string): Promise<CameraRow | undefined> {
  return transaction
    .selectFrom('cameras')
    .selectAll()
    .where('id', '=', cameraId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
