import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHour } from '../../i18n/clockHours';
import { radius, Text, useTheme } from '../../ui';
import type { Night } from './night';

/** Both times need about half of the chart's width. Beside a shorter night they stand outside of it. */
const MIN_PERCENT_FOR_INNER_LABELS = 48;
const LABEL_WIDTH = 66;

type NightShadeProps = {
  night: Night;
  startPercent: number;
  endPercent: number;
};

export function NightShade({ night, startPercent, endPercent }: NightShadeProps): ReactNode {
  const { t } = useTranslation('activity');
  const { colors, isDark } = useTheme();
  const widthPercent = endPercent - startPercent;
  const labelInset = widthPercent < MIN_PERCENT_FOR_INNER_LABELS ? -LABEL_WIDTH : 2;
  const labels = [
    { name: t('sunset'), hour: night.sunsetHour, position: { left: labelInset } },
    { name: t('sunrise'), hour: night.sunriseHour, position: { right: labelInset } },
  ];

  // With a time zone far from the location's longitude, the night would cross the ends of the axis.
  if (widthPercent <= 0) {
    return null;
  }
  return (
    <View
      style={[
        styles.shade,
        { left: `${startPercent}%`, width: `${widthPercent}%` },
        { backgroundColor: isDark ? colors.background : colors.surfaceRaised },
      ]}
    >
      {labels.map(({ name, hour, position }) => (
        <View key={name} style={[styles.label, position]}>
          <Text variant="small" color="textMuted" allowFontScaling={false}>
            {name}
          </Text>
          <Text variant="small" weight="medium" color="textMuted" allowFontScaling={false}>
            {formatHour(hour)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.tile },
  label: { position: 'absolute', top: 6, width: LABEL_WIDTH, alignItems: 'center' },
});
