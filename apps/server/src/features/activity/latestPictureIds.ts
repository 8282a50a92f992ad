import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ActivityScope } from './sequenceCounts';

/** Returns, for each location in `scope`, the id of its newest picture that shows one of `speciesCodes`. */
export async function listLatestPictureIds(
  database: Database,
  { locationIds, from, to }: ActivityScope,
  speciesCodes: string[],
): Promise<string[]> {
  // One index probe per location and species, however many pictures there are.
  const { rows } = await sql<{ pictureId: string }>`
    select distinct on (scope.location_id) picture_id
    from unnest(${locationIds}::uuid[]) as scope (location_id)
    cross join unnest(${speciesCodes}::text[]) as selection (species_code)
    cross join lateral (
      select picture_id, effective_captured_at
      from picture_species
      where location_id = scope.location_id and species_code = selection.species_code
        and effective_captured_at between ${from} and ${to}
      order by effective_captured_at desc
      limit 1
    ) as latest
    order by scope.location_id, effective_captured_at desc
  `.execute(database);
  return rows.map((row) => row.pictureId);
}
