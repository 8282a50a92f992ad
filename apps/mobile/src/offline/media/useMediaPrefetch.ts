import pLimit from 'p-limit';
import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import type { Cache } from '../cache/Cache';
import { useCacheSelector } from '../cache/useCacheSelector';
import { cacheApi } from '../cacheEndpoints';
import { useIsOnline } from '../useIsOnline';
import { findImage, isUrlExpired, type ImageReference } from './MediaStore';

const PREFETCH_THUMBNAIL_COUNT = 500;
const PREFETCH_PREVIEW_COUNT = 100;

const PREFETCH_PAGE_SIZE = 100;
const CONCURRENT_DOWNLOAD_COUNT = 3;
/** The visible tiles get the connection first, and a burst of arrivals causes one run. */
const PREFETCH_DELAY_MS = 1500;
/** Shorter than the life of a signed URL. Live events keep the rows current between two loads. */
const ROW_LOAD_INTERVAL_MS = 10 * 60_000;

/** Newest first; a picture's thumbnail precedes all previews. */
function listPrefetchImages(cache: Cache): ImageReference[] {
  const pictures = cache.pictures.list({}, {}, PREFETCH_THUMBNAIL_COUNT);
  const coverPictures = [...cache.cameras.list(), ...cache.locations.list()].flatMap(
    (entity) => entity.latestPicture ?? [],
  );
  return [
    ...[...coverPictures, ...pictures].map((picture) => findImage(picture, 'thumbnail')),
    ...pictures.slice(0, PREFETCH_PREVIEW_COUNT).map((picture) => findImage(picture, 'preview')),
  ].filter((image) => image !== null);
}

/** Resolves to false if a request failed. */
function loadNewestRows(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const argument = { filter: {}, pageSize: PREFETCH_PAGE_SIZE };
    const { initiate } = cacheApi.endpoints.loadPictures;
    let result = await dispatch(initiate(argument, { subscribe: false, forceRefetch: true }));
    while (
      result.isSuccess &&
      result.hasNextPage &&
      result.data.pages.length * PREFETCH_PAGE_SIZE < PREFETCH_THUMBNAIL_COUNT
    ) {
      result = await dispatch(initiate(argument, { subscribe: false, direction: 'forward' }));
    }
    return result.isSuccess;
  };
}

function prefetchImages(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { cache, mediaStore }) => {
    const images = listPrefetchImages(cache);
    // A failed download is repeated by the next run, or when its picture is shown.
    await pLimit(CONCURRENT_DOWNLOAD_COUNT).map(images, async (image) => {
      if (!signal.aborted && !isUrlExpired(image) && !mediaStore.findUri(image)) {
        await mediaStore.download(image).catch(() => null);
      }
    });
    if (!signal.aborted) {
      mediaStore.deleteOrphanedFiles(cache);
      mediaStore.evict(images);
    }
  };
}

/** Changes when a picture arrives or one of the newest gets another file. */
function selectNewestCacheKeys(cache: Cache): string {
  return cache.pictures
    .list({}, {}, 20)
    .map(({ files }) => `${files.thumbnail?.cacheKey} ${files.preview?.cacheKey}`)
    .join();
}

/** Stores the newest pictures and their images for offline use, without their having been viewed. */
export function useMediaPrefetch(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const newestCacheKeys = useCacheSelector(selectNewestCacheKeys);
  const rowsLoadedAtMs = useRef(0);

  useEffect(() => {
    if (!isOnline) {
      // Events are missed from here on.
      rowsLoadedAtMs.current = 0;
      return;
    }
    const controller = new AbortController();
    async function runPrefetch(): Promise<void> {
      if (Date.now() - rowsLoadedAtMs.current > ROW_LOAD_INTERVAL_MS) {
        rowsLoadedAtMs.current = (await dispatch(loadNewestRows())) ? Date.now() : 0;
      }
      await dispatch(prefetchImages(controller.signal));
    }
    const timer = setTimeout(() => void runPrefetch(), PREFETCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, isOnline, newestCacheKeys]);
}
