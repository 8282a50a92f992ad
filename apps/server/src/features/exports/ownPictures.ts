import type { Detection } from '@trail-camera/contract/detections';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import type { PictureRow } from '../pictures';

const PAGE_SIZE = 200;

const PICTURE_COLUMNS = [
  'effectiveCapturedAt',
  'isNight',
  'temperatureC',
  'analysisState',
  'originalKey',
  'hdKey',
  'videoKey',
] as const;

type OwnLocation = { id: string; name: string; lat: number; lng: number; timezone: string };

type PageRow = Pick<PictureRow, 'id' | (typeof PICTURE_COLUMNS)[number]> & {
  cameraName: string | null;
  isFavourite: boolean;
  detections: Omit<Detection, 'id' | 'isCorrected'>[];
};

export type OwnPicture = PageRow & { location: OwnLocation };

function listPage(
  database: Database,
  userId: string,
  locationId: string,
  after?: PageRow,
): Promise<PageRow[]> {
  const page = database
    .selectFrom('pictures')
    .leftJoin('cameras', 'cameras.id', 'pictures.cameraId')
    .select(['pictures.id', 'cameras.name as cameraName', ...PICTURE_COLUMNS])
    .select(({ exists, selectFrom }) => [
      exists(
        selectFrom('favourites')
          .select('userId')
          .whereRef('pictureId', '=', 'pictures.id')
          .where('userId', '=', userId),
      )
        .$castTo<boolean>()
        .as('isFavourite'),
      jsonArrayFrom(
        selectFrom('detections')
          .select(['speciesCode', 'modelSpeciesCode', 'confidence', 'box'])
          .whereRef('pictureId', '=', 'pictures.id')
          .orderBy('confidence', 'desc'),
      ).as('detections'),
    ])
    .where('pictures.locationId', '=', locationId)
    .orderBy('effectiveCapturedAt')
    .orderBy('pictures.id')
    .limit(PAGE_SIZE);
  if (!after) {
    return page.execute();
  }
  return page
    .where(sql<boolean>`(effective_captured_at, pictures.id) > (${after.effectiveCapturedAt}, ${after.id})`)
    .execute();
}

/** Yields the pictures at the locations that `userId` owns, oldest first, holding one page in memory. */
export async function* readOwnPictures(database: Database, userId: string): AsyncGenerator<OwnPicture> {
  const locations = await database
    .selectFrom('locations')
    .innerJoin('memberships', 'memberships.locationId', 'locations.id')
    .select(['id', 'name', 'lat', 'lng', 'timezone'])
    .where('memberships.userId', '=', userId)
    .where('role', '=', 'owner')
    .orderBy('name')
    .execute();
  for (const location of locations) {
    let page: PageRow[] = [];
    do {
      page = await listPage(database, userId, location.id, page.at(-1));
      yield* page.map((row) => ({ ...row, location }));
    } while (page.length === PAGE_SIZE);
  }
}
