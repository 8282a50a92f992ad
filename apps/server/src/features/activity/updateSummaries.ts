import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectChangedPeriods, SUMMARY_PERIOD } from './periods';
import { selectSummaries } from './selectSummaries';

async function updateLocationSummaries(transaction: Database, locationId: string): Promise<void> {
  // A concurrent run would not see the summaries that this one inserts, and would repeat them.
  await transaction
    .selectFrom('locations')
    .select('id')
    .where('id', '=', locationId)
    .forNoKeyUpdate()
    .execute();
  // One statement has one snapshot, so it deletes exactly the changes whose pictures it reads.
  await sql`
    with changes as (delete from activity_changes where location_id = ${locationId} returning *),
    changed_periods as (${selectChangedPeriods(sql`changes`)}),
    outdated_periods as (
      delete from activity_summaries
      where location_id = ${locationId} and ${SUMMARY_PERIOD} && (select range_agg(period) from changed_periods)
      returning location_id, camera_id, ${SUMMARY_PERIOD} as period
    ),
    periods as (select * from changed_periods union select * from outdated_periods)
    insert into activity_summaries ${selectSummaries(sql`periods`)}
  `.execute(transaction);
}

/** Replaces the summaries that `activity_changes` outdates. Activity is exact without this, only slower. */
export async function updateActivitySummaries(database: Database): Promise<void> {
  const locations = await database.selectFrom('activityChanges').select('locationId').distinct().execute();
  for (const { locationId } of locations) {
    await database.transaction().execute((transaction) => updateLocationSummaries(transaction, locationId));
  }
}
