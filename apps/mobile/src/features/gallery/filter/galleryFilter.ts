import type { PictureFilter } from '@trail-camera/contract/gallery';

/** A preset moves with the clock; `from` (inclusive) and `to` (exclusive) are fixed timestamps. */
export type DateFilter =
  { type: 'any' | 'lastNight' | 'lastWeek' } | { type: 'range'; from?: string; to?: string };

/** `hours` are consecutive and in order, so that they read as one range. */
export type GalleryFilter = Omit<PictureFilter, 'from' | 'to'> & { date: DateFilter };

export const EMPTY_GALLERY_FILTER: GalleryFilter = {
  speciesCodes: [],
  locationIds: [],
  hours: [],
  favouritesOnly: false,
  sharedWithMeOnly: false,
  date: { type: 'any' },
};

export function toGalleryFilter({ from, to, ...filter }: Partial<PictureFilter>): GalleryFilter {
  return {
    speciesCodes: filter.speciesCodes ?? [],
    locationIds: filter.locationIds ?? [],
    cameraId: filter.cameraId,
    hours: filter.hours ?? [],
    favouritesOnly: filter.favouritesOnly ?? false,
    sharedWithMeOnly: filter.sharedWithMeOnly ?? false,
    date: from || to ? { type: 'range', from, to } : { type: 'any' },
  };
}
