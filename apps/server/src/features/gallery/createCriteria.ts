import type { PictureFilter } from '@trail-camera/contract/gallery';
import { sql } from 'kysely';
import type { MatchCriteria } from './selectMatches';

/** A location of `filter` that is not among `memberLocationIds` matches nothing. */
export function getFilteredLocationIds(
  memberLocationIds: string[],
  { locationIds }: PictureFilter,
): string[] {
  return memberLocationIds.filter((id) => locationIds.length === 0 || locationIds.includes(id));
}

export function createCriteria(
  userId: string,
  memberLocationIds: string[],
  filter: PictureFilter,
): MatchCriteria {
  return {
    ...filter,
    userId,
    locationIds: sql`${getFilteredLocationIds(memberLocationIds, filter)}::uuid[]`,
    speciesCodes: filter.speciesCodes.length > 0 ? sql`${filter.speciesCodes}::text[]` : null,
  };
}
