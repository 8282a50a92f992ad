import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { PictureRow } from './queries';

const SPECIES_TABLE_BY_LIST = { favourites: 'favouriteSpecies', pictureShares: 'shareSpecies' } as const;

/** Rewrites the picture's species for each user who has it in `list`. The caller holds the picture's lock. */
export async function copySpeciesToList(
  transaction: Database,
  list: keyof typeof SPECIES_TABLE_BY_LIST,
  pictureId: string,
): Promise<void> {
  const speciesTable = SPECIES_TABLE_BY_LIST[list];
  // Locking the list's rows first keeps their deletion from deadlocking with the next two statements.
  await transaction
    .selectFrom(list)
    .select('userId')
    .where('pictureId', '=', pictureId)
    .forKeyShare()
    .execute();
  await transaction.deleteFrom(speciesTable).where('pictureId', '=', pictureId).execute();
  await sql`
    insert into ${sql.table(speciesTable)}
    select user_id, picture_species.*
    from ${sql.table(list)} join picture_species using (picture_id)
    where picture_id = ${pictureId}
  `.execute(transaction);
}

/**
 * Updates what derives from the picture's `pictureSpecies` rows, after they changed or were deleted.
 * A picture that nobody has starred or shared costs one statement. The caller holds the picture's lock.
 */
export async function propagateSpeciesChange(
  transaction: Database,
  { id, locationId, cameraId, effectiveCapturedAt }: PictureRow,
): Promise<void> {
  const { isFavourite, isShared } = await transaction
    .insertInto('activityChanges')
    .values({ locationId, cameraId, capturedAt: effectiveCapturedAt })
    .returning([
      sql<boolean>`exists (select from favourites where picture_id = ${id})`.as('isFavourite'),
      sql<boolean>`exists (select from picture_shares where picture_id = ${id})`.as('isShared'),
    ])
    .executeTakeFirstOrThrow();
  if (isFavourite) {
    await copySpeciesToList(transaction, 'favourites', id);
  }
  if (isShared) {
    await copySpeciesToList(transaction, 'pictureShares', id);
  }
}
