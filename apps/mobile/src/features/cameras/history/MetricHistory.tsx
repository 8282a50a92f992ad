import type { Camera, StatusReport } from '@trail-camera/contract/cameras';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../i18n/useNow';
import { radius, spacing, Text, useTheme } from '../../../ui';
import { CARD_FULL_RATIO } from '../cameraHealth';
import { FIELD_BY_METRIC, MAX_SIGNAL_BARS, type Metric, useFormatMetric } from '../metrics';
import { CHART_HEIGHT, HistoryChart } from './HistoryChart';

type MetricHistoryProps = {
  camera: Camera;
  metric: Metric;
  /** Oldest first; each holds a value for `metric`. */
  reports: StatusReport[];
  lowBatteryPct: number;
  hasWarning: boolean;
};

export function MetricHistory({
  camera,
  metric,
  reports,
  lowBatteryPct,
  hasWarning,
}: MetricHistoryProps): ReactNode {
  const { t } = useTranslation(['cameras', 'common']);
  const { colors } = useTheme();
  const { formatPercent, formatShortDate } = useFormat();
  const formatMetric = useFormatMetric();
  const nowMs = useNow();
  const field = FIELD_BY_METRIC[metric];
  const [firstReport] = reports;

  if (!firstReport || reports.length < 2) {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.background }]}>
        <Text variant="caption" color="textMuted" align="center">
          {t(camera[field] === null ? 'history.neverReported' : 'history.none')}
        </Text>
      </View>
    );
  }

  const samples = reports.map((report) => ({
    timeMs: Date.parse(report.reportedAt),
    value: report[field] ?? 0,
  }));
  const maxCardMb = Math.max(camera.sdTotalMb ?? 0, ...samples.map((sample) => sample.value));
  const createThreshold = (value: number, percent: number): { value: number; label: string } => ({
    value,
    label: t('history.threshold', { value: formatPercent(percent) }),
  });
  const axisByMetric = {
    battery: { maxValue: 100, gridStepCount: 1, threshold: createThreshold(lowBatteryPct, lowBatteryPct) },
    signal: { maxValue: MAX_SIGNAL_BARS, gridStepCount: MAX_SIGNAL_BARS },
    card: {
      maxValue: maxCardMb,
      gridStepCount: 1,
      threshold: camera.sdTotalMb
        ? createThreshold(camera.sdTotalMb * CARD_FULL_RATIO, 100 * CARD_FULL_RATIO)
        : undefined,
    },
  };
  const startLabel = formatShortDate(firstReport.reportedAt);

  return (
    <HistoryChart
      {...axisByMetric[metric]}
      samples={samples}
      endMs={Math.max(nowMs, ...samples.map((sample) => sample.timeMs))}
      endColor={hasWarning ? 'warning' : 'accent'}
      startLabel={startLabel}
      endLabel={t('common:today')}
      summary={t('history.summary', {
        metric: t(`metrics.${metric}`),
        date: startLabel,
        first: formatMetric(metric, firstReport),
        last: formatMetric(metric, camera),
      })}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: CHART_HEIGHT,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.tile,
  },
});
