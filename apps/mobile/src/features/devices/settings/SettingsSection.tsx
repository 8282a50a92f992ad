import type { CameraSettings } from '@trail-camera/contract/devices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { LoadBoundary } from '../../../offline/LoadBoundary';
import { useLastResponse } from '../../../offline/useLastResponse';
import { Notice, radius, Section, Skeleton } from '../../../ui';
import { StateLabel } from '../../cameras/StateLabel';
import { useGetCameraSettingsQuery } from '../devicesApi';
import { SettingsForm } from './SettingsForm';
import { SettingsSummary } from './SettingsSummary';

const APPEARANCE_BY_STATE = {
  unset: { icon: Info, color: 'textMuted' },
  pending: { icon: Clock, color: 'warning' },
  applied: { icon: CircleCheck, color: 'accent' },
  failed: { icon: TriangleAlert, color: 'danger' },
} as const;

type SettingsSectionProps = {
  cameraId: string;
  isReadOnly: boolean;
};

function FailureNotice({ settings }: { settings: CameraSettings }): ReactNode {
  const { t } = useTranslation('devices');
  const { formatRelativeTime } = useFormat();
  const message = t('settings.failedMessage', { time: formatRelativeTime(settings.requestedAt) });
  return <Notice tone="danger" title={t('settings.failedTitle')} message={message} />;
}

export function SettingsSection({ cameraId, isReadOnly }: SettingsSectionProps): ReactNode {
  const { t } = useTranslation('devices');
  const { data: settings, ...loadState } = useLastResponse(
    `cameraSettings:${cameraId}`,
    useGetCameraSettingsQuery(cameraId),
  );
  const state = settings?.state ?? 'unset';
  return (
    <Section
      title={t('settings.title')}
      accessory={
        settings !== undefined && (
          <StateLabel {...APPEARANCE_BY_STATE[state]} text={t(`settings.states.${state}`)} />
        )
      }
      footnote={isReadOnly ? t('settings.readOnly') : undefined}
    >
      <LoadBoundary
        isCompact
        state={loadState}
        skeleton={<Skeleton height={380} borderRadius={radius.card} />}
      >
        {settings?.state === 'failed' && <FailureNotice settings={settings} />}
        {isReadOnly ? (
          settings && <SettingsSummary settings={settings} />
        ) : (
          <SettingsForm cameraId={cameraId} settings={settings ?? null} />
        )}
      </LoadBoundary>
    </Section>
  );
}
