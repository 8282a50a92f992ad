import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Picture } from '@trail-camera/contract/pictures';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector, useStoreDependencies } from '../store/hooks';
import type { Cache } from './cache/Cache';
import { isOlder, toCursor, type Cursor } from './cache/cursor';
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
  /** Keeps the current rows in the list when a reload pushes them below its last page. */
  retainRows: () => void;
};

/** Returns the rows down to the lowest of `ends`, and at least a page of them. A null end means all rows. */
function listRows(
  cache: Cache,
  filter: Partial<PictureFilter>,
  ends: (Cursor | null | undefined)[],
): Picture[] {
  return ends
    .filter((end) => end !== undefined)
    .map((end) => cache.pictures.list(filter, { through: end }))
    .reduce(
      (longest, rows) => (rows.length > longest.length ? rows : longest),
      cache.pictures.list(filter, {}, PAGE_SIZE),
    );
}

/**
 * Returns the cached pictures down to the last page that the server sent. The cache may have gaps below
 * that page, so those rows are shown only while the next page cannot be requested.
 */
export function usePictureList(pictureFilter: Partial<PictureFilter>): PictureList {
  const dispatch = useAppDispatch();
  const { cache } = useStoreDependencies();
  const isOnline = useIsOnline();
  const filterKey = getFilterKey(pictureFilter);
  const filter = useMemo(() => parseFilterKey(filterKey), [filterKey]);
  const windowEnd = useAppSelector((state) => state.listWindow[filterKey]);

  const query = cacheApi.useLoadPicturesInfiniteQuery({ filter, pageSize: PAGE_SIZE });
  const { currentData, fetchNextPage, isFetching, isError } = query;
  // Undefined before the first page, and null after the last.
  const loadedEnd = currentData?.pages.at(-1)?.nextCursor;
  const hasMore = loadedEnd !== null;

  const pictures = useCacheSelector(
    useCallback(
      (currentCache: Cache) => listRows(currentCache, filter, [loadedEnd, windowEnd]),
      [filter, loadedEnd, windowEnd],
    ),
  );

  const canRequestPage = isOnline && Boolean(loadedEnd) && !isFetching;
  const isWindowAhead = Boolean(loadedEnd && windowEnd && isOlder(windowEnd, loadedEnd));
  // A query runs one request at a time, so a page that is requested during a reload has to wait.
  const [pageRequest, setPageRequest] = useState<{ filterKey: string; after: Cursor }>();
  const isPageRequested = Boolean(
    loadedEnd && pageRequest?.filterKey === filterKey && !isOlder(loadedEnd, pageRequest.after),
  );
  // After scrolling offline or during a reload, the server's pages catch up with the rows on screen.
  useEffect(() => {
    if (canRequestPage && (isWindowAhead || isPageRequested) && !isError) {
      void fetchNextPage();
    }
  }, [canRequestPage, isWindowAhead, isPageRequested, loadedEnd, isError, fetchNextPage]);

  function extendWindow(lastPicture: Picture | undefined): void {
    if (lastPicture) {
      dispatch(listWindowExtended({ filterKey, end: toCursor(lastPicture) }));
    }
  }

  async function loadMore(): Promise<void> {
    if (!hasMore) {
      return;
    }
    const lastPicture = pictures.at(-1);
    if (lastPicture) {
      setPageRequest({ filterKey, after: toCursor(lastPicture) });
    }
    if (query.isFetchingNextPage) {
      return;
    }
    const hasLoadedPage = canRequestPage && (await fetchNextPage()).isSuccess;
    if (!hasLoadedPage) {
      extendWindow(cache.pictures.list(filter, {}, pictures.length + PAGE_SIZE).at(-1));
    }
  }

  return {
    ...getLoadState(pictures.length > 0 || loadedEnd !== undefined, query),
    pictures,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadFailed: isError,
    loadMore: () => void loadMore(),
    retainRows: () => extendWindow(pictures.at(-1)),
  };
}
