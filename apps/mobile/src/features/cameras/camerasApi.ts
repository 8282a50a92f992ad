import type { Camera, CameraChanges, CameraInput, StatusReport } from '@trail-camera/contract/cameras';
import { api } from '../../api/api';
import { removeCamera, storeCamera, updateCacheOnSuccess } from '../../offline/cacheActions';

export const {
  useCreateCameraMutation,
  useGetStatusHistoryQuery,
  useRemoveCameraMutation,
  useUpdateCameraMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createCamera: build.mutation<Camera, CameraInput & { locationId: string }>({
      query: ({ locationId, ...body }) => ({ url: `/locations/${locationId}/cameras`, method: 'POST', body }),
      onQueryStarted: updateCacheOnSuccess(storeCamera),
    }),
    updateCamera: build.mutation<Camera, CameraChanges & { cameraId: string }>({
      query: ({ cameraId, ...body }) => ({ url: `/cameras/${cameraId}`, method: 'PATCH', body }),
      onQueryStarted: updateCacheOnSuccess(storeCamera),
      // Pictures carry their camera's name.
      invalidatesTags: ['pictures'],
    }),
    removeCamera: build.mutation<null, string>({
      query: (cameraId) => ({ url: `/cameras/${cameraId}`, method: 'DELETE' }),
      onQueryStarted: updateCacheOnSuccess((_result, cameraId: string) => removeCamera(cameraId)),
      invalidatesTags: ['pictures'],
    }),
    getStatusHistory: build.query<StatusReport[], string>({
      query: (cameraId) => `/cameras/${cameraId}/status-history`,
      providesTags: ['statusHistory'],
    }),
  }),
});
