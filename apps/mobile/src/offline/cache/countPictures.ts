import { COUNT_CAP, type PictureCounts, type PictureFilter } from '@trail-camera/contract/gallery';
import type { Cache } from './Cache';
import { buildPictureCondition } from './pictureConditions';

function countByKey(
  cache: Cache,
  keySql: string,
  fromSql: string,
  filter: Partial<PictureFilter>,
): Record<string, number> {
  const { sql, parameters } = buildPictureCondition(filter);
  const rows = cache.database.getAllSync<{ group_key: string; row_count: number }>(
    `SELECT ${keySql} AS group_key, MIN(COUNT(*), ?) AS row_count FROM ${fromSql} WHERE ${sql} GROUP BY 1`,
    [COUNT_CAP, ...parameters],
  );
  return Object.fromEntries(rows.map((row) => [row.group_key, row.row_count]));
}

/** The counterpart of `GET /pictures/counts` for the cached pictures. */
export function countPictures(cache: Cache, filter: Partial<PictureFilter>): PictureCounts {
  return {
    totalCount: cache.pictures.listIds(filter, {}, COUNT_CAP).length,
    countBySpeciesCode: countByKey(cache, 'species.value', 'pictures, json_each(species_codes) AS species', {
      ...filter,
      speciesCodes: [],
    }),
    countByLocationId: countByKey(cache, 'location_id', 'pictures', { ...filter, locationIds: [] }),
  };
}
