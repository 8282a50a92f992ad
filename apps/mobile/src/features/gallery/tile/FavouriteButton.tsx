import type { Picture } from '@trail-camera/contract/pictures';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePictureActions } from '../../../offline/usePictureActions';
import { darkTheme, Icon, MIN_TOUCH_SIZE, radius, Touchable, triggerHaptic } from '../../../ui';

export function FavouriteButton({ picture: { id, isFavourite } }: { picture: Picture }): ReactNode {
  const { t } = useTranslation('gallery');
  const { setFavourite } = usePictureActions();

  function toggleFavourite(): void {
    triggerHaptic();
    setFavourite(id, !isFavourite);
  }

  return (
    <Touchable
      aria-label={t(isFavourite ? 'tile.removeFavourite' : 'tile.addFavourite')}
      onPress={toggleFavourite}
      style={styles.button}
    >
      <View style={styles.backdrop}>
        <Icon icon={Star} size={16} color={isFavourite ? 'favourite' : 'onPicture'} isFilled={isFavourite} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 5,
  },
  backdrop: { padding: 5, borderRadius: radius.pill, backgroundColor: darkTheme.colors.scrim },
});
