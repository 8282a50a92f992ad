import type { PictureFilter } from '@trail-camera/contract/gallery';

/** Returns JSON that is equal for equivalent filters: lists are sorted, and defaults omitted. */
export function getFilterKey(filter: Partial<PictureFilter>): string {
  const normalizeList = <Value>(values: Value[] = []): Value[] | undefined =>
    values.length > 0 ? [...values].sort() : undefined;
  return JSON.stringify({
    speciesCodes: normalizeList(filter.speciesCodes),
    locationIds: normalizeList(filter.locationIds),
    cameraId: filter.cameraId,
    from: filter.from,
    to: filter.to,
    hours: normalizeList(filter.hours),
    favouritesOnly: filter.favouritesOnly || undefined,
    sharedWithMeOnly: filter.sharedWithMeOnly || undefined,
  });
}

export function parseFilterKey(filterKey: string): Partial<PictureFilter> {
  return JSON.parse(filterKey) as Partial<PictureFilter>;
}
