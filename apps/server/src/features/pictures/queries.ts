import type { Permission } from '@trail-camera/contract/permissions';
import { type Selectable, sql, type Updateable } from 'kysely';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';
import { requirePermission } from '../access';

export type PictureRow = Selectable<Tables['pictures']>;

export function findPicture(database: Database, pictureId: string): Promise<PictureRow | undefined> {
  return database.selectFrom('pictures').selectAll().where('id', '=', pictureId).executeTakeFirst();
}

export async function getPicture(database: Database, pictureId: string): Promise<PictureRow> {
  const picture = await findPicture(database, pictureId);
  if (!picture) {
    throw createNotFoundError();
  }
  return picture;
}

/** Returns the picture if `userId` has `permission` at its location, and throws otherwise. */
export async function getPermittedPicture(
  database: Database,
  userId: string,
  pictureId: string,
  permission: Permission,
): Promise<PictureRow> {
  const picture = await getPicture(database, pictureId);
  await requirePermission(database, userId, picture.locationId, permission);
  return picture;
}

/** Makes other writers of the picture, and its deletion, wait until `transaction` ends. */
export function lockPicture(transaction: Database, pictureId: string): Promise<PictureRow | undefined> {
  return transaction
    .selectFrom('pictures')
    .selectAll()
    .where('id', '=', pictureId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Makes other transactions that pass the same `name` wait until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}

/** Updates the row and announces it live. Resolves to undefined if the picture was deleted meanwhile. */
export async function updatePicture(
  database: Database,
  pictureId: string,
  changes: Updateable<Tables['pictures']>,
): Promise<PictureRow | undefined> {
  const picture = await database
    .updateTable('pictures')
    .set(changes)
    .where('id', '=', pictureId)
    .returningAll()
    .executeTakeFirst();
  if (picture) {
    await publishChange(database, { locationId: picture.locationId }, { type: 'picture', id: pictureId });
  }
  return picture;
}
