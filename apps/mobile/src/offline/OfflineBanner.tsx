import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from './StatusBanner';
import { useIsOnline } from './useIsOnline';

/** Belongs in a screen's header, below the title. Renders nothing while online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('pendingChanges');
  return useIsOnline() ? null : <StatusBanner icon={CloudOff} text={t('banner.offline')} />;
}
