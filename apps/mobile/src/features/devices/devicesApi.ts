import type { CameraSettings, Pairing, PairingInput, SettingsValues } from '@trail-camera/contract/devices';
import type { Picture } from '@trail-camera/contract/pictures';
import { api } from '../../api/api';
import { storeCamera, updateCacheOnSuccess } from '../../offline/cacheActions';

export type PairingRequest = PairingInput & { locationId: string };

export const {
  useGetCameraSettingsQuery,
  useGetPairingQuery,
  useGetVideoUrlQuery,
  useRequestPictureFileMutation,
  useSaveCameraSettingsMutation,
  useStartPairingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    startPairing: build.mutation<Pairing, PairingRequest>({
      query: ({ locationId, name, deviceId, simType }) => ({
        url: `/locations/${locationId}/pairings`,
        method: 'POST',
        body: { name, deviceId, simType },
      }),
    }),
    getPairing: build.query<Pairing, string>({
      query: (pairingId) => `/pairings/${pairingId}`,
      onQueryStarted: updateCacheOnSuccess(({ camera }: Pairing) =>
        camera ? storeCamera(camera) : () => undefined,
      ),
    }),
    getCameraSettings: build.query<CameraSettings | null, string>({
      query: (cameraId) => `/cameras/${cameraId}/settings`,
      providesTags: ['cameraSettings'],
    }),
    saveCameraSettings: build.mutation<CameraSettings, SettingsValues & { cameraId: string }>({
      query: ({ cameraId, ...body }) => ({ url: `/cameras/${cameraId}/settings`, method: 'PUT', body }),
      invalidatesTags: ['cameraSettings'],
    }),
    requestPictureFile: build.mutation<Picture, { pictureId: string; variant: 'hd' | 'video' }>({
      query: ({ pictureId, variant }) => ({
        url: `/pictures/${pictureId}/${variant}-request`,
        method: 'POST',
      }),
    }),
    // Not read from the cached picture, whose URL may have expired and changes with every live event.
    getVideoUrl: build.query<string | null, string>({
      query: (pictureId) => `/pictures/${pictureId}`,
      transformResponse: (picture: Picture) => picture.files.video?.url ?? null,
      keepUnusedDataFor: 0,
    }),
  }),
});
