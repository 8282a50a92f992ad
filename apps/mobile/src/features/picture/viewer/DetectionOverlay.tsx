import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../../i18n/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../ui';
import { DetectionLabel } from './DetectionLabel';
import { getBoxLabels } from './boxLabels';
import { layOutLabels, type Rectangle, type Size } from './labelLayout';
import { getZoomedLabelRectangles, NO_ZOOM, type Zoom } from './zoomedLabels';

const FULL_SCREEN_BAR_HEIGHT = MIN_TOUCH_SIZE + spacing.sm;
const SIDE_MARGIN = spacing.xs;

type DetectionOverlayProps = {
  picture: Picture;
  /** The size of the picture on screen before any zoom. */
  size: Size;
  /** The zoom that is applied to the parent, or null while it has none. */
  zoom: SharedValue<Zoom> | null;
};

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Returns the screen between the full-screen buttons and the home bar, relative to a centred picture of `size`. */
function useVisibleArea(size: Size): Rectangle {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const top = insets.top + FULL_SCREEN_BAR_HEIGHT;
  return {
    x: (size.width - frame.width) / 2 + SIDE_MARGIN,
    y: (size.height - frame.height) / 2 + top,
    width: frame.width - 2 * SIDE_MARGIN,
    height: frame.height - top - insets.bottom,
  };
}

export function DetectionOverlay({ picture, size, zoom }: DetectionOverlayProps): ReactNode {
  const { colors } = useTheme();
  const labels = getBoxLabels(picture, useLanguage(), useFormat().formatPercent);
  const placedLabels = layOutLabels(labels, size);
  const visibleArea = useVisibleArea(size);
  const zoomedRectangles = useDerivedValue(() =>
    getZoomedLabelRectangles(placedLabels, size, visibleArea, zoom?.get() ?? NO_ZOOM),
  );
  const { width, height } = size;
  // The overlay grows by layout and undoes the parent's scale, so lines and text keep their size.
  const zoomStyle = useAnimatedStyle(() => {
    const scale = zoom?.get().scale ?? 1;
    return {
      left: (width * (1 - scale)) / 2,
      top: (height * (1 - scale)) / 2,
      width: width * scale,
      height: height * scale,
      transform: [{ scale: 1 / scale }],
    };
  });

  return (
    <Animated.View style={[styles.overlay, zoomStyle]}>
      {labels.map(({ id, box }) => (
        <View
          key={id}
          testID="detectionBox"
          style={[
            styles.box,
            {
              left: toPercent(box.x),
              top: toPercent(box.y),
              width: toPercent(box.w),
              height: toPercent(box.h),
              borderColor: colors.accent,
              outlineColor: colors.scrim,
            },
          ]}
        />
      ))}
      {placedLabels.map((label, index) => (
        <DetectionLabel key={label.id} label={label} zoomedRectangles={zoomedRectangles} index={index} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  // The dark outline keeps the line visible on snow and sunlit grass.
  box: { position: 'absolute', outlineStyle: 'solid', outlineWidth: 1, borderWidth: 1.5, borderRadius: 6 },
});
