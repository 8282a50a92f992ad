import {
  type Activity,
  type ActivityQuery,
  ANIMAL_SPECIES_CODES,
  HOURS_PER_DAY,
} from '@trail-camera/contract/activity';
import { DateTime } from 'luxon';
import { listMemberLocationIds } from '../access';
import { getPictureViewsById, type ViewDependencies } from '../pictures';
import { listLatestPictureIds } from './latestPictureIds';
import { ANY_ANIMAL_CODE } from './selectSummaries';
import { listSequenceCounts, type SequenceCounts } from './sequenceCounts';

function countSequences(rows: SequenceCounts[]): number {
  return rows.reduce((sum, row) => sum + row.sequenceCount, 0);
}

function rankByCount<Entry extends { sequenceCount: number }>(entries: Entry[]): Entry[] {
  return entries
    .filter((entry) => entry.sequenceCount > 0)
    .sort((first, second) => second.sequenceCount - first.sequenceCount);
}

/** Ids in `query.locationIds` that are outside the user's memberships match nothing. */
export async function getActivity(
  dependencies: ViewDependencies,
  userId: string,
  query: ActivityQuery,
): Promise<Activity> {
  const { database, clock } = dependencies;
  const to = clock.now();
  const from = DateTime.fromJSDate(to, { zone: 'utc' }).minus({ days: query.dayCount }).toJSDate();
  const locationIds = (await listMemberLocationIds(database, userId)).filter(
    (id) => query.locationIds.length === 0 || query.locationIds.includes(id),
  );
  const scope = { locationIds, from, to };
  const speciesCodes = query.speciesCode ? [query.speciesCode] : ANIMAL_SPECIES_CODES;
  const selectedCode = query.speciesCode ?? ANY_ANIMAL_CODE;

  const [allCounts, latestPictureIds] = await Promise.all([
    listSequenceCounts(database, scope, selectedCode),
    listLatestPictureIds(database, scope, speciesCodes),
  ]);
  const latestPictureById = await getPictureViewsById(dependencies, userId, latestPictureIds);
  const selectedCounts = allCounts.filter((row) => row.speciesCode === selectedCode);

  return {
    from: from.toISOString(),
    to: to.toISOString(),
    sequenceCount: countSequences(selectedCounts),
    sequenceCountByHour: Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
      selectedCounts.reduce((sum, row) => sum + (row.sequenceCountByHour?.[hour] ?? 0), 0),
    ),
    locations: rankByCount(
      [...latestPictureById.values()].map((latestPicture) => ({
        locationId: latestPicture.locationId,
        sequenceCount: countSequences(
          selectedCounts.filter((row) => row.locationId === latestPicture.locationId),
        ),
        latestPicture,
      })),
    ),
    species: rankByCount(
      ANIMAL_SPECIES_CODES.map((speciesCode) => ({
        speciesCode,
        sequenceCount: countSequences(allCounts.filter((row) => row.speciesCode === speciesCode)),
      })),
    ),
  };
}
