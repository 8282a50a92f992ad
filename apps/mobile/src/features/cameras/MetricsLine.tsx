import type { Camera } from '@trail-camera/contract/cameras';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing, Text } from '../../ui';
import { MetricIcon } from './MetricIcon';
import type { CameraWarning } from './cameraHealth';
import { FIELD_BY_METRIC, hasMetricWarning, METRICS, useFormatMetric } from './metrics';

type MetricsLineProps = {
  camera: Camera;
  warnings: CameraWarning[];
};

/** Battery, signal and SD card side by side. They wrap if large text leaves no room. */
export function MetricsLine({ camera, warnings }: MetricsLineProps): ReactNode {
  const { t } = useTranslation('cameras');
  const formatMetric = useFormatMetric();

  // Many other brands send no status at all.
  if (METRICS.every((metric) => camera[FIELD_BY_METRIC[metric]] === null)) {
    return (
      <View style={styles.metric}>
        {METRICS.map((metric) => (
          <MetricIcon key={metric} metric={metric} value={null} color="textMuted" />
        ))}
        <Text variant="caption" color="textMuted">
          {t('notReported')}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.line}>
      {METRICS.map((metric) => {
        const value = camera[FIELD_BY_METRIC[metric]];
        const normalColor = value === null ? 'textMuted' : 'text';
        const color: ColorName = hasMetricWarning(metric, warnings) ? 'warning' : normalColor;
        return (
          <View key={metric} style={[styles.metric, metric !== 'card' && styles.column]}>
            <MetricIcon metric={metric} value={value} color={color} />
            <Text variant="caption" weight={value === null ? 'regular' : 'medium'} color={color}>
              {formatMetric(metric, camera)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  metric: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  column: { minWidth: '26%' },
});
