import type { LiveEvent } from '@trail-camera/contract/liveEvents';
import { api, API_TAGS } from '../../api/api';
import { serverReachabilityChanged } from '../../store/connectionSlice';
import type { AppThunk } from '../../store/store';
import {
  removeCamera,
  removeLocation,
  removePicture,
  storeCamera,
  storeLocation,
  storePicture,
} from '../cacheActions';

/** Reloads everything on screen, because events may have been missed. */
export function reloadAll(): AppThunk {
  return (dispatch) => void dispatch(api.util.invalidateTags([...API_TAGS]));
}

export function applyLiveEvent(event: LiveEvent): AppThunk {
  return (dispatch, getState) => {
    // After a request timed out, the next event shows that the server is back.
    if (event.type === 'ready' || !getState().connection.isServerReachable) {
      dispatch(serverReachabilityChanged(true));
      dispatch(reloadAll());
    }
    switch (event.type) {
      case 'ready':
      case 'heartbeat':
        return;
      case 'picture.upserted':
        return dispatch(storePicture(event.picture));
      case 'picture.deleted':
        return dispatch(removePicture(event.pictureId));
      case 'camera.upserted':
        return dispatch(storeCamera(event.camera));
      case 'camera.deleted':
        return dispatch(removeCamera(event.cameraId));
      case 'location.upserted':
        return dispatch(storeLocation(event.location));
      case 'location.deleted':
        return dispatch(removeLocation(event.locationId));
      case 'resource.changed':
        return void dispatch(api.util.invalidateTags([event.resource]));
    }
  };
}
