import type { PictureFilter } from '@trail-camera/contract/gallery';
import { useMemo } from 'react';
import { getFilterKey } from '../../../offline/filterKey';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useTodayStartMs } from '../useTodayStartMs';
import { resolveDateFilter } from './dateFilter';
import { EMPTY_GALLERY_FILTER, type GalleryFilter } from './galleryFilter';
import { galleryFilterSet } from './galleryFilterSlice';

type GalleryFilterHandle = {
  filter: GalleryFilter;
  /** `filter` with its date preset resolved to timestamps. */
  pictureFilter: PictureFilter;
  isFiltered: boolean;
  updateFilter: (changes: Partial<GalleryFilter>) => void;
  resetFilter: () => void;
};

export function useGalleryFilter(): GalleryFilterHandle {
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => state.galleryFilter);
  const todayStartMs = useTodayStartMs();
  const pictureFilter = useMemo(() => {
    const { date, ...otherFields } = filter;
    return { ...otherFields, ...resolveDateFilter(date, todayStartMs) };
  }, [filter, todayStartMs]);

  return {
    filter,
    pictureFilter,
    isFiltered: getFilterKey(pictureFilter) !== getFilterKey({}),
    updateFilter: (changes) => dispatch(galleryFilterSet({ ...filter, ...changes })),
    resetFilter: () => dispatch(galleryFilterSet(EMPTY_GALLERY_FILTER)),
  };
}
