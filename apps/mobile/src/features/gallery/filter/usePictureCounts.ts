import { COUNT_CAP, type PictureCounts, type PictureFilter } from '@trail-camera/contract/gallery';
import { useCallback } from 'react';
import { api } from '../../../api/api';
import type { Cache } from '../../../offline/cache/Cache';
import { countPictures } from '../../../offline/cache/countPictures';
import { useCacheSelector } from '../../../offline/cache/useCacheSelector';
import { getFilterKey, parseFilterKey } from '../../../offline/filterKey';
import { useIsOnline } from '../../../offline/useIsOnline';

const countsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPictureCounts: build.query<PictureCounts, string>({
      query: (filterKey) => ({ url: '/pictures/counts', query: parseFilterKey(filterKey) }),
      providesTags: ['pictureCounts'],
    }),
  }),
});

export function formatCount(count = 0): string {
  return count >= COUNT_CAP ? `${COUNT_CAP - 1}+` : String(count);
}

/** Returns the server's counts, and the cache's until they arrive or while they cannot be requested. */
export function usePictureCounts(filter: PictureFilter): PictureCounts {
  const isOnline = useIsOnline();
  const { data, isError } = countsApi.useGetPictureCountsQuery(getFilterKey(filter), {
    refetchOnMountOrArgChange: true,
  });
  const cachedCounts = useCacheSelector(
    useCallback((cache: Cache) => countPictures(cache, filter), [filter]),
  );
  // `data` keeps the previous filter's counts during a request, so the numbers change once per tap.
  return isOnline && !isError && data ? data : cachedCounts;
}
