import type { Location } from '@trail-camera/contract/locations';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import { createNotFoundError } from '../../http/apiError';
import { getPictureViewsById, type ViewDependencies } from '../pictures';

/** Returns the locations that `userId` is a member of, or only `locationId`. */
export async function listLocationViews(
  dependencies: ViewDependencies,
  userId: string,
  locationId?: string,
): Promise<Location[]> {
  const query = dependencies.database
    .selectFrom('locations')
    .innerJoin('memberships', 'memberships.locationId', 'locations.id')
    .select(['locations.id', 'name', 'lat', 'lng', 'note', 'timezone', 'role'])
    .select(({ selectFrom }) =>
      selectFrom('pictureSpecies')
        .select('pictureId')
        .whereRef('pictureSpecies.locationId', '=', 'locations.id')
        .where('speciesCode', '!=', EMPTY_SPECIES_CODE)
        .orderBy('effectiveCapturedAt', 'desc')
        .limit(1)
        .as('latestPictureId'),
    )
    .where('memberships.userId', '=', userId)
    .orderBy('name');
  const rows = await (locationId ? query.where('locations.id', '=', locationId) : query).execute();
  const pictureById = await getPictureViewsById(
    dependencies,
    userId,
    rows.flatMap((row) => row.latestPictureId ?? []),
  );
  return rows.map(({ latestPictureId, ...location }) => ({
    ...location,
    latestPicture: pictureById.get(latestPictureId ?? '') ?? null,
  }));
}

export async function findLocationView(
  dependencies: ViewDependencies,
  userId: string,
  locationId: string,
): Promise<Location | undefined> {
  const [location] = await listLocationViews(dependencies, userId, locationId);
  return location;
}

export async function getLocationView(
  dependencies: ViewDependencies,
  userId: string,
  locationId: string,
): Promise<Location> {
  const location = await findLocationView(dependencies, userId, locationId);
  if (!location) {
    throw createNotFoundError();
  }
  return location;
}
