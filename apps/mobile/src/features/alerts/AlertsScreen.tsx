import type { AlertSettings } from '@trail-camera/contract/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useIsOnline } from '../../offline/useIsOnline';
import { ErrorState, Header, Screen } from '../../ui';
import { AlertsSkeleton } from './AlertsSkeleton';
import { ChannelCard } from './ChannelCard';
import { EmailNotice } from './EmailNotice';
import { LowBatteryCard } from './LowBatteryCard';
import { PushPermissionNotice } from './PushPermissionNotice';
import { QuietHoursCard } from './QuietHoursCard';
import { alertsApi } from './alertsApi';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation('alerts');
  const { data: settings, error, isFetching, refetch } = alertsApi.useGetAlertSettingsQuery();
  const hasFailed = error !== undefined && !isFetching;

  return (
    <Screen
      header={
        <>
          <Header title={t('title')} />
          {settings && <OfflineBanner />}
        </>
      }
      onRefresh={refetch}
    >
      {settings && <SettingsCards settings={settings} />}
      {!settings && (hasFailed ? <ErrorState error={error} onRetry={refetch} /> : <AlertsSkeleton />)}
    </Screen>
  );
}

function SettingsCards({ settings }: { settings: AlertSettings }): ReactNode {
  const isDisabled = !useIsOnline();

  return (
    <>
      {settings.push.enabled && <PushPermissionNotice />}
      <ChannelCard channel="push" rule={settings.push} isDisabled={isDisabled} />
      <EmailNotice settings={settings} />
      <ChannelCard channel="email" rule={settings.email} isDisabled={isDisabled} />
      <QuietHoursCard settings={settings} isDisabled={isDisabled} />
      <LowBatteryCard prefs={settings.prefs} isDisabled={isDisabled} />
    </>
  );
}
