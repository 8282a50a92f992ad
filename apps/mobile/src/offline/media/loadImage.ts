import type { AppThunk } from '../../store/store';
import { cacheApi } from '../cacheEndpoints';
import { findImage, isUrlExpired, type ImageReference } from './MediaStore';

/** Requests the picture again, which signs its URLs anew. */
function renewUrl({ pictureId, variant }: ImageReference): AppThunk<Promise<ImageReference>> {
  return async (dispatch, _getState, { cache }) => {
    await dispatch(
      cacheApi.endpoints.loadPicture.initiate(pictureId, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    const picture = cache.pictures.find(pictureId);
    const image = picture && findImage(picture, variant);
    if (!image) {
      throw new Error(`Picture ${pictureId} no longer has a file of variant "${variant}"`);
    }
    return image;
  };
}

/** Resolves to a local URI of `image`, downloading it if necessary. */
export function loadImage(image: ImageReference): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { mediaStore }) => {
    const storedUri = mediaStore.findUri(image);
    if (storedUri) {
      return storedUri;
    }
    // The phone's clock may be wrong, so a failure also leads to a renewal.
    const uri = isUrlExpired(image) ? null : await mediaStore.download(image).catch(() => null);
    return uri ?? mediaStore.download(await dispatch(renewUrl(image)));
  };
}
