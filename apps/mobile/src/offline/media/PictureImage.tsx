import type { Picture } from '@trail-camera/contract/pictures';
import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStoreDependencies } from '../../store/hooks';
import { Icon, MIN_TOUCH_SIZE, spacing, Text, Touchable, useTheme } from '../../ui';
import { findImage, type ImageVariant } from './MediaStore';
import { useImageUri } from './useImageUri';

const MIN_WIDTH_FOR_RETRY_LABEL = 120;
const FADE_DURATION_MS = 150;

type Props = {
  picture: Picture;
  /** The preview stands in for a variant that the picture does not have. */
  variant: ImageVariant;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
  contentFit?: 'cover' | 'contain';
  /** False inside a control, which cannot hold a second one. The download still repeats on reconnection. */
  hasRetryButton?: boolean;
};

function RetryButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const [isWide, setIsWide] = useState(false);
  return (
    <View
      onLayout={(event) => setIsWide(event.nativeEvent.layout.width >= MIN_WIDTH_FOR_RETRY_LABEL)}
      style={styles.centre}
    >
      <Touchable aria-label={t('tile.retryImage')} onPress={onPress} style={styles.retryButton}>
        <Icon icon={RotateCw} color="textMuted" />
        {isWide && (
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
            {t('common:retry')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

/** Shows a picture from the media cache, downloading it first if necessary. Its parent carries the label. */
export function PictureImage({
  picture,
  variant,
  style,
  contentFit = 'cover',
  hasRetryButton = true,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { mediaStore } = useStoreDependencies();
  const { uri, hasFailed, retry } = useImageUri(picture, picture.files[variant] ? variant : 'preview');
  // The preview has the same frame as the original, so it can be shown until a larger file is stored.
  const shownUri = useMemo(
    () => uri ?? mediaStore.findUri(findImage(picture, 'preview')),
    [uri, mediaStore, picture],
  );

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}>
      {shownUri && (
        <View aria-hidden testID="pictureImage" style={styles.image}>
          <Image
            source={{ uri: shownUri }}
            recyclingKey={picture.id}
            contentFit={contentFit}
            // Android crashes on a bitmap above 100 MB, so an original is always downscaled.
            allowDownscaling={variant !== 'preview'}
            // The media cache is the only copy on disk, so signing out erases every image.
            cachePolicy="memory"
            transition={FADE_DURATION_MS}
            style={variant === 'hd' ? styles.oversampled : StyleSheet.absoluteFill}
          />
        </View>
      )}
      {hasFailed && !shownUri && hasRetryButton && <RetryButton onPress={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the controls behind the image.
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // The image is decoded at its layout size; three times the frame leaves detail for zooming.
  oversampled: {
    position: 'absolute',
    top: '-100%',
    left: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },
  centre: { flex: 1, pointerEvents: 'box-none', alignItems: 'center', justifyContent: 'center' },
  retryButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
