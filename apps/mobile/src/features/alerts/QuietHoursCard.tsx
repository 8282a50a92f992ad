import { type AlertPrefs, alertPrefsSchema, type AlertSettings } from '@trail-camera/contract/alerts';
import { getSpeciesName } from '@trail-camera/contract/species';
import { format, parse } from 'date-fns';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { DateTimeField, List, Notice, showToast, spacing, SwitchRow, Text } from '../../ui';
import { SpeciesRow } from './SpeciesRow';
import { findUnmatchedSpecies } from './speciesSelection';
import { useAlertSettingsActions } from './useAlertSettingsActions';

const TIME_PATTERN = 'HH:mm';
/** The picker needs a date. On this one, no time of day is skipped by daylight saving. */
const REFERENCE_DATE = new Date(2026, 0, 15);

export function QuietHoursCard({
  settings,
  isDisabled,
}: {
  settings: AlertSettings;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation('alerts');
  const language = useLanguage();
  const { savePrefs } = useAlertSettingsActions();
  const { prefs } = settings;
  const unmatchedNames = findUnmatchedSpecies(settings).map((code) => getSpeciesName(code, language));

  function updatePrefs(changes: Partial<AlertPrefs>): void {
    const result = alertPrefsSchema.safeParse({ ...prefs, ...changes });
    if (result.success) {
      void savePrefs(result.data);
    } else {
      showToast(t('quietHours.sameTime'), 'error');
    }
  }

  return (
    <View style={styles.section}>
      <List>
        <SwitchRow
          icon={Moon}
          title={t('quietHours.title')}
          isEmphasized
          isOn={prefs.hasQuietHours}
          isDisabled={isDisabled}
          onChange={(hasQuietHours) => updatePrefs({ hasQuietHours })}
        />
        {prefs.hasQuietHours && (
          <View style={styles.times}>
            {(['quietStart', 'quietEnd'] as const).map((field) => (
              <DateTimeField
                key={field}
                mode="time"
                label={t(`quietHours.${field}`)}
                value={parse(prefs[field], TIME_PATTERN, REFERENCE_DATE)}
                isDisabled={isDisabled}
                onChange={(time) => updatePrefs({ [field]: format(time, TIME_PATTERN) })}
              />
            ))}
          </View>
        )}
        {prefs.hasQuietHours && (
          <SpeciesRow
            title={t('quietHours.alwaysAlert')}
            emptyLabel={t('none')}
            hint={t('speciesHint.alwaysAlert')}
            speciesCodes={prefs.alwaysAlertSpeciesCodes}
            isDisabled={isDisabled}
            onChange={(alwaysAlertSpeciesCodes) => updatePrefs({ alwaysAlertSpeciesCodes })}
          />
        )}
      </List>
      {prefs.hasQuietHours && unmatchedNames.length > 0 && (
        <Notice title={t('quietHours.notInRules', { species: unmatchedNames.join(', ') })} />
      )}
      {prefs.hasQuietHours && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t('quietHours.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  times: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  hint: { paddingHorizontal: spacing.lg },
});
