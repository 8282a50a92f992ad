import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { ActionMenu, Header } from '../../ui';
import { useOpenGallery } from '../gallery/useOpenGallery';

export function PictureHeader({
  picture,
  location,
}: {
  picture: Picture;
  location: Location | undefined;
}): ReactNode {
  const { t } = useTranslation('picture');
  const navigation = useNavigation();
  const openGallery = useOpenGallery();
  const { locationId, cameraId } = picture;
  const title = location?.name ?? '';
  const actions = [
    {
      label: t('menu.openLocation'),
      icon: MapPin,
      onPress: () => navigation.navigate('Location', { locationId }),
    },
    picture.cameraName !== null && {
      label: t('menu.cameraPictures'),
      icon: Images,
      onPress: () => openGallery({ cameraId }),
    },
  ];

  return (
    <>
      <Header title={title} actions={<ActionMenu title={title} actions={actions} />} />
      <OfflineBanner />
    </>
  );
}
