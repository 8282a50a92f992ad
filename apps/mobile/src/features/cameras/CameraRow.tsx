import { useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLocation } from '../../offline/useLocations';
import { Card, Divider, Icon, spacing, Text, Touchable } from '../../ui';
import { useLowBatteryPct } from '../alerts/useAlertSettings';
import { CameraThumbnail } from './CameraThumbnail';
import { MetricsLine } from './MetricsLine';
import { StateLabel } from './StateLabel';
import { getCameraWarnings, getWarningTone } from './cameraHealth';
import { METRICS, useFormatMetric } from './metrics';

type CameraRowProps = {
  camera: Camera;
  /** For a list that belongs to one location. */
  isLocationHidden?: boolean;
};

/** A card with the camera's health that opens Camera detail. */
export function CameraRow({ camera, isLocationHidden = false }: CameraRowProps): ReactNode {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormat();
  const formatMetric = useFormatMetric();
  const { location } = useLocation(camera.locationId);
  const warnings = getCameraWarnings(camera, useLowBatteryPct());

  const isWaiting = camera.status === 'waiting';
  const hasReported = camera.lastReportAt !== null;
  const subtitle = [
    !isLocationHidden && location?.name,
    camera.lastReportAt && formatRelativeTime(camera.lastReportAt),
    camera.kind === 'manual' && t('importOnly'),
  ]
    .filter(Boolean)
    .join(' · ');
  const accessibilityLabel = [
    camera.name,
    subtitle,
    isWaiting && t('waiting'),
    ...warnings.map((warning) => t(`warnings.${warning}`)),
    ...METRICS.map((metric) => hasReported && `${t(`metrics.${metric}`)} ${formatMetric(metric, camera)}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          <CameraThumbnail camera={camera} />
          <View style={styles.texts}>
            <Text variant="headline" numberOfLines={2}>
              {camera.name}
            </Text>
            {subtitle !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
            {isWaiting && <StateLabel icon={Clock} text={t('waiting')} color="accent" />}
            {warnings.map((warning) => (
              <StateLabel
                key={warning}
                icon={TriangleAlert}
                text={t(`warnings.${warning}`)}
                color={getWarningTone(warning)}
              />
            ))}
          </View>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
        {hasReported && (
          <>
            <Divider />
            <MetricsLine camera={camera} warnings={warnings} />
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
