import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { User } from '@trail-camera/contract/accounts';
import type { Camera } from '@trail-camera/contract/cameras';
import type { PictureFilter, PicturePage } from '@trail-camera/contract/gallery';
import type { Location } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import { api, requestApi } from '../api/api';
import type { ApiRequest, ApiResult } from '../api/sendRequest';
import type { StoreDependencies } from '../store/dependencies';
import { userUpdated } from '../store/sessionSlice';
import type { Cache } from './cache/Cache';
import { toCursor, type Cursor } from './cache/cursor';
import { reconcileCameras, reconcileLocations, reconcilePicturePage } from './cache/reconciliation';
import { removePicture, updateCacheOnSuccess } from './cacheActions';

/** Keys of stored values. They tell an empty list from one that was never loaded. */
export const HAS_LOADED_LOCATIONS_KEY = 'cache.hasLoadedLocations';
export const HAS_LOADED_CAMERAS_KEY = 'cache.hasLoadedCameras';

type PictureListArgument = { filter: Partial<PictureFilter>; pageSize: number };

/** `nextCursor` is null on the last page. The pictures themselves are in SQLite. */
type LoadedPage = { nextCursor: Cursor | null };

/** Sends `request` and passes the response to `storeResponse`, so that Redux holds only the request's status. */
function loadIntoCache<Response, Result>(
  request: ApiRequest,
  queryApi: BaseQueryApi,
  storeResponse: (cache: Cache, response: Response, changedIds: ReadonlySet<string>) => Result,
): Promise<ApiResult<Result>> {
  const { cache } = queryApi.extra as StoreDependencies;
  return cache.trackChanges(async (changedIds) => {
    const { data, error } = await requestApi<Response>(request, queryApi);
    return error ? { error } : { data: cache.write(() => storeResponse(cache, data, changedIds)) };
  });
}

export const cacheApi = api.injectEndpoints({
  endpoints: (build) => ({
    loadUser: build.query<User, void>({
      query: () => '/account',
      providesTags: ['account'],
      onQueryStarted: updateCacheOnSuccess((user: User) => (dispatch) => void dispatch(userUpdated(user))),
    }),

    loadLocations: build.query<null, void>({
      queryFn: (_argument, queryApi) =>
        loadIntoCache({ url: '/locations' }, queryApi, (cache, locations: Location[], changedIds) => {
          reconcileLocations(cache, locations, changedIds);
          cache.storedValues.upsert(HAS_LOADED_LOCATIONS_KEY, true);
          return null;
        }),
      providesTags: ['locations'],
    }),

    loadCameras: build.query<null, void>({
      queryFn: (_argument, queryApi) =>
        loadIntoCache({ url: '/cameras' }, queryApi, (cache, cameras: Camera[], changedIds) => {
          reconcileCameras(cache, cameras, changedIds);
          cache.storedValues.upsert(HAS_LOADED_CAMERAS_KEY, true);
          return null;
        }),
      providesTags: ['cameras'],
    }),

    loadPictures: build.infiniteQuery<LoadedPage, PictureListArgument, Cursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn({ queryArg: { filter, pageSize }, pageParam: before }, queryApi) {
        const query = {
          ...filter,
          beforeCapturedAt: before?.effectiveCapturedAt,
          beforeId: before?.id,
          limit: pageSize,
        };
        return loadIntoCache(
          { url: '/pictures', query },
          queryApi,
          (cache, page: PicturePage, changedIds) => {
            reconcilePicturePage(cache, { filter, before, page }, changedIds);
            const lastPicture = page.hasMore ? page.pictures.at(-1) : undefined;
            return { nextCursor: lastPicture ? toCursor(lastPicture) : null };
          },
        );
      },
      providesTags: ['pictures'],
    }),

    loadPicture: build.query<null, string>({
      async queryFn(pictureId, queryApi) {
        const request = { url: `/pictures/${encodeURIComponent(pictureId)}` };
        const result = await loadIntoCache(request, queryApi, (cache, picture: Picture, changedIds) => {
          if (!changedIds.has(pictureId)) {
            cache.pictures.upsert(picture);
          }
          return null;
        });
        if (result.error?.code === 'not_found') {
          queryApi.dispatch(removePicture(pictureId));
        }
        return result;
      },
      providesTags: ['pictures'],
    }),

    deletePicture: build.mutation<null, string>({
      async queryFn(pictureId, queryApi) {
        const { error } = await requestApi({ url: `/pictures/${pictureId}`, method: 'DELETE' }, queryApi);
        // `not_found` means that someone else has deleted it, which is the requested outcome.
        if (error && error.code !== 'not_found') {
          return { error };
        }
        queryApi.dispatch(removePicture(pictureId));
        return { data: null };
      },
      invalidatesTags: ['pictureCounts', 'activity'],
    }),
  }),
});
