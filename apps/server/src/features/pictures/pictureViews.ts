import type { Picture } from '@trail-camera/contract/pictures';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/apiError';
import { createMediaFile } from './fileUrls';
import type { PictureRow } from './queries';

export type ViewDependencies = Dependencies<'database' | 'settings' | 'clock'>;

type ViewRow = PictureRow & Pick<Picture, 'cameraName' | 'detections' | 'isFavourite' | 'share'>;

function listViewRows(database: Database, userId: string, pictureIds: string[]): Promise<ViewRow[]> {
  return database
    .selectFrom('pictures')
    .innerJoin('memberships', 'memberships.locationId', 'pictures.locationId')
    .leftJoin('cameras', 'cameras.id', 'pictures.cameraId')
    .selectAll('pictures')
    .select(({ selectFrom, exists }) => [
      'cameras.name as cameraName',
      jsonArrayFrom(
        selectFrom('detections')
          .select(['detections.id', 'speciesCode', 'modelSpeciesCode', 'confidence', 'box', 'isCorrected'])
          .whereRef('pictureId', '=', 'pictures.id')
          .orderBy('confidence', 'desc')
          .orderBy('detections.id'),
      ).as('detections'),
      exists(
        selectFrom('favourites')
          .select('pictureId')
          .whereRef('pictureId', '=', 'pictures.id')
          .where('favourites.userId', '=', userId),
      )
        .$castTo<boolean>()
        .as('isFavourite'),
      jsonObjectFrom(
        selectFrom('pictureShares')
          .innerJoin('users', 'users.id', 'senderId')
          .select(['users.displayName as senderName', 'note'])
          .whereRef('pictureId', '=', 'pictures.id')
          .where('pictureShares.userId', '=', userId),
      ).as('share'),
    ])
    .where('memberships.userId', '=', userId)
    .where('pictures.id', '=', sql<string>`any(${pictureIds})`)
    .execute();
}

function createPictureView(dependencies: ViewDependencies, userId: string, row: ViewRow): Picture {
  return {
    id: row.id,
    locationId: row.locationId,
    cameraId: row.cameraId,
    cameraName: row.cameraName,
    source: row.source,
    capturedAt: (row.reportedCapturedAt ?? row.receivedAt).toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    effectiveCapturedAt: row.effectiveCapturedAt.toISOString(),
    width: row.width,
    height: row.height,
    isNight: row.isNight,
    temperatureC: row.temperatureC,
    analysisState: row.analysisState,
    detections: row.detections,
    hdState: row.hdState,
    videoState: row.videoState,
    isFavourite: row.isFavourite,
    share: row.share,
    files: {
      thumbnail: createMediaFile(dependencies, userId, row, 'thumbnail'),
      preview: createMediaFile(dependencies, userId, row, 'preview'),
      hd: createMediaFile(dependencies, userId, row, 'hd'),
      video: createMediaFile(dependencies, userId, row, 'video'),
    },
  };
}

/** Returns the pictures as `userId` sees them. Those outside the user's memberships are left out. */
export async function getPictureViewsById(
  dependencies: ViewDependencies,
  userId: string,
  pictureIds: string[],
): Promise<Map<string, Picture>> {
  const rows = await listViewRows(dependencies.database, userId, pictureIds);
  return new Map(rows.map((row) => [row.id, createPictureView(dependencies, userId, row)]));
}

export async function findPictureView(
  dependencies: ViewDependencies,
  userId: string,
  pictureId: string,
): Promise<Picture | undefined> {
  const [row] = await listViewRows(dependencies.database, userId, [pictureId]);
  return row && createPictureView(dependencies, userId, row);
}

export async function getPictureView(
  dependencies: ViewDependencies,
  userId: string,
  pictureId: string,
): Promise<Picture> {
  const picture = await findPictureView(dependencies, userId, pictureId);
  if (!picture) {
    throw createNotFoundError();
  }
  return picture;
}
