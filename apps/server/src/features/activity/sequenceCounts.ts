import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectChangedPeriods, SUMMARY_PERIOD } from './periods';
import { createHourArray, selectSummaries } from './selectSummaries';

export type ActivityScope = { locationIds: string[]; from: Date; to: Date };

export type SequenceCounts = {
  locationId: string;
  speciesCode: string;
  sequenceCount: number;
  /** Null except for the selected species. */
  sequenceCountByHour: number[] | null;
};

/**
 * Counts the sequences within `scope` per location and species, `ANY_ANIMAL_CODE` included. Reads pictures
 * only for the weeks that changed since their summary, and for those that an end of the period cuts.
 */
export async function listSequenceCounts(
  database: Database,
  { locationIds, from, to }: ActivityScope,
  selectedCode: string,
): Promise<SequenceCounts[]> {
  const scopePeriod = sql`tstzrange(${from}, ${to}, '[]')`;
  const { rows } = await sql<SequenceCounts>`
    with changes as (select * from activity_changes where location_id = any(${locationIds})),
    changed_periods as (${selectChangedPeriods(sql`changes`)}),
    stored as (
      select activity_summaries.*,
        first_captured_at >= ${from} and last_captured_at <= ${to}
          and (changed.periods && ${SUMMARY_PERIOD}) is not true as is_usable
      from activity_summaries
      left join (
        select location_id, range_agg(period) as periods from changed_periods group by location_id
      ) as changed using (location_id)
      where location_id = any(${locationIds}) and last_captured_at >= ${from} and first_captured_at <= ${to}
    ),
    periods as (
      select location_id, camera_id, period * ${scopePeriod} as period from changed_periods
      union
      select location_id, camera_id, ${SUMMARY_PERIOD} * ${scopePeriod} from stored where not is_usable
    ),
    summaries as (
      select location_id, species_code, sequence_count, sequence_count_by_hour from stored where is_usable
      union all
      select location_id, species_code, sequence_count, sequence_count_by_hour
      from (${selectSummaries(sql`periods`)}) as computed
    )
    select location_id, species_code, sum(sequence_count)::integer as sequence_count,
      ${createHourArray((hour) => sql`sum(sequence_count_by_hour[${sql.lit(hour + 1)}])`)} as sequence_count_by_hour
    from summaries where species_code = ${selectedCode}
    group by location_id, species_code
    union all
    select location_id, species_code, sum(sequence_count)::integer, null
    from summaries where species_code <> ${selectedCode}
    group by location_id, species_code
  `.execute(database);
  return rows;
}
