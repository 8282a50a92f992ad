import type { Picture } from '@trail-camera/contract/pictures';
import { useCallback } from 'react';
import { toApiError } from '../api/apiError';
import type { Cache } from './cache/Cache';
import { useCacheSelector } from './cache/useCacheSelector';
import { cacheApi } from './cacheEndpoints';
import { getLoadState, type LoadState } from './loadState';

/** Reads the cache and sends no request. */
export function useCachedPicture(pictureId: string): Picture | undefined {
  return useCacheSelector(useCallback((cache: Cache) => cache.pictures.find(pictureId), [pictureId]));
}

/** `picture` is undefined without `isLoading` or `error` if it was deleted. */
export function usePicture(pictureId: string): LoadState & { picture: Picture | undefined } {
  const query = cacheApi.useLoadPictureQuery(pictureId);
  const picture = useCachedPicture(pictureId);
  const isAnswered =
    query.currentData !== undefined || (query.isError && toApiError(query.error).code === 'not_found');
  return { picture, ...getLoadState(picture !== undefined || isAnswered, query) };
}
