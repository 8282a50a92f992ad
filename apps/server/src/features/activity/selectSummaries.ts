import { ANIMAL_SPECIES_CODES, HOURS_PER_DAY } from '@trail-camera/contract/activity';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import { sql } from 'kysely';
import { type Fragment, getWeekStart, MAX_SEQUENCE_GAP } from './periods';

/** In place of a species code: the sequences that show any of `ANIMAL_SPECIES_CODES`, each counted once. */
export const ANY_ANIMAL_CODE = '*';

/** Returns an SQL array of integers with one element per hour of the day. */
export function createHourArray(createElement: (hour: number) => Fragment): Fragment {
  return sql`array[${sql.join(Array.from({ length: HOURS_PER_DAY }, (_, hour) => createElement(hour)))}]::integer[]`;
}

function selectSightings(periods: Fragment): Fragment {
  // The subqueries keep the planner to index scans: it cannot estimate how few pictures a period has.
  return sql`
    select location_id, camera_id, species_code, captured_at
    from (
      select location_id, camera_id, unnest(range_agg(period)) as period
      from ${periods} group by location_id, camera_id
    ) as merged
    cross join lateral (
      select effective_captured_at as captured_at,
        unnest(array(
          select species_code from picture_species
          where picture_id = pictures.id and species_code <> ${EMPTY_SPECIES_CODE}
        )) as species_code
      from pictures
      where location_id = merged.location_id and camera_id = merged.camera_id
        and effective_captured_at between lower(period) and upper(period)
    ) as sightings
  `;
}

/** Forms sequences as the contract's `groupIntoSequences` does. */
function selectSequences(periods: Fragment): Fragment {
  const cameraOrder = sql`(partition by location_id, camera_id order by captured_at)`;
  return sql`
    with sightings as (
      select *, captured_at - lag(captured_at) over ${cameraOrder} as gap
      from (${selectSightings(periods)}) as sightings
    ),
    members as (
      select *,
        max(captured_at) filter (where gap is null or gap > ${MAX_SEQUENCE_GAP}) over ${cameraOrder} as started_at
      from sightings
    )
    select location_id, camera_id, started_at, max(captured_at) as ended_at,
      array_agg(distinct species_code) as species_codes
    from members
    group by location_id, camera_id, started_at
  `;
}

/**
 * Computes rows of `activity_summaries` from the pictures in `periods`, a relation of `location_id`,
 * `camera_id` and `period`. Periods include both ends, and may overlap.
 */
export function selectSummaries(periods: Fragment): Fragment {
  return sql`
    with sequences as (
      select location_id, camera_id,
        min(started_at) over week as first_captured_at,
        max(ended_at) over week as last_captured_at,
        date_part('hour', started_at at time zone timezone) as hour,
        case when species_codes && ${ANIMAL_SPECIES_CODES}::text[]
          then array_append(species_codes, ${ANY_ANIMAL_CODE}) else species_codes
        end as species_codes
      from (${selectSequences(periods)}) as sequences
      join locations on locations.id = location_id
      window week as (partition by location_id, camera_id, ${getWeekStart(sql`started_at`)})
    )
    select location_id, camera_id, first_captured_at, last_captured_at, species_code,
      count(*)::integer as sequence_count,
      ${createHourArray((hour) => sql`count(*) filter (where hour = ${sql.lit(hour)})`)} as sequence_count_by_hour
    from sequences cross join unnest(species_codes) as species_code
    group by location_id, camera_id, first_captured_at, last_captured_at, species_code
  `;
}
