import type { Picture } from '@trail-camera/contract/pictures';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { PictureImage } from '../../offline/media/PictureImage';
import { useLocationName } from '../../offline/useLocations';
import { darkTheme, radius, ThemeOverride } from '../../ui';
import { usePictureTitle } from '../species/pictureTitle';
import { TILE_ASPECT_RATIO } from './grid/gridLayout';
import { FavouriteButton } from './tile/FavouriteButton';
import { SelectionMark } from './tile/SelectionMark';
import { TileLabels } from './tile/TileLabels';

/** Keeps white text readable on snow and on an overexposed infrared foreground. */
const SHADE_COLORS = ['transparent', 'rgba(0, 0, 0, 0.55)', 'rgba(0, 0, 0, 0.72)'] as const;
const SHADE_LOCATIONS = [0.62, 0.86, 1] as const;

type Props = {
  picture: Picture;
  onPress: (picture: Picture) => void;
  onLongPress?: () => void;
  /** More than 1 if the tile stands for a sequence. */
  sequenceLength?: number;
  isNew?: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
};

/** Fills its parent's width. The press target, the retry button and the star are siblings, so a screen reader reaches each. */
export function PictureTile({
  picture,
  onPress,
  onLongPress,
  sequenceLength = 1,
  isNew = false,
  isSelected,
}: Props): ReactNode {
  const { t } = useTranslation('gallery');
  const [isPressed, setIsPressed] = useState(false);
  const { formatDateTime } = useFormat();
  const title = usePictureTitle(picture);
  const locationName = useLocationName(picture.locationId);
  const isSelecting = isSelected !== undefined;

  const label = [
    title,
    locationName,
    formatDateTime(picture.effectiveCapturedAt),
    sequenceLength > 1 && t('tile.series', { count: sequenceLength }),
    picture.share && t('tile.shared', { name: picture.share.senderName }),
    isNew && t('tile.new'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      testID="pictureTile"
      style={[styles.tile, isSelected && styles.selected, isPressed && styles.pressed]}
    >
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={label}
        accessibilityActions={onLongPress && [{ name: 'longpress', label: t('tile.select') }]}
        onAccessibilityAction={onLongPress}
        onPress={() => onPress(picture)}
        onLongPress={onLongPress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={StyleSheet.absoluteFill}
      />
      {/* The labels are white in both themes, so a tile without its image is dark too. */}
      <ThemeOverride value={darkTheme}>
        <PictureImage
          picture={picture}
          variant="thumbnail"
          hasRetryButton={!isSelecting}
          style={styles.image}
        />
        <View aria-hidden style={styles.overlay}>
          <LinearGradient colors={SHADE_COLORS} locations={SHADE_LOCATIONS} style={StyleSheet.absoluteFill} />
          <TileLabels
            picture={picture}
            title={title}
            locationName={locationName}
            sequenceLength={sequenceLength}
            isNew={isNew}
          />
          {isSelecting && <SelectionMark isSelected={isSelected} />}
        </View>
      </ThemeOverride>
      {!isSelecting && <FavouriteButton picture={picture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: TILE_ASPECT_RATIO, borderRadius: radius.tile, overflow: 'hidden' },
  image: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  selected: { transform: [{ scale: 0.9 }] },
  pressed: { opacity: 0.75 },
});
