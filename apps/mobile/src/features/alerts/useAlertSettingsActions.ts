import type { AlertChannel, AlertPrefs, AlertRule, AlertSettings } from '@trail-camera/contract/alerts';
import { useAppDispatch } from '../../store/hooks';
import { showErrorToast } from '../../ui';
import { alertsApi } from './alertsApi';

type AlertSettingsActions = {
  saveRule: (channel: AlertChannel, rule: AlertRule) => Promise<void>;
  savePrefs: (prefs: AlertPrefs) => Promise<void>;
};

/** Each change shows at once. If the server does not accept it, it is undone and a toast says why. */
export function useAlertSettingsActions(): AlertSettingsActions {
  const dispatch = useAppDispatch();
  const [saveAlertRule] = alertsApi.useSaveAlertRuleMutation();
  const [saveAlertPrefs] = alertsApi.useSaveAlertPrefsMutation();

  async function applyOptimistically(
    changes: Partial<AlertSettings>,
    request: Promise<unknown>,
  ): Promise<void> {
    const patch = dispatch(
      alertsApi.util.updateQueryData(
        'getAlertSettings',
        undefined,
        (draft) => void Object.assign(draft, changes),
      ),
    );
    try {
      await request;
    } catch (error) {
      patch.undo();
      showErrorToast(error);
    }
  }

  return {
    saveRule: (channel, rule) =>
      applyOptimistically({ [channel]: rule }, saveAlertRule({ channel, rule }).unwrap()),
    savePrefs: (prefs) => applyOptimistically({ prefs }, saveAlertPrefs(prefs).unwrap()),
  };
}
