import { COUNT_CAP, type PictureCounts, type PictureFilter } from '@trail-camera/contract/gallery';
import { SPECIES } from '@trail-camera/contract/species';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { listMemberLocationIds } from '../access';
import { createCriteria, getFilteredLocationIds } from './createCriteria';
import { type MatchCriteria, selectMatches } from './selectMatches';

type CountQuery = RawBuilder<{ key: string; count: number }>;

const SPECIES_CODES = SPECIES.map((species) => species.code);

function selectCappedCount(criteria: MatchCriteria): RawBuilder<unknown> {
  return sql`(
    select least(count(distinct picture_id), ${COUNT_CAP})::integer from (${selectMatches(criteria, COUNT_CAP)}) as matches
  )`;
}

function selectCountsByLocation(criteria: MatchCriteria, locationIds: string[]): CountQuery {
  const count = selectCappedCount({ ...criteria, locationIds: sql`array[key]` });
  return sql`select key, ${count} as count from unnest(${locationIds}::uuid[]) as key`;
}

function selectCountsBySpecies(criteria: MatchCriteria): CountQuery {
  // With one species no picture repeats, so the scans can stop as soon as the cap is reached.
  const matches = selectMatches({ ...criteria, speciesCodes: sql`array[key]` }, COUNT_CAP);
  return sql`
    select key, (select count(*)::integer from (${matches} limit ${COUNT_CAP}) as matches) as count
    from unnest(${SPECIES_CODES}::text[]) as key
  `;
}

async function getCountByKey(database: Database, query: CountQuery): Promise<Record<string, number>> {
  const { rows } = await query.execute(database);
  return Object.fromEntries(rows.filter((row) => row.count > 0).map((row) => [row.key, row.count]));
}

export async function getPictureCounts(
  database: Database,
  userId: string,
  filter: PictureFilter,
): Promise<PictureCounts> {
  const memberLocationIds = await listMemberLocationIds(database, userId);
  const criteria = createCriteria(userId, memberLocationIds, filter);
  const [countBySpeciesCode, countByLocationId] = await Promise.all([
    getCountByKey(database, selectCountsBySpecies(criteria)),
    getCountByKey(database, selectCountsByLocation(criteria, memberLocationIds)),
  ]);
  const matchCount = getFilteredLocationIds(memberLocationIds, filter).reduce(
    (sum, id) => sum + (countByLocationId[id] ?? 0),
    0,
  );
  return { totalCount: Math.min(matchCount, COUNT_CAP), countBySpeciesCode, countByLocationId };
}
