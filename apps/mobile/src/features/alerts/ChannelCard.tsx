import type { AlertChannel, AlertRule } from '@trail-camera/contract/alerts';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List, SwitchRow } from '../../ui';
import { LocationsRow } from './LocationsRow';
import { SpeciesRow } from './SpeciesRow';
import { useAlertSettingsActions } from './useAlertSettingsActions';

const ICON_BY_CHANNEL = { push: Bell, email: Mail };

type ChannelCardProps = {
  channel: AlertChannel;
  rule: AlertRule;
  isDisabled: boolean;
  /** A `ChannelNotice`. It appears below the switch, so that the switch stays under the user's finger. */
  notice: ReactNode;
};

export function ChannelCard({ channel, rule, isDisabled, notice }: ChannelCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { saveRule } = useAlertSettingsActions();
  const updateRule = (changes: Partial<AlertRule>): Promise<void> =>
    saveRule(channel, { ...rule, ...changes });

  return (
    <List>
      <View>
        <SwitchRow
          icon={ICON_BY_CHANNEL[channel]}
          title={t(`channels.${channel}`)}
          isEmphasized
          isOn={rule.enabled}
          isDisabled={isDisabled}
          onChange={(enabled) => updateRule({ enabled })}
        />
        {notice}
      </View>
      {rule.enabled && (
        <SpeciesRow
          title={t('species')}
          emptyLabel={t('all')}
          hint={t('speciesHint.rule')}
          speciesCodes={rule.speciesCodes}
          isDisabled={isDisabled}
          onChange={(speciesCodes) => updateRule({ speciesCodes })}
        />
      )}
      {rule.enabled && (
        <LocationsRow
          locationIds={rule.locationIds}
          isDisabled={isDisabled}
          onChange={(locationIds) => updateRule({ locationIds })}
        />
      )}
      {rule.enabled && (
        <SwitchRow
          title={t('firstOfSeriesOnly')}
          isOn={rule.isFirstOfSeriesOnly}
          isDisabled={isDisabled}
          onChange={(isFirstOfSeriesOnly) => updateRule({ isFirstOfSeriesOnly })}
        />
      )}
    </List>
  );
}
