import type { AlertSettings } from '@trail-camera/contract/alerts';
import { api } from '../../api/api';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlertSettings: build.query<AlertSettings, void>({
      query: () => '/alert-settings',
      providesTags: ['alertSettings'],
    }),
  }),
});
