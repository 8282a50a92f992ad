import type { Location } from '@trail-camera/contract/locations';
import { hasPermission } from '@trail-camera/contract/permissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useRefreshTags } from '../../offline/useRefreshTags';
import { Header, Screen, spacing, Text } from '../../ui';
import { RecentPictures } from '../cameras/detail/RecentPictures';
import { OpenInvitesSection } from '../invites/OpenInvitesSection';
import { LocationGuard } from './LocationGuard';
import { CamerasSection } from './detail/CamerasSection';
import { LocationMenu } from './detail/LocationMenu';
import { MembersSection } from './detail/MembersSection';
import { PositionCard } from './detail/PositionCard';

export function LocationScreen({ route }: ScreenProps<'Location'>): ReactNode {
  return (
    <LocationGuard locationId={route.params.locationId} permission="location:read">
      {(location) => <LocationDetail key={location.id} location={location} />}
    </LocationGuard>
  );
}

function LocationDetail({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation('locations');
  const refresh = useRefreshTags(['locations', 'cameras', 'pictures', 'members', 'invites']);

  return (
    <Screen
      header={
        <>
          <Header title="" actions={<LocationMenu location={location} />} />
          <OfflineBanner />
        </>
      }
      onRefresh={refresh}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="largeTitle">
          {location.name}
        </Text>
        {location.role !== 'owner' && (
          <Text variant="label" color="accent">
            {t(`detail.yourRole.${location.role}`)}
          </Text>
        )}
        {location.note !== '' && (
          <Text color="textMuted" selectable>
            {location.note}
          </Text>
        )}
      </View>
      <PositionCard location={location} />
      <CamerasSection location={location} />
      <RecentPictures filter={{ locationIds: [location.id] }} emptyMessage={t('detail.noPictures')} />
      <MembersSection location={location} />
      {hasPermission(location.role, 'member:manage') && <OpenInvitesSection locationId={location.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
