import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services';
import { Notice } from '../../ui';
import type { PositionStatus } from './useCurrentPosition';

/** Says why there is no current position. Renders nothing in every other `status`. */
export function PositionNotice({ status, message }: { status: PositionStatus; message?: string }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const { systemSettings } = useServices();

  if (status !== 'refused' && status !== 'unavailable') {
    return null;
  }
  const settingsAction = { label: t('common:openSettings'), onPress: systemSettings.openAppSettings };
  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      title={t(`position.${status}`)}
      message={message}
      action={status === 'refused' ? settingsAction : undefined}
    />
  );
}
