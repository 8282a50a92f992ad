import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { useCameras } from '../../offline/useCameras';
import { useLocations } from '../../offline/useLocations';
import { EmptyState, Header, Screen } from '../../ui';
import { CameraDetailSkeleton } from './CameraSkeletons';
import { AddCameraFlow } from './add/AddCameraFlow';
import { useLocationsWithPermission } from './usePermissions';

export function AddCameraScreen({ navigation, route }: ScreenProps<'AddCamera'>): ReactNode {
  const { t } = useTranslation('cameras');
  const locationsState = useLocations();
  // The proposed name counts the cameras.
  const isLoading = useCameras().isLoading || locationsState.isLoading;
  const locations = useLocationsWithPermission('camera:manage');
  const initialLocation = locations.find(({ id }) => id === route.params?.locationId) ?? locations[0];
  if (initialLocation && !isLoading) {
    return <AddCameraFlow locations={locations} initialLocationId={initialLocation.id} />;
  }

  return (
    <Screen header={<Header title={t('add')} />}>
      <LoadBoundary state={{ ...locationsState, isLoading }} skeleton={<CameraDetailSkeleton />}>
        <EmptyState
          icon={MapPin}
          title={t('noLocation.title')}
          message={t('noLocation.message')}
          action={{ label: t('noLocation.action'), onPress: () => navigation.replace('LocationEdit') }}
        />
      </LoadBoundary>
    </Screen>
  );
}
