import { settingsValuesSchema } from '@trail-camera/contract/devices';
import { useTranslation } from 'react-i18next';

export type SettingsChoice = {
  name: 'mode' | 'sensitivity' | 'imageSizeMp';
  label: string;
  options: { value: string | number; label: string }[];
};

/** The settings that are picked from a list, in the user's words. */
export function useSettingsChoices(): SettingsChoice[] {
  const { t } = useTranslation('devices', { keyPrefix: 'settings' });
  const { mode, sensitivity, imageSizeMp } = settingsValuesSchema.shape;

  return [
    {
      name: 'mode',
      label: t('mode.label'),
      options: mode.options.map((value) => ({ value, label: t(`mode.${value}`) })),
    },
    {
      name: 'sensitivity',
      label: t('sensitivity.label'),
      options: sensitivity.options.map((value) => ({ value, label: t(`sensitivity.${value}`) })),
    },
    {
      name: 'imageSizeMp',
      label: t('imageSize.label'),
      options: [...imageSizeMp.values].map((value) => ({
        value,
        label: t('imageSize.value', { size: value }),
      })),
    },
  ];
}
