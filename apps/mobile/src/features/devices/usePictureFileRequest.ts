import type { Camera } from '@trail-camera/contract/cameras';
import type { Picture } from '@trail-camera/contract/pictures';
import { cacheApi } from '../../offline/cacheEndpoints';
import { useCamera } from '../../offline/useCameras';
import { showErrorToast } from '../../ui';
import { useHasPermission } from '../cameras/usePermissions';
import { useRequestPictureFileMutation } from './devicesApi';

type PictureFileRequest = {
  /** The camera that took the picture, if it is an own one and this user may ask it for files. */
  camera: Camera | undefined;
  isSending: boolean;
  /** Shows a refusal as a toast. */
  sendRequest: () => Promise<void>;
};

export function usePictureFileRequest(picture: Picture, variant: 'hd' | 'video'): PictureFileRequest {
  const { camera } = useCamera(picture.cameraId);
  const isPermitted = useHasPermission(picture.locationId, 'picture:request');
  const [requestPictureFile, { isLoading }] = useRequestPictureFileMutation();
  const [loadPicture, { isFetching }] = cacheApi.useLazyLoadPictureQuery();

  return {
    camera: isPermitted && picture.source === 'device' ? camera : undefined,
    isSending: isLoading || isFetching,
    async sendRequest() {
      const { error } = await requestPictureFile({ pictureId: picture.id, variant });
      if (error) {
        showErrorToast(error);
        return;
      }
      // Loaded again instead of taken from the response, which a quick camera's live event can overtake.
      await loadPicture(picture.id);
    },
  };
}
