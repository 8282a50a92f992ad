import type { ImportResult } from '@trail-camera/contract/imports';
import { api } from '../../api/api';

// Allows 15 MB over a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export const importApi = api.injectEndpoints({
  endpoints: (build) => ({
    importPicture: build.mutation<ImportResult, { cameraId: string; fileName: string; bytes: ArrayBuffer }>({
      query: ({ cameraId, fileName, bytes }) => ({
        url: `/cameras/${cameraId}/imports`,
        method: 'POST',
        query: { fileName },
        headers: { 'content-type': 'application/octet-stream' },
        body: bytes,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});
