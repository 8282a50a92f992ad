import type { Camera } from '@trail-camera/contract/cameras';
import type { PictureFilter, PicturePage } from '@trail-camera/contract/gallery';
import type { Location } from '@trail-camera/contract/locations';
import type { Cache } from './Cache';
import type { Cursor } from './cursor';

// In each function, `changedIds` names the entities whose cached version is newer than the response.

type Table<Entity> = { upsert: (entity: Entity) => void; delete: (id: string) => void };

function reconcileRows<Entity extends { id: string }>(
  table: Table<Entity>,
  cachedIds: string[],
  entities: Entity[],
  changedIds: ReadonlySet<string>,
): void {
  const returnedIds = new Set(entities.map((entity) => entity.id));
  cachedIds.filter((id) => !returnedIds.has(id) && !changedIds.has(id)).forEach((id) => table.delete(id));
  entities.filter((entity) => !changedIds.has(entity.id)).forEach((entity) => table.upsert(entity));
}

export function deleteLocationRows(cache: Cache, locationId: string): void {
  cache.locations.delete(locationId);
  cache.pictures.listIds({ locationIds: [locationId] }).forEach((id) => cache.pictures.delete(id));
  cache.cameras
    .list()
    .filter((camera) => camera.locationId === locationId)
    .forEach((camera) => cache.cameras.delete(camera.id));
}

export function reconcileLocations(
  cache: Cache,
  locations: Location[],
  changedIds: ReadonlySet<string>,
): void {
  const table: Table<Location> = {
    upsert: (location) => cache.locations.upsert(location.id, location),
    delete: (id) => deleteLocationRows(cache, id),
  };
  const cachedIds = cache.locations.list().map((location) => location.id);
  reconcileRows(table, cachedIds, locations, changedIds);
}

export function reconcileCameras(cache: Cache, cameras: Camera[], changedIds: ReadonlySet<string>): void {
  const table: Table<Camera> = {
    upsert: (camera) => cache.cameras.upsert(camera.id, camera),
    delete: (id) => cache.cameras.delete(id),
  };
  const cachedIds = cache.cameras.list().map((camera) => camera.id);
  reconcileRows(table, cachedIds, cameras, changedIds);
}

/** Stores a page and deletes the cached rows that match `filter` in its range but were not returned. */
export function reconcilePicturePage(
  cache: Cache,
  { filter, before, page }: { filter: Partial<PictureFilter>; before: Cursor | null; page: PicturePage },
  changedIds: ReadonlySet<string>,
): void {
  const range = { before, through: page.hasMore ? page.pictures.at(-1) : null };
  // A row with a queued mutation may match the filter only on this phone.
  const cachedIds = cache.pictures.listIds(filter, range).filter((id) => !cache.pictures.hasOverlay(id));
  reconcileRows(cache.pictures, cachedIds, page.pictures, changedIds);
}
