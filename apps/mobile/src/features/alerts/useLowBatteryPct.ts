import { DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import { useEffect } from 'react';
import { useStoredValue } from '../../offline/useStoredValue';
import { alertsApi } from './alertsApi';

/** Returns the user's threshold. It is stored, so that cameras show the same warnings offline. */
export function useLowBatteryPct(): number {
  const loadedPct = alertsApi.useGetAlertSettingsQuery().data?.prefs.lowBatteryPct;
  const [storedPct, setStoredPct] = useStoredValue(
    'lowBatteryPct',
    DEFAULT_ALERT_SETTINGS.prefs.lowBatteryPct,
  );

  useEffect(() => {
    if (loadedPct !== undefined && loadedPct !== storedPct) {
      setStoredPct(loadedPct);
    }
  }, [loadedPct, storedPct, setStoredPct]);

  return loadedPct ?? storedPct;
}
