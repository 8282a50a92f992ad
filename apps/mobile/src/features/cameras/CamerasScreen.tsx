import { useNavigation } from '@react-navigation/native';
import Cctv from 'lucide-react-native/icons/cctv';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useCameras } from '../../offline/useCameras';
import { useLocations } from '../../offline/useLocations';
import { EmptyState, IconButton, LargeHeader, Screen, Section } from '../../ui';
import { useLowBatteryPct } from '../alerts/useAlertSettings';
import { CameraRow } from './CameraRow';
import { CameraListSkeleton } from './CameraSkeletons';
import { groupCameras } from './cameraHealth';
import { useLocationsWithPermission } from './usePermissions';

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const { cameras, ...loadState } = useCameras();
  const { locations } = useLocations();
  const managedLocations = useLocationsWithPermission('camera:manage');
  const groups = groupCameras(cameras, useLowBatteryPct());
  const isOnlyViewer = locations.length > 0 && managedLocations.length === 0;
  const addAction = isOnlyViewer
    ? undefined
    : { label: t('add'), onPress: () => navigation.navigate('AddCamera') };

  return (
    <Screen
      onRefresh={loadState.refresh}
      header={
        <>
          <LargeHeader
            title={t('title')}
            actions={addAction && <IconButton {...addAction} icon={Plus} variant="surface" />}
          />
          <OfflineBanner />
        </>
      }
    >
      <LoadBoundary state={loadState} skeleton={<CameraListSkeleton />}>
        {cameras.length === 0 && (
          <EmptyState
            icon={Cctv}
            title={t('empty.title')}
            message={t(isOnlyViewer ? 'empty.viewerMessage' : 'empty.message')}
            action={addAction}
          />
        )}
        {groups.map((group) => (
          <Section key={group.name} title={t(`groups.${group.name}`)}>
            {group.cameras.map((camera) => (
              <CameraRow key={camera.id} camera={camera} />
            ))}
          </Section>
        ))}
      </LoadBoundary>
    </Screen>
  );
}
