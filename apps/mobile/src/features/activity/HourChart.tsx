import { HOURS_PER_DAY } from '@trail-camera/contract/activity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from '../../ui';
import { NightShade } from './NightShade';
import { formatHour, type Night } from './night';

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
};

function getAxisPercent(hour: number): number {
  return (((hour - FIRST_HOUR + HOURS_PER_DAY) % HOURS_PER_DAY) / HOURS_PER_DAY) * 100;
}

export function HourChart({ sequenceCountByHour, highlightedHours, night }: HourChartProps): ReactNode {
  const { colors } = useTheme();
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...sequenceCountByHour);
  const bars = HOURS.map((hour) => ({ hour, count: sequenceCountByHour[hour] ?? 0 }));
  const description = bars
    .filter(({ count }) => count > 0)
    .map(({ hour, count }) => `${formatHour(hour)}: ${count}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.plot}>
        {night && (
          <NightShade
            night={night}
            startPercent={getAxisPercent(night.sunsetHour)}
            endPercent={getAxisPercent(night.sunriseHour)}
          />
        )}
        {bars.map(({ hour, count }) => (
          <View
            key={hour}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (count / scaleCount) * MAX_BAR_HEIGHT),
                backgroundColor: colors.accent,
              },
              !highlightedHours.includes(hour) && styles.mutedBar,
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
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
  plot: { height: MAX_BAR_HEIGHT + 48, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: 2, marginBottom: 6, borderRadius: 3 },
  mutedBar: { opacity: 0.4 },
  // Each label is centred on its tick, so the outer ones overhang by half their width.
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -12 },
  axisLabel: { width: 24 },
});
