import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Picture } from '@trail-camera/contract/pictures';
import { useCallback, useEffect, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { Cache } from './cache/Cache';
import { useCacheSelector } from './cache/useCacheSelector';
import { cacheApi } from './cacheEndpoints';
import { getFilterKey, parseFilterKey } from './filterKey';
import { listWindowExtended } from './listWindowSlice';
import { getLoadState, type LoadState } from './loadState';
import { useIsOnline } from './useIsOnline';

export const PAGE_SIZE = 60;

export type PictureList = LoadState & {
  /** Newest first, with the queued stars and corrections applied. */
  pictures: Picture[];
  /** False once the server has sent its last page. */
  hasMore: boolean;
  isLoadingMore: boolean;
  /** The last request failed, so the list may be out of date or incomplete. */
  hasLoadFailed: boolean;
  loadMore: () => void;
};

/**
 * Returns the cached pictures down to the last page that the server sent. The cache may have gaps below
 * that page, so those rows are shown only while the next page cannot be requested.
 */
export function usePictureList(pictureFilter: Partial<PictureFilter>): PictureList {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const filterKey = getFilterKey(pictureFilter);
  const filter = useMemo(() => parseFilterKey(filterKey), [filterKey]);
  const windowRowCount = useAppSelector((state) => state.listWindow[filterKey] ?? PAGE_SIZE);

  const query = cacheApi.useLoadPicturesInfiniteQuery({ filter, pageSize: PAGE_SIZE });
  const { currentData, fetchNextPage, isFetching, isError } = query;
  const lastPage = currentData?.pages.at(-1);
  const hasMore = lastPage?.nextCursor !== null;

  const pictures = useCacheSelector(
    useCallback(
      (cache: Cache) => {
        const loadedPictures = lastPage ? cache.pictures.list(filter, { through: lastPage.nextCursor }) : [];
        return loadedPictures.length >= windowRowCount
          ? loadedPictures
          : cache.pictures.list(filter, {}, windowRowCount);
      },
      [filter, lastPage, windowRowCount],
    ),
  );

  const canRequestPage = isOnline && lastPage !== undefined && hasMore && !isFetching;
  const isWindowAhead = (currentData?.pages.length ?? 0) * PAGE_SIZE < windowRowCount;
  // After scrolling offline, the server's pages catch up with the rows on screen.
  useEffect(() => {
    if (canRequestPage && isWindowAhead && !isError) {
      void fetchNextPage();
    }
  }, [canRequestPage, isWindowAhead, isError, fetchNextPage]);

  async function loadMore(): Promise<void> {
    const hasLoadedPage = canRequestPage && (await fetchNextPage()).isSuccess;
    if (!hasLoadedPage && hasMore && !query.isFetchingNextPage && pictures.length >= windowRowCount) {
      dispatch(listWindowExtended({ filterKey, rowCount: pictures.length + PAGE_SIZE }));
    }
  }

  return {
    ...getLoadState(pictures.length > 0 || lastPage !== undefined, query),
    pictures,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadFailed: isError,
    loadMore: () => void loadMore(),
  };
}
