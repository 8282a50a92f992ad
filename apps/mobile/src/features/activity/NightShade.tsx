import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, spacing, Text, useTheme } from '../../ui';
import { formatHour, type Night } from './night';

/** Both times need about half of the chart's width. Beside a shorter night they stand outside of it. */
const MIN_PERCENT_FOR_INNER_LABELS = 48;
const LABEL_WIDTH = 62;

interface NightShadeProps {
  night: Night;
  startPercent: number;
  endPercent: number;
}

export function NightShade({ night, startPercent, endPercent }: NightShadeProps): ReactNode {
  const { colors, isDark } = useTheme();
  const widthPercent = endPercent - startPercent;
  const labelInset = widthPercent < MIN_PERCENT_FOR_INNER_LABELS ? -LABEL_WIDTH : 2;
  const labels = [
    { icon: Sunset, hour: night.sunsetHour, position: { left: labelInset } },
    { icon: Sunrise, hour: night.sunriseHour, position: { right: labelInset } },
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
      {labels.map(({ icon, hour, position }) => (
        <View key={hour} style={[styles.label, position]}>
          <Icon icon={icon} size={14} color="textMuted" />
          <Text variant="small" color="textMuted" allowFontScaling={false}>
            {formatHour(hour)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.tile },
  label: {
    position: 'absolute',
    top: spacing.sm,
    width: LABEL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
