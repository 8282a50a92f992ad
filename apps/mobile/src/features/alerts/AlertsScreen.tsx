import type { AlertSettings } from '@trail-camera/contract/alerts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { StatusBanner } from '../../offline/StatusBanner';
import { useIsOnline } from '../../offline/useIsOnline';
import { Header, Screen } from '../../ui';
import { AlertsSkeleton } from './AlertsSkeleton';
import { ChannelCard } from './ChannelCard';
import { EmailNotice } from './EmailNotice';
import { LowBatteryCard } from './LowBatteryCard';
import { PushPermissionNotice } from './PushPermissionNotice';
import { QuietHoursCard } from './QuietHoursCard';
import { useAlertSettings } from './useAlertSettings';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation('alerts');
  const { settings, isCurrent, ...loadState } = useAlertSettings();
  const isOnline = useIsOnline();

  return (
    <Screen
      header={
        <>
          <Header title={t('title')} />
          {settings && !isOnline && <StatusBanner icon={CloudOff} text={t('offline')} />}
        </>
      }
      onRefresh={loadState.refresh}
    >
      <LoadBoundary state={loadState} skeleton={<AlertsSkeleton />}>
        {settings && <SettingsCards settings={settings} isDisabled={!isOnline || !isCurrent} />}
      </LoadBoundary>
    </Screen>
  );
}

function SettingsCards({
  settings,
  isDisabled,
}: {
  settings: AlertSettings;
  isDisabled: boolean;
}): ReactNode {
  return (
    <>
      <ChannelCard
        channel="push"
        rule={settings.push}
        isDisabled={isDisabled}
        notice={settings.push.enabled && <PushPermissionNotice />}
      />
      <ChannelCard
        channel="email"
        rule={settings.email}
        isDisabled={isDisabled}
        notice={<EmailNotice settings={settings} />}
      />
      <QuietHoursCard settings={settings} isDisabled={isDisabled} />
      <LowBatteryCard prefs={settings.prefs} isDisabled={isDisabled} />
    </>
  );
}
