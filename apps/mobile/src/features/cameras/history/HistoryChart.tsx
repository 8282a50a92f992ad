import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { type ColorName, spacing, Text, useTheme } from '../../../ui';
import { createPaths, getPoint, getY, type Sample } from './chartGeometry';

const PLOT_HEIGHT = 96;
const LABEL_HEIGHT = 18;

/** The plot with its axis labels. */
export const CHART_HEIGHT = PLOT_HEIGHT + spacing.xs + LABEL_HEIGHT;

type HistoryChartProps = {
  /** Oldest first. */
  samples: Sample[];
  /** The time at the right edge. A silent camera's line ends before it. */
  endMs: number;
  maxValue: number;
  /** Grid lines divide the range from 0 to `maxValue` into this many parts. */
  gridStepCount: number;
  threshold?: { value: number; label: string };
  endColor: ColorName;
  startLabel: string;
  endLabel: string;
  /** What a screen reader announces instead of the drawing. */
  summary: string;
};

export function HistoryChart({
  samples,
  endMs,
  maxValue,
  gridStepCount,
  threshold,
  endColor,
  startLabel,
  endLabel,
  summary,
}: HistoryChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scale = { width, height: PLOT_HEIGHT, startMs: samples[0]?.timeMs ?? endMs, endMs, maxValue };
  const points = samples.map((sample) => getPoint(sample, scale));
  const lastPoint = points.at(-1);
  const { linePath, areaPath } = createPaths(points, getY(0, scale));
  const gridYs = Array.from({ length: gridStepCount + 1 }, (_, step) =>
    getY((step * maxValue) / gridStepCount, scale),
  );
  const thresholdY = getY(threshold?.value ?? 0, scale);
  const isLabelBelowLine = thresholdY < LABEL_HEIGHT;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width="100%" height={PLOT_HEIGHT}>
        {gridYs.map((y, index) => (
          <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Path d={areaPath} fill={colors.accent} fillOpacity={0.12} />
        {threshold && (
          <Line
            x1={0}
            x2={width}
            y1={thresholdY}
            y2={thresholdY}
            stroke={colors.warning}
            strokeDasharray="3 4"
          />
        )}
        <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
        {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors[endColor]} />}
      </Svg>
      {threshold && (
        <Text
          variant="small"
          color="textMuted"
          maxFontSizeMultiplier={1.1}
          style={[
            styles.thresholdLabel,
            { top: isLabelBelowLine ? thresholdY + 2 : thresholdY - LABEL_HEIGHT },
          ]}
        >
          {threshold.label}
        </Text>
      )}
      <View style={styles.axis}>
        <Text variant="small" color="textMuted">
          {startLabel}
        </Text>
        <Text variant="small" color="textMuted">
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT, gap: spacing.xs },
  thresholdLabel: { position: 'absolute', left: spacing.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
