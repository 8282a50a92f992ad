import type { CameraSettings } from '@trail-camera/contract/devices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../../ui';
import { useSettingsChoices } from './useSettingsChoices';

/** The settings without controls, for viewers. */
export function SettingsSummary({ settings }: { settings: CameraSettings }): ReactNode {
  const { t } = useTranslation('devices');
  const choices = useSettingsChoices();

  return (
    <List>
      {choices.map(({ name, label, options }) => (
        <ListRow
          key={name}
          title={label}
          value={options.find(({ value }) => value === settings[name])?.label}
        />
      ))}
      <ListRow
        title={t('settings.interval.label')}
        value={`${settings.intervalSec} ${t('settings.interval.unit')}`}
      />
    </List>
  );
}
