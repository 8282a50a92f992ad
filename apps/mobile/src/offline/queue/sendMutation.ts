import type { Picture } from '@trail-camera/contract/pictures';
import { api, requestApi } from '../../api/api';
import type { ApiRequest } from '../../api/sendRequest';
import type { AppThunk } from '../../store/store';
import { storePicture } from '../cacheActions';
import { cacheApi } from '../cacheEndpoints';
import { mutationRefused, mutationRemoved } from './mutationQueueSlice';
import { applyMutation, type QueuedMutation } from './queuedMutation';

function buildRequest(mutation: QueuedMutation): ApiRequest {
  const pictureUrl = `/pictures/${mutation.pictureId}`;
  return mutation.type === 'favourite'
    ? { url: `${pictureUrl}/favourite`, method: mutation.isFavourite ? 'PUT' : 'DELETE' }
    : { url: `${pictureUrl}/correction`, method: 'PUT', body: mutation.correction };
}

/** Resolves to false if the failure is temporary and `mutation` is still waiting. */
export function sendMutation(mutation: QueuedMutation): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, extra) => {
    const { data, error, isOutdated } = await extra.cache.trackChanges(async (changedIds) => {
      const result = await requestApi<Picture | null>(buildRequest(mutation), { dispatch, getState, extra });
      // A live event, such as the new thumbnail of a correction, can overtake the response.
      return { ...result, isOutdated: changedIds.has(mutation.pictureId) };
    });
    if (error?.isRetryable || error?.code === 'unauthenticated') {
      return false;
    }
    if (error) {
      dispatch(mutationRefused({ id: mutation.id, refusalCode: error.code }));
      // The cached picture may be out of date or deleted.
      void dispatch(
        cacheApi.endpoints.loadPicture.initiate(mutation.pictureId, { subscribe: false, forceRefetch: true }),
      );
      return true;
    }
    const serverPicture = extra.cache.pictures.findServerVersion(mutation.pictureId);
    if (serverPicture) {
      dispatch(storePicture(data && !isOutdated ? data : applyMutation(serverPicture, mutation)));
    }
    dispatch(mutationRemoved(mutation.id));
    dispatch(
      api.util.invalidateTags(
        mutation.type === 'correction' ? ['pictureCounts', 'activity'] : ['pictureCounts'],
      ),
    );
    return true;
  };
}
