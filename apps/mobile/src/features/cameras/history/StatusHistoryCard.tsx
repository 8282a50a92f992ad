import type { Camera } from '@trail-camera/contract/cameras';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { LoadBoundary } from '../../../offline/LoadBoundary';
import { useLastResponse } from '../../../offline/useLastResponse';
import { Card, SegmentedControl, Skeleton, spacing, Text } from '../../../ui';
import { useLowBatteryPct } from '../../alerts/useAlertSettings';
import { getCameraWarnings } from '../cameraHealth';
import { useGetStatusHistoryQuery } from '../camerasApi';
import { FIELD_BY_METRIC, hasMetricWarning, type Metric, METRICS, useFormatMetric } from '../metrics';
import { CHART_HEIGHT } from './HistoryChart';
import { MetricHistory } from './MetricHistory';

export function StatusHistoryCard({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation('cameras');
  const { formatRelativeTime } = useFormat();
  const formatMetric = useFormatMetric();
  const lowBatteryPct = useLowBatteryPct();
  const warnings = getCameraWarnings(camera, lowBatteryPct);
  const [metric, setMetric] = useState<Metric>(
    METRICS.find((candidate) => hasMetricWarning(candidate, warnings)) ?? 'battery',
  );
  const { data: history = [], ...loadState } = useLastResponse(
    `statusHistory:${camera.id}`,
    useGetStatusHistoryQuery(camera.id),
  );

  const field = FIELD_BY_METRIC[metric];
  const reports = history.filter((report) => report[field] !== null);
  const lastReportedAt = reports.at(-1)?.reportedAt;
  const hasWarning = hasMetricWarning(metric, warnings);
  const normalColor = camera[field] === null ? 'textMuted' : 'text';

  return (
    <Card>
      <SegmentedControl
        label={t('history.label')}
        options={METRICS.map((value) => ({ value, label: t(`metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <View style={styles.headline}>
        <Text variant="title" color={hasWarning ? 'warning' : normalColor}>
          {formatMetric(metric, camera)}
        </Text>
        {lastReportedAt && (
          <Text variant="label" weight="regular" color="textMuted">
            {t('history.reported', { time: formatRelativeTime(lastReportedAt) })}
          </Text>
        )}
      </View>
      <LoadBoundary isCompact state={loadState} skeleton={<Skeleton height={CHART_HEIGHT} />}>
        <MetricHistory
          camera={camera}
          metric={metric}
          reports={reports}
          lowBatteryPct={lowBatteryPct}
          hasWarning={hasWarning}
        />
      </LoadBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});
