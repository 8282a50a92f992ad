import { type AlertSettings, DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import type { LoadState } from '../../offline/loadState';
import { useLastResponse } from '../../offline/useLastResponse';
import { alertsApi } from './alertsApi';

type AlertSettingsState = {
  settings: AlertSettings | undefined;
  /** False while `settings` is only the stored copy, which another phone may have changed since. */
  isCurrent: boolean;
} & LoadState;

export function useAlertSettings(): AlertSettingsState {
  const query = alertsApi.useGetAlertSettingsQuery();
  const { data: settings, ...loadState } = useLastResponse('alertSettings', query);
  return { settings, isCurrent: query.data !== undefined, ...loadState };
}

export function useLowBatteryPct(): number {
  return (useAlertSettings().settings ?? DEFAULT_ALERT_SETTINGS).prefs.lowBatteryPct;
}
