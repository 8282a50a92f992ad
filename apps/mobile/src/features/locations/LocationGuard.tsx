import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { hasPermission, type Permission } from '@trail-camera/contract/permissions';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { useLocation } from '../../offline/useLocations';
import { EmptyState, Header, radius, Screen, Skeleton } from '../../ui';

type LocationGuardProps = {
  locationId: string;
  permission: Permission;
  children: (location: Location) => ReactNode;
};

/** Renders `children` once the location is loaded and the user's role has `permission`, else the reason. */
export function LocationGuard({ locationId, permission, children }: LocationGuardProps): ReactNode {
  const { t } = useTranslation('locations');
  const navigation = useNavigation();
  const { location, ...loadState } = useLocation(locationId);

  if (location && hasPermission(location.role, permission)) {
    return children(location);
  }

  const reason = location ? 'ownerOnly' : 'gone';
  const skeleton = (
    <>
      <Skeleton width="55%" height={34} />
      <Skeleton height={200} borderRadius={radius.card} />
      <Skeleton height={120} borderRadius={radius.card} />
    </>
  );
  return (
    <Screen header={<Header title="" />}>
      <LoadBoundary state={loadState} skeleton={skeleton}>
        <EmptyState
          icon={location ? Lock : MapPinOff}
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`)}
          action={{
            label: t('toGallery'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Gallery' }, { pop: true }),
          }}
        />
      </LoadBoundary>
    </Screen>
  );
}
