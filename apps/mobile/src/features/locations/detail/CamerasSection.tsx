import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { hasPermission } from '@trail-camera/contract/permissions';
import Cctv from 'lucide-react-native/icons/cctv';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBoundary } from '../../../offline/LoadBoundary';
import { useCameras } from '../../../offline/useCameras';
import { Button, List, ListRow, radius, Section, Skeleton } from '../../../ui';
import { CameraRow } from '../../cameras/CameraRow';

export function CamerasSection({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation('locations');
  const navigation = useNavigation();
  const { cameras: allCameras, ...loadState } = useCameras();
  const cameras = allCameras.filter((camera) => camera.locationId === location.id);
  const canManage = hasPermission(location.role, 'camera:manage');
  const isEmpty = cameras.length === 0;

  return (
    <Section title={t('cameras.title')}>
      <LoadBoundary
        isCompact
        state={loadState}
        skeleton={<Skeleton height={104} borderRadius={radius.card} />}
      >
        {isEmpty && (
          <List>
            <ListRow
              icon={Cctv}
              title={t('cameras.empty')}
              subtitle={t(canManage ? 'cameras.emptyMessage' : 'cameras.emptyViewerMessage')}
            />
          </List>
        )}
        {cameras.map((camera) => (
          <CameraRow key={camera.id} camera={camera} isLocationHidden />
        ))}
      </LoadBoundary>
      {canManage && (
        <Button
          label={t('cameras.add')}
          icon={Plus}
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('AddCamera', { locationId: location.id })}
        />
      )}
    </Section>
  );
}
