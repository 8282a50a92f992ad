import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/apiError';
import { lockPicture, type PictureRow } from './queries';
import { copySpeciesToList } from './speciesChanges';

export async function addFavourite(database: Database, userId: string, picture: PictureRow): Promise<void> {
  const { id, locationId, cameraId, effectiveCapturedAt } = picture;
  await database.transaction().execute(async (transaction) => {
    if (!(await lockPicture(transaction, id))) {
      throw createNotFoundError();
    }
    await transaction
      .insertInto('favourites')
      .values({ pictureId: id, userId, locationId, cameraId, effectiveCapturedAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await copySpeciesToList(transaction, 'favourites', id);
    await publishChange(transaction, { userId }, { type: 'picture', id });
  });
}

export async function removeFavourite(database: Database, userId: string, { id }: PictureRow): Promise<void> {
  await database.deleteFrom('favourites').where('pictureId', '=', id).where('userId', '=', userId).execute();
  await publishChange(database, { userId }, { type: 'picture', id });
}
