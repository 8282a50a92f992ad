import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services';
import { ChannelNotice } from './ChannelNotice';
import { usePushPermission } from './push/usePushPermission';

export function PushPermissionNotice(): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const { systemSettings } = useServices();
  const { permission, requestPermission } = usePushPermission();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <ChannelNotice
      tone="warning"
      icon={BellOff}
      title={t(`permission.${permission}Title`)}
      message={t(`permission.${permission}Message`)}
      action={
        permission === 'denied'
          ? { label: t('common:openSettings'), onPress: systemSettings.openAppSettings }
          : { label: t('permission.allow'), onPress: requestPermission }
      }
    />
  );
}
