import type { PictureFilter } from '@trail-camera/contract/gallery';
import { type RawBuilder, sql } from 'kysely';

type Fragment = RawBuilder<unknown>;

export type MatchCriteria = Omit<PictureFilter, 'locationIds' | 'speciesCodes'> & {
  userId: string;
  /** An SQL array. The caller has checked the user's membership at each location. */
  locationIds: Fragment;
  /** An SQL array, or null for every species. */
  speciesCodes: Fragment | null;
  before?: { capturedAt: string; id: string };
};

/** `rows` is indexed by `location_id`, `effective_captured_at` and `picture_id`. */
type Source = { rows: Fragment; conditions: (Fragment | false)[]; isPerSpecies?: boolean };

function createExistsCondition(table: string, condition: Fragment): Fragment {
  return sql`exists (select from ${sql.table(table)} where picture_id = source.picture_id and ${condition})`;
}

/** Chooses the table with the fewest rows that the filter rejects. */
function chooseSource({
  userId,
  speciesCodes,
  cameraId,
  favouritesOnly,
  sharedWithMeOnly,
}: MatchCriteria): Source {
  const isFromCamera = cameraId !== undefined && sql`camera_id = ${cameraId}`;
  if (favouritesOnly || sharedWithMeOnly) {
    const isOwn = sql`user_id = ${userId}`;
    return {
      rows: sql.table(sharedWithMeOnly ? 'picture_shares' : 'favourites'),
      conditions: [
        isOwn,
        favouritesOnly && sharedWithMeOnly && createExistsCondition('favourites', isOwn),
        // As `exists`, the planner would read all of the camera's pictures.
        isFromCamera && sql`(select ${isFromCamera} from pictures where id = source.picture_id)`,
        speciesCodes !== null &&
          createExistsCondition('picture_species', sql`species_code = any(${speciesCodes})`),
      ],
    };
  }
  if (speciesCodes) {
    return {
      rows: sql`picture_species`,
      conditions: [sql`species_code = scan_species.code`, isFromCamera],
      isPerSpecies: true,
    };
  }
  return { rows: sql`(select id as picture_id, * from pictures)`, conditions: [isFromCamera] };
}

/**
 * Selects `picture_id` and `effective_captured_at` with one index scan per location, or per location and
 * species. Each scan yields its newest `rowsPerScan` matches, so the cost does not grow with the gallery.
 * The result is unordered, and repeats a picture that shows several of the species.
 */
export function selectMatches(criteria: MatchCriteria, rowsPerScan: number | null): Fragment {
  const { locationIds, speciesCodes, from, to, before } = criteria;
  const source = chooseSource(criteria);
  const conditions = [
    sql`location_id = scan_location.id`,
    ...source.conditions,
    from && sql`effective_captured_at >= ${new Date(from)}`,
    to && sql`effective_captured_at < ${new Date(to)}`,
    before && sql`(effective_captured_at, picture_id) < (${new Date(before.capturedAt)}, ${before.id})`,
  ].filter(Boolean);
  return sql`
    select scan.*
    from unnest(${locationIds}) as scan_location (id)
    ${source.isPerSpecies ? sql`cross join unnest(${speciesCodes}) as scan_species (code)` : sql``}
    cross join lateral (
      select picture_id, effective_captured_at
      from ${source.rows} as source
      where ${sql.join(conditions, sql` and `)}
      order by effective_captured_at desc, picture_id desc
      limit ${rowsPerScan}
    ) as scan
  `;
}
