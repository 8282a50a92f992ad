import { useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import Cctv from 'lucide-react-native/icons/cctv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBoundary } from '../../../offline/LoadBoundary';
import { useCamera } from '../../../offline/useCameras';
import { EmptyState, Header, Screen } from '../../../ui';
import { CameraDetailSkeleton } from '../CameraSkeletons';

type CameraGuardProps = {
  cameraId: string;
  children: (camera: Camera) => ReactNode;
};

/** Renders the screen of a camera, or one that says why there is none. */
export function CameraGuard({ cameraId, children }: CameraGuardProps): ReactNode {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const { camera, ...loadState } = useCamera(cameraId);
  if (camera) {
    return children(camera);
  }

  return (
    <Screen header={<Header title="" />}>
      <LoadBoundary state={loadState} skeleton={<CameraDetailSkeleton />}>
        <EmptyState
          icon={Cctv}
          title={t('detail.gone')}
          message={t('detail.goneMessage')}
          action={{
            label: t('detail.toOverview'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Cameras' }, { pop: true }),
          }}
        />
      </LoadBoundary>
    </Screen>
  );
}
