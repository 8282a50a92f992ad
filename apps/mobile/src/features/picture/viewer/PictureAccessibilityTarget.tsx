import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePictureTitle } from '../../species/pictureTitle';

type PictureAccessibilityTargetProps = {
  picture: Picture;
  pictures: Picture[];
  onSelect: (pictureId: string) => void;
};

/** Describes the picture to a screen reader, whose adjust gesture replaces the swipe between pictures. */
export function PictureAccessibilityTarget({
  picture,
  pictures,
  onSelect,
}: PictureAccessibilityTargetProps): ReactNode {
  const { t } = useTranslation('picture');
  const title = usePictureTitle(picture);
  const index = pictures.indexOf(picture);

  return (
    <View
      accessible
      // `role="slider"` does not give iOS the trait that enables the gesture.
      accessibilityRole="adjustable"
      aria-label={t('viewer.label', { title })}
      aria-valuetext={t('viewer.position', { number: index + 1, total: pictures.length })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const neighbour = pictures[index + (nativeEvent.actionName === 'increment' ? 1 : -1)];
        if (neighbour) {
          onSelect(neighbour.id);
        }
      }}
      style={styles.target}
    />
  );
}

const styles = StyleSheet.create({
  // Without children, `box-none` passes every touch on to the pager below.
  target: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
