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
import { listSequenceGroups, type SequenceGroup } from './sequenceGroups';

function countSequences(
  groups: SequenceGroup[],
  isMatch: (group: SequenceGroup) => boolean = () => true,
): number {
  return groups.filter(isMatch).reduce((sum, group) => sum + group.sequenceCount, 0);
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

  const [allGroups, latestPictureIds] = await Promise.all([
    listSequenceGroups(database, scope),
    listLatestPictureIds(database, scope, speciesCodes),
  ]);
  const latestPictureById = await getPictureViewsById(dependencies, userId, latestPictureIds);
  const groups = allGroups.filter((group) => group.speciesCodes.some((code) => speciesCodes.includes(code)));

  return {
    from: from.toISOString(),
    to: to.toISOString(),
    sequenceCount: countSequences(groups),
    sequenceCountByHour: Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
      countSequences(groups, (group) => group.hour === hour),
    ),
    locations: rankByCount(
      [...latestPictureById.values()].map((latestPicture) => ({
        locationId: latestPicture.locationId,
        sequenceCount: countSequences(groups, (group) => group.locationId === latestPicture.locationId),
        latestPicture,
      })),
    ),
    species: rankByCount(
      ANIMAL_SPECIES_CODES.map((speciesCode) => ({
        speciesCode,
        sequenceCount: countSequences(allGroups, (group) => group.speciesCodes.includes(speciesCode)),
      })),
    ),
  };
}
