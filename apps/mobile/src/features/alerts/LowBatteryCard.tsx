import type { AlertPrefs } from '@trail-camera/contract/alerts';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { List, ListRow, SegmentedControl, spacing, Text } from '../../ui';
import { useAlertSettingsActions } from './useAlertSettingsActions';

const THRESHOLD_OPTIONS_PCT = [10, 15, 20, 30, 50];

export function LowBatteryCard({ prefs, isDisabled }: { prefs: AlertPrefs; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatPercent } = useFormat();
  const { savePrefs } = useAlertSettingsActions();

  return (
    <List>
      <ListRow
        icon={BatteryLow}
        title={t('lowBattery')}
        isEmphasized
        trailing={<Text weight="semibold">{formatPercent(prefs.lowBatteryPct)}</Text>}
      />
      <View style={styles.control}>
        <SegmentedControl
          label={t('lowBattery')}
          options={THRESHOLD_OPTIONS_PCT.map((value) => ({ value, label: formatPercent(value) }))}
          value={prefs.lowBatteryPct}
          isDisabled={isDisabled}
          onChange={(lowBatteryPct) => savePrefs({ ...prefs, lowBatteryPct })}
        />
      </View>
    </List>
  );
}

const styles = StyleSheet.create({ control: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
