import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '@trail-camera/contract/permissions';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameras } from '../../offline/useCameras';
import { useIsOnline } from '../../offline/useIsOnline';
import { useLocations } from '../../offline/useLocations';
import type { PictureList } from '../../offline/usePictureList';
import { EmptyState, ErrorState } from '../../ui';

type Props = { list: PictureList; isFiltered: boolean; onResetFilter: () => void };

/** Explains a list without pictures, and offers the next step. */
export function GalleryEmptyState({ list, isFiltered, onResetFilter }: Props): ReactNode {
  const { t } = useTranslation('gallery');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { cameras } = useCameras();
  const { locations } = useLocations();

  if (isFiltered && !(isOnline && list.error)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatch.title')}
        message={t(isOnline ? 'noMatch.message' : 'noMatch.offlineMessage')}
        action={{ label: t('noMatch.action'), onPress: onResetFilter }}
      />
    );
  }
  if (list.error) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  const needsCamera =
    cameras.length === 0 && locations.some(({ role }) => hasPermission(role, 'camera:manage'));
  const action = needsCamera
    ? { label: t('empty.addCamera'), onPress: () => navigation.navigate('AddCamera') }
    : { label: t('empty.showCameras'), onPress: () => navigation.navigate('Tabs', { screen: 'Cameras' }) };
  return <EmptyState icon={Images} title={t('empty.title')} message={t('empty.message')} action={action} />;
}
