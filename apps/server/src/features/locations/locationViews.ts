import type { Location } from '@trail-camera/contract/locations';
import { createNotFoundError } from '../../http/apiError';
import { getLatestPictureViews, type ViewDependencies } from '../pictures';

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
    .where('memberships.userId', '=', userId)
    .orderBy('name');
  const rows = await (locationId ? query.where('locations.id', '=', locationId) : query).execute();
  const locationIds = rows.map((row) => row.id);
  const pictureByLocationId = await getLatestPictureViews(dependencies, userId, 'location', locationIds);
  return rows.map((row) => ({ ...row, latestPicture: pictureByLocationId.get(row.id) ?? null }));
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
