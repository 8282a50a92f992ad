import type { Picture } from '@trail-camera/contract/pictures';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies';

export type ViewDependencies = Dependencies<'database' | 'settings' | 'clock'>;

/** Returns the pictures as `userId` sees them. Those outside the user's memberships are left out. */
export async function getPictureViewsById(
  { database }: ViewDependencies,
  userId: string,
  pictureIds: string[],
): Promise<Map<string, Picture>> {
  if (pictureIds.length === 0) {
    return new Map();
  }
  const rows = await database
    .selectFrom('pictures')
    .innerJoin('memberships', 'memberships.locationId', 'pictures.locationId')
    .leftJoin('cameras', 'cameras.id', 'pictures.cameraId')
    .selectAll('pictures')
    .select(({ selectFrom }) => [
      'cameras.name as cameraName',
      jsonArrayFrom(
        selectFrom('detections')
          .select(['detections.id', 'speciesCode', 'modelSpeciesCode', 'confidence', 'box', 'isCorrected'])
          .whereRef('pictureId', '=', 'pictures.id'),
      ).as('detections'),
    ])
    .where('memberships.userId', '=', userId)
    .where('pictures.id', 'in', pictureIds)
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...row,
        capturedAt: (row.reportedCapturedAt ?? row.receivedAt).toISOString(),
        receivedAt: row.receivedAt.toISOString(),
        effectiveCapturedAt: row.effectiveCapturedAt.toISOString(),
        isFavourite: false,
        share: null,
        files: { thumbnail: null, preview: null, hd: null, video: null },
      },
    ]),
  );
}

export async function findPictureView(
  dependencies: ViewDependencies,
  userId: string,
  pictureId: string,
): Promise<Picture | undefined> {
  const pictureById = await getPictureViewsById(dependencies, userId, [pictureId]);
  return pictureById.get(pictureId);
}
