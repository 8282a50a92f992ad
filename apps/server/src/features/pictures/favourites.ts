import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { PictureRow } from './queries';

export async function addFavourite(database: Database, userId: string, picture: PictureRow): Promise<void> {
  const { id, locationId, effectiveCapturedAt } = picture;
  await database
    .insertInto('favourites')
    .values({ pictureId: id, userId, locationId, effectiveCapturedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await publishChange(database, { userId }, { type: 'picture', id });
}

export async function removeFavourite(database: Database, userId: string, { id }: PictureRow): Promise<void> {
  await database.deleteFrom('favourites').where('pictureId', '=', id).where('userId', '=', userId).execute();
  await publishChange(database, { userId }, { type: 'picture', id });
}
