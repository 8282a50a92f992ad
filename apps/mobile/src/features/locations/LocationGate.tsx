import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { hasPermission, type Permission } from '@trail-camera/contract/permissions';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from '../../offline/useLocations';
import { EmptyState, ErrorState, Header, radius, Screen, Skeleton } from '../../ui';

interface LocationGateProps {
  locationId: string;
  permission: Permission;
  children: (location: Location) => ReactNode;
}

/** Renders `children` once the location is loaded and the user's role has `permission`, else the reason. */
export function LocationGate({ locationId, permission, children }: LocationGateProps): ReactNode {
  const { t } = useTranslation('locations');
  const navigation = useNavigation();
  const { location, isLoading, error, refresh } = useLocation(locationId);

  if (location && hasPermission(location.role, permission)) {
    return children(location);
  }

  function renderReason(): ReactNode {
    if (error) {
      return <ErrorState error={error} onRetry={refresh} />;
    }
    if (isLoading) {
      return (
        <>
          <Skeleton width="55%" height={34} />
          <Skeleton height={200} borderRadius={radius.card} />
          <Skeleton height={120} borderRadius={radius.card} />
        </>
      );
    }
    const reason = location ? 'ownerOnly' : 'gone';
    return (
      <EmptyState
        icon={location ? Lock : MapPinOff}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{
          label: t('toGallery'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Gallery' }, { pop: true }),
        }}
      />
    );
  }

  return <Screen header={<Header title="" />}>{renderReason()}</Screen>;
}
