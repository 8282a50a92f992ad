import { useNavigation } from '@react-navigation/native';
import type { Picture } from '@trail-camera/contract/pictures';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton, spacing, useTheme } from '../../../ui';
import { BoxToggle, useBoxVisibility } from './BoxToggle';
import { ImageStatus } from './ImageStatus';
import { PictureAccessibilityTarget } from './PictureAccessibilityTarget';
import { PicturePager } from './PicturePager';
import { useViewerImage } from './useViewerImage';

const STAGE_ASPECT_RATIO = 4 / 3;
const MIN_STAGE_HEIGHT_FRACTION = 0.4;
const MAX_STAGE_HEIGHT_FRACTION = 0.45;
const ESTIMATED_HEADER_HEIGHT = 52;
const TRANSITION = { duration: 220 };

type PictureViewerProps = {
  picture: Picture;
  /** The pages, which include `picture`. */
  pictures: Picture[];
  onSelect: (pictureId: string) => void;
  header: ReactNode;
  /** Fills the screen below the picture. */
  children: ReactNode;
};

/**
 * The pager always has the size of the screen, because resizing it would reset its zoom. It is shifted up
 * into the gap between `header` and `children`, and a tap or a zoom centres it and hides those two.
 */
export function PictureViewer({
  picture,
  pictures,
  onSelect,
  header,
  children,
}: PictureViewerProps): ReactNode {
  const { t } = useTranslation('picture');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const galleryRef = useRef<GalleryRefType>(null);
  const [headerHeight, setHeaderHeight] = useState(insets.top + ESTIMATED_HEADER_HEIGHT);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [hasBoxes] = useBoxVisibility();
  const isFullScreen = isZoomed || isExpanded;
  const image = useViewerImage(picture, isFullScreen);

  const stageHeight = clamp(
    frame.width / STAGE_ASPECT_RATIO,
    frame.height * MIN_STAGE_HEIGHT_FRACTION,
    frame.height * MAX_STAGE_HEIGHT_FRACTION,
  );
  const pictureSize = fitContainer(picture.width / picture.height, {
    width: frame.width,
    height: stageHeight,
  });
  const stageOffset = headerHeight + (stageHeight - frame.height) / 2;
  const pagerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isFullScreen ? 0 : stageOffset, TRANSITION) }],
  }));
  const chromeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isFullScreen ? 0 : 1, TRANSITION) }));

  function exitFullScreen(): void {
    galleryRef.current?.reset(true);
    setIsExpanded(false);
  }

  return (
    <View style={styles.viewer}>
      <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
        <PicturePager
          galleryRef={galleryRef}
          pictures={pictures}
          currentIndex={pictures.indexOf(picture)}
          currentImage={image}
          maxSize={{ width: frame.width, height: isExpanded ? frame.height : stageHeight }}
          hasBoxes={hasBoxes}
          onSelect={onSelect}
          onTap={isFullScreen ? exitFullScreen : () => setIsExpanded(true)}
          onSwipe={(direction) => direction === 'down' && !isZoomed && navigation.goBack()}
          onZoomChange={setIsZoomed}
        />
      </Animated.View>

      <Animated.View
        aria-hidden={isFullScreen}
        pointerEvents={isFullScreen ? 'none' : 'box-none'}
        style={[styles.fill, chromeStyle]}
      >
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={{ paddingTop: insets.top, backgroundColor: colors.background }}
        >
          {header}
        </View>
        <View style={[styles.centred, { height: stageHeight }]}>
          <PictureAccessibilityTarget picture={picture} pictures={pictures} onSelect={onSelect} />
          <View style={[image.isHd ? styles.cornered : styles.centred, pictureSize]}>
            {!isFullScreen && <ImageStatus picture={picture} image={image} />}
          </View>
        </View>
        <View style={[styles.fill, { paddingBottom: insets.bottom, backgroundColor: colors.background }]}>
          {children}
        </View>
      </Animated.View>

      {isFullScreen && (
        <View style={[styles.fullScreenBar, { top: insets.top }]}>
          <IconButton
            variant="surface"
            icon={Minimize2}
            label={t('viewer.exitFullScreen')}
            onPress={exitFullScreen}
          />
          <ImageStatus picture={picture} image={image} />
          <BoxToggle />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  cornered: { alignItems: 'flex-end', padding: spacing.sm, pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  fullScreenBar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
});
