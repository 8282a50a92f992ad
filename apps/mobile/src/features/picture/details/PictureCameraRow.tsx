import { useNavigation } from '@react-navigation/native';
import type { Picture } from '@trail-camera/contract/pictures';
import Cctv from 'lucide-react-native/icons/cctv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useCamera } from '../../../offline/useCameras';
import { List, ListRow } from '../../../ui';

export function PictureCameraRow({ picture }: { picture: Picture }): ReactNode {
  const { t } = useTranslation('picture');
  const { formatPercent } = useFormat();
  const navigation = useNavigation();
  const { camera } = useCamera(picture.cameraId);

  if (!camera) {
    return (
      <List>
        <ListRow icon={Cctv} title={picture.cameraName ?? t('camera.removed')} />
      </List>
    );
  }
  const statusTexts = [
    camera.batteryPct !== null && formatPercent(camera.batteryPct),
    camera.status && t(`camera.${camera.status}`),
  ];
  return (
    <List>
      <ListRow
        icon={Cctv}
        title={camera.name}
        value={statusTexts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
      />
    </List>
  );
}
