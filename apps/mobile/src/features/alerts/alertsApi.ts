import type { AlertChannel, AlertPrefs, AlertRule, AlertSettings } from '@trail-camera/contract/alerts';
import type { PushDevice } from '@trail-camera/contract/push';
import { api } from '../../api/api';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlertSettings: build.query<AlertSettings, void>({
      query: () => '/alert-settings',
      providesTags: ['alertSettings'],
    }),
    saveAlertRule: build.mutation<null, { channel: AlertChannel; rule: AlertRule }>({
      query: ({ channel, rule }) => ({ url: `/alert-settings/rules/${channel}`, method: 'PUT', body: rule }),
      invalidatesTags: (_result, error) => (error ? [] : ['alertSettings']),
    }),
    saveAlertPrefs: build.mutation<null, AlertPrefs>({
      query: (prefs) => ({ url: '/alert-settings/prefs', method: 'PUT', body: prefs }),
      invalidatesTags: (_result, error) => (error ? [] : ['alertSettings']),
    }),
    savePushDevice: build.mutation<null, PushDevice>({
      query: (device) => ({ url: '/push-device', method: 'PUT', body: device }),
    }),
  }),
});
