import type { UnknownAction } from '@reduxjs/toolkit';
import type { Camera } from '@trail-camera/contract/cameras';
import type { Location } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import { api } from '../api/api';
import type { AppDispatch, AppThunk } from '../store/store';
import { deleteLocationRows } from './cache/reconciliation';

export function storePicture(picture: Picture): AppThunk {
  return (_dispatch, _getState, { cache }) =>
    cache.writeEntity(picture.id, () => cache.pictures.upsert(picture));
}

export function removePicture(pictureId: string): AppThunk {
  return (_dispatch, _getState, { cache, mediaStore }) => {
    const picture = cache.pictures.find(pictureId);
    cache.writeEntity(pictureId, () => cache.pictures.delete(pictureId));
    if (picture) {
      mediaStore.deleteFiles(picture);
    }
  };
}

export function storeCamera(camera: Camera): AppThunk {
  return (_dispatch, _getState, { cache }) =>
    cache.writeEntity(camera.id, () => cache.cameras.upsert(camera.id, camera));
}

export function removeCamera(cameraId: string): AppThunk {
  return (_dispatch, _getState, { cache }) =>
    cache.writeEntity(cameraId, () => cache.cameras.delete(cameraId));
}

export function storeLocation(location: Location): AppThunk {
  return (dispatch, _getState, { cache }) => {
    const isNewLocation = !cache.locations.find(location.id);
    cache.writeEntity(location.id, () => cache.locations.upsert(location.id, location));
    // An accepted invite brings cameras and pictures for which no live event is sent.
    if (isNewLocation) {
      dispatch(api.util.invalidateTags(['cameras', 'pictures', 'pictureCounts', 'activity']));
    }
  };
}

/** Also removes the location's cameras, pictures and image files. */
export function removeLocation(locationId: string): AppThunk {
  return (dispatch, _getState, { cache, mediaStore }) => {
    cache.writeEntity(locationId, () => deleteLocationRows(cache, locationId));
    mediaStore.deleteOrphanedFiles(cache);
    // A page in flight may still hold the location's pictures.
    dispatch(api.util.invalidateTags(['cameras', 'pictures', 'pictureCounts', 'activity']));
  };
}

type MutationLifecycle<Result> = {
  dispatch: (action: UnknownAction) => unknown;
  queryFulfilled: Promise<{ data: Result }>;
};

/** Returns an `onQueryStarted` handler, for example `updateCacheOnSuccess(storeCamera)`. */
export function updateCacheOnSuccess<Result, Argument>(
  createAction: (result: Result, argument: Argument) => AppThunk,
): (argument: Argument, lifecycle: MutationLifecycle<Result>) => Promise<void> {
  return (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => (dispatch as AppDispatch)(createAction(data, argument)),
      // The caller of the mutation receives the error.
      () => undefined,
    );
}
