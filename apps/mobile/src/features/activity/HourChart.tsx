import { HOURS_PER_DAY } from '@trail-camera/contract/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHourRange } from '../../i18n/clockHours';
import { Text, Touchable, useTheme } from '../../ui';
import { NightShade } from './NightShade';
import type { Night } from './night';

/** The axis runs from noon to noon, so that a night is in one piece. */
const FIRST_HOUR = 12;
const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, index) => (FIRST_HOUR + index) % HOURS_PER_DAY);
const AXIS_LABELS = ['12', '18', '0', '6', '12'];
const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
/** Keeps a single sequence from drawing a bar of full height. */
const MIN_SCALE_COUNT = 4;

type HourChartProps = {
  sequenceCountByHour: number[];
  highlightedHours: number[];
  night: Night | undefined;
  onPressHour: (hour: number) => void;
};

function getAxisPercent(hour: number): number {
  return (((hour - FIRST_HOUR + HOURS_PER_DAY) % HOURS_PER_DAY) / HOURS_PER_DAY) * 100;
}

export function HourChart({
  sequenceCountByHour,
  highlightedHours,
  night,
  onPressHour,
}: HourChartProps): ReactNode {
  const { t } = useTranslation('activity');
  const { colors } = useTheme();
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...sequenceCountByHour);
  const bars = HOURS.map((hour) => ({ hour, count: sequenceCountByHour[hour] ?? 0 }));

  function renderColumn({ hour, count }: { hour: number; count: number }): ReactNode {
    const height = Math.max(MIN_BAR_HEIGHT, (count / scaleCount) * MAX_BAR_HEIGHT);
    const bar = (
      <View
        style={[
          styles.bar,
          { height, backgroundColor: colors.accent },
          !highlightedHours.includes(hour) && styles.mutedBar,
        ]}
      />
    );
    return count > 0 ? (
      <Touchable
        key={hour}
        aria-label={`${formatHourRange([hour])}, ${t('sequenceCount', { count })}`}
        accessibilityHint={t('openGallery')}
        onPress={() => onPressHour(hour)}
        style={styles.column}
      >
        {bar}
      </Touchable>
    ) : (
      <View key={hour} style={styles.column}>
        {bar}
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        {night && (
          <NightShade
            night={night}
            startPercent={getAxisPercent(night.sunsetHour)}
            endPercent={getAxisPercent(night.sunriseHour)}
          />
        )}
        {bars.map(renderColumn)}
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_LABELS.map((label, index) => (
          <Text
            key={index}
            variant="small"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.axisLabel}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  plot: { height: MAX_BAR_HEIGHT + 48, flexDirection: 'row' },
  // The whole height takes the tap, however low the bar is.
  column: { flex: 1, justifyContent: 'flex-end' },
  bar: { marginHorizontal: 2, marginBottom: 6, borderRadius: 3 },
  mutedBar: { opacity: 0.4 },
  // Each label is centred on its tick, so the outer ones overhang by half their width.
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -12 },
  axisLabel: { width: 24 },
});
