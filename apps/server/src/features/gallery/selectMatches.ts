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

/** Each is indexed by location or camera, then by time. `bySpecies` has a row per picture and species. */
const SOURCES = {
  all: { byPicture: sql`(select id as picture_id, * from pictures)`, bySpecies: sql`picture_species` },
  favourites: { byPicture: sql`favourites`, bySpecies: sql`favourite_species` },
  shares: { byPicture: sql`picture_shares`, bySpecies: sql`share_species` },
};

function chooseSource({ speciesCodes, favouritesOnly, sharedWithMeOnly }: MatchCriteria): Fragment {
  const unsharedSource = favouritesOnly ? SOURCES.favourites : SOURCES.all;
  const source = sharedWithMeOnly ? SOURCES.shares : unsharedSource;
  return speciesCodes ? source.bySpecies : source.byPicture;
}

/** Not indexed: a scan skips the index entries of other hours until it has enough matches. */
function createHourCondition(hours: number[]): Fragment {
  const timezone = sql`(select timezone from locations where id = scan_location.id)`;
  const hour = sql`date_part('hour', effective_captured_at at time zone ${timezone})::integer`;
  // With `= any`, the planner would expect few matches, and read and sort all of the location's pictures.
  return sql`array_position(${hours}::integer[], ${hour}) is not null`;
}

function createCondition(criteria: MatchCriteria): Fragment {
  const { userId, speciesCodes, cameraId, favouritesOnly, sharedWithMeOnly, from, to, hours, before } =
    criteria;
  const conditions = [
    sql`location_id = scan_location.id`,
    speciesCodes && sql`species_code = scan_species.code`,
    cameraId && sql`camera_id = ${cameraId}`,
    (favouritesOnly || sharedWithMeOnly) && sql`user_id = ${userId}`,
    favouritesOnly &&
      sharedWithMeOnly &&
      sql`exists (select from favourites where picture_id = source.picture_id and user_id = ${userId})`,
    from && sql`effective_captured_at >= ${new Date(from)}`,
    to && sql`effective_captured_at < ${new Date(to)}`,
    hours.length > 0 && createHourCondition(hours),
    before && sql`(effective_captured_at, picture_id) < (${new Date(before.capturedAt)}, ${before.id})`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

/**
 * Selects `picture_id` and `effective_captured_at` with one index scan per location, or per location and
 * species. Each scan yields its newest `rowsPerScan` matches, so the cost does not grow with the gallery.
 * The result is unordered, and repeats a picture that shows several of the species.
 */
export function selectMatches(criteria: MatchCriteria, rowsPerScan: number): Fragment {
  const { locationIds, speciesCodes } = criteria;
  return sql`
    select scan.*
    from unnest(${locationIds}) as scan_location (id)
    ${speciesCodes ? sql`cross join unnest(${speciesCodes}) as scan_species (code)` : sql``}
    cross join lateral (
      select picture_id, effective_captured_at
      from ${chooseSource(criteria)} as source
      where ${createCondition(criteria)}
      order by effective_captured_at desc, picture_id desc
      limit ${rowsPerScan}
    ) as scan
  `;
}
