import { DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import { alertsApi } from './alertsApi';

export function useLowBatteryPct(): number {
  const { data = DEFAULT_ALERT_SETTINGS } = alertsApi.useGetAlertSettingsQuery();
  return data.prefs.lowBatteryPct;
}
