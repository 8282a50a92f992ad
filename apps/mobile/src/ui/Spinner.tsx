import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from './theme';

type SpinnerProps = {
  size?: 'small' | 'large';
  color?: ColorName;
};

export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator role="progressbar" aria-label={t('loading')} size={size} color={colors[color]} />;
}
