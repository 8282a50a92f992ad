import { MAX_SEQUENCE_GAP_MS } from '@trail-camera/contract/sequences';
import { EMPTY_SPECIES_CODE, SPECIES } from '@trail-camera/contract/species';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

export type ActivityScope = { locationIds: string[]; from: Date; to: Date };

/** The sequences that share a location, a local starting hour and a set of species. */
export type SequenceGroup = {
  locationId: string;
  hour: number;
  speciesCodes: string[];
  sequenceCount: number;
};

// Listing the codes lets the index bound the period; `<> 'empty'` would scan a location's whole history.
const SUBJECT_SPECIES_CODES = SPECIES.map(({ code }) => code).filter((code) => code !== EMPTY_SPECIES_CODE);

/** Forms the sequences within `scope` as the contract's `groupIntoSequences` does, and counts them. */
export async function listSequenceGroups(
  database: Database,
  { locationIds, from, to }: ActivityScope,
): Promise<SequenceGroup[]> {
  const { rows } = await sql<SequenceGroup>`
    with sightings as (
      select location_id, camera_id, species_code, effective_captured_at as captured_at,
        lag(effective_captured_at) over (
          partition by location_id, camera_id order by effective_captured_at
        ) as previous_captured_at
      from picture_species
      where location_id = any(${locationIds}) and effective_captured_at between ${from} and ${to}
        and species_code = any(${SUBJECT_SPECIES_CODES})
    ),
    sequence_members as (
      select location_id, camera_id, species_code,
        max(captured_at) filter (
          where previous_captured_at is null
            or captured_at - previous_captured_at > make_interval(secs => ${MAX_SEQUENCE_GAP_MS / 1000})
        ) over (partition by location_id, camera_id order by captured_at) as started_at
      from sightings
    ),
    sequences as (
      select location_id, started_at, array_agg(distinct species_code) as species_codes
      from sequence_members
      group by location_id, camera_id, started_at
    )
    select location_id, species_codes, extract(hour from started_at at time zone timezone)::int as hour,
      count(*)::int as sequence_count
    from sequences
    join locations on locations.id = location_id
    group by location_id, species_codes, hour
  `.execute(database);
  return rows;
}
