import { MAX_SEQUENCE_GAP_MS } from '@trail-camera/contract/sequences';
import { type RawBuilder, sql } from 'kysely';

export type Fragment = RawBuilder<unknown>;

export const MAX_SEQUENCE_GAP = sql`make_interval(secs => ${sql.lit(MAX_SEQUENCE_GAP_MS / 1000)})`;

// In hours, because the length of '7 days' depends on the session's time zone.
const WEEK = sql`interval '168 hours'`;

/** Weeks are counted from the Unix epoch. They only set a summary's size, and no count depends on them. */
export function getWeekStart(time: Fragment): Fragment {
  return sql`date_bin(${WEEK}, ${time}, timestamptz 'epoch')`;
}

/**
 * Selects `location_id`, `camera_id` and `period` for each week that has a row in `changes`. The period
 * reaches one gap into both neighbouring weeks, whose sequences the change can extend. A change without a
 * time has an unbounded period.
 */
export function selectChangedPeriods(changes: Fragment): Fragment {
  return sql`
    select location_id, camera_id,
      tstzrange(week_start - ${MAX_SEQUENCE_GAP}, week_start + ${WEEK} + ${MAX_SEQUENCE_GAP}, '[]') as period
    from (
      select distinct location_id, camera_id, ${getWeekStart(sql`captured_at`)} as week_start from ${changes}
    ) as weeks
  `;
}

/** The period of a row of `activity_summaries`. */
export const SUMMARY_PERIOD = sql`tstzrange(first_captured_at, last_captured_at, '[]')`;
