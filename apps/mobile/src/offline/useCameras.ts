import type { Camera } from '@trail-camera/contract/cameras';
import type { Cache } from './cache/Cache';
import { useCacheSelector } from './cache/useCacheSelector';
import { cacheApi, HAS_LOADED_CAMERAS_KEY } from './cacheEndpoints';
import { getLoadState, type LoadState } from './loadState';
import { sortByName } from './sortByName';
import { useStoredValue } from './useStoredValue';

function selectCameras(cache: Cache): Camera[] {
  return sortByName(cache.cameras.list());
}

/** The cameras of all locations, sorted by name. */
export function useCameras(): LoadState & { cameras: Camera[] } {
  const query = cacheApi.useLoadCamerasQuery();
  const cameras = useCacheSelector(selectCameras);
  const [hasLoaded] = useStoredValue(HAS_LOADED_CAMERAS_KEY, false);
  return { cameras, ...getLoadState(hasLoaded || cameras.length > 0, query) };
}

/** `camera` is undefined without `isLoading` or `error` if it was removed. */
export function useCamera(cameraId: string | undefined): LoadState & { camera: Camera | undefined } {
  const { cameras, ...loadState } = useCameras();
  return { camera: cameras.find((camera) => camera.id === cameraId), ...loadState };
}
