import type { Selectable, Updateable } from 'kysely';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';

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
