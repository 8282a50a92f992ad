import type { Location } from '@trail-camera/contract/locations';
import { hasPermission } from '@trail-camera/contract/permissions';
import type { Picture } from '@trail-camera/contract/pictures';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePictureActions } from '../../offline/usePictureActions';
import { spacing, triggerHaptic, useConfirm, useTheme } from '../../ui';
import { HdAction } from '../devices/HdAction';
import { VideoAction } from '../devices/VideoAction';
import { ActionBarButton } from './ActionBarButton';
import { ShareAction } from './sharing/ShareAction';

type ActionBarProps = {
  picture: Picture;
  location: Location | undefined;
  isDeleting: boolean;
  /** Called after the user has confirmed. */
  onDelete: () => unknown;
};

export function ActionBar({ picture, location, isDeleting, onDelete }: ActionBarProps): ReactNode {
  const { t } = useTranslation(['picture', 'common']);
  const { setFavourite } = usePictureActions();
  const confirm = useConfirm();
  const { colors } = useTheme();

  function toggleFavourite(): void {
    triggerHaptic();
    setFavourite(picture.id, !picture.isFavourite);
  }

  async function confirmDeletion(locationName: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { location: locationName }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  }

  return (
    <View style={[styles.bar, { borderColor: colors.surface }]}>
      <ActionBarButton
        icon={Star}
        label={t('favourite')}
        color={picture.isFavourite ? 'favourite' : 'text'}
        isChecked={picture.isFavourite}
        onPress={toggleFavourite}
      />
      <HdAction picture={picture} />
      <VideoAction picture={picture} />
      <ShareAction picture={picture} location={location} />
      {location && hasPermission(location.role, 'picture:delete') && (
        <ActionBarButton
          icon={Trash2}
          label={t('common:delete')}
          isBusy={isDeleting}
          isDisabled={isDeleting}
          onPress={() => confirmDeletion(location.name)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingTop: spacing.xs, borderTopWidth: 1 },
});
