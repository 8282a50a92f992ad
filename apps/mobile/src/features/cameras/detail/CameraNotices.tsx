import type { Camera } from '@trail-camera/contract/cameras';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { Notice } from '../../../ui';
import { useLowBatteryPct } from '../../alerts/useAlertSettings';
import { getCameraWarnings, getWarningTone } from '../cameraHealth';

/** Each warning with what to do about it. */
export function CameraNotices({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation('cameras');
  const { formatRelativeTime } = useFormat();
  const warnings = getCameraWarnings(camera, useLowBatteryPct());
  if (!camera.lastReportAt) {
    return (
      camera.status === 'waiting' && (
        <Notice icon={Clock} title={t('waiting')} message={t('advice.waiting')} />
      )
    );
  }
  const time = formatRelativeTime(camera.lastReportAt);

  return warnings.map((warning) => (
    <Notice
      key={warning}
      icon={TriangleAlert}
      tone={getWarningTone(warning)}
      title={t(`warnings.${warning}`)}
      message={t(`advice.${warning}`, { time })}
    />
  ));
}
