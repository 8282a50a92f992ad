import type { Picture } from '@trail-camera/contract/pictures';
import { type RawBuilder, sql } from 'kysely';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { getPictureViewsById, type ViewDependencies } from './pictureViews';
import type { PictureRow } from './queries';

/** The predicate of the partial indexes on `pictures`. */
const HAS_SUBJECT = sql`not is_empty and analysis_state <> 'queued'`;
/** A camera that was moved starts anew: its earlier pictures stay at their location. */
const IS_FROM_CAMERA = sql`camera_id = cameras.id and location_id = cameras.location_id`;

function selectNewestId(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select id from pictures where ${condition} order by effective_captured_at desc, id desc limit 1)`;
}

const SELECT_BY_SCOPE = {
  location: sql`
    select id, ${selectNewestId(sql`location_id = locations.id and ${HAS_SUBJECT}`)} as picture_id from locations
  `,
  camera: sql`
    select id, coalesce(
      ${selectNewestId(sql`${IS_FROM_CAMERA} and ${HAS_SUBJECT}`)},
      ${selectNewestId(IS_FROM_CAMERA)}
    ) as picture_id from cameras
  `,
};

/**
 * Returns the newest analysed, non-empty picture by location id or camera id. A camera that has none gets
 * its newest picture of any kind, which still shows what it looks at.
 */
export async function getLatestPictureViews(
  dependencies: ViewDependencies,
  userId: string,
  scope: keyof typeof SELECT_BY_SCOPE,
  ids: string[],
): Promise<Map<string, Picture>> {
  const query = sql<{
    id: string;
    pictureId: string | null;
  }>`${SELECT_BY_SCOPE[scope]} where id = any(${ids})`;
  const { rows } = await query.execute(dependencies.database);
  const pictureById = await getPictureViewsById(
    dependencies,
    userId,
    rows.flatMap((row) => row.pictureId ?? []),
  );
  return new Map(
    rows.flatMap(({ id, pictureId }) => {
      const picture = pictureId ? pictureById.get(pictureId) : undefined;
      return picture ? [[id, picture]] : [];
    }),
  );
}

/** Announces what summarises `picture`: the latest picture of its location and camera, and the activity. */
export async function publishSummaryChanges(
  database: Database,
  { locationId, cameraId }: PictureRow,
): Promise<void> {
  await publishChange(
    database,
    { locationId },
    { type: 'location', id: locationId },
    { type: 'camera', id: cameraId },
    { type: 'resource', resource: 'activity' },
  );
}
