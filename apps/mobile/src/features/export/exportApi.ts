import type { ExportStatus } from '@trail-camera/contract/exports';
import { api } from '../../api/api';

const exportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getExport: build.query<ExportStatus, void>({
      query: () => '/export',
      providesTags: ['export'],
      keepUnusedDataFor: 0,
    }),
    requestExport: build.mutation<ExportStatus, void>({
      query: () => ({ url: '/export', method: 'POST' }),
      invalidatesTags: ['export'],
    }),
  }),
});

export const { useGetExportQuery, useRequestExportMutation } = exportApi;
