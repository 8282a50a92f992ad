import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useFormat } from '../../../i18n/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { Text, useTheme } from '../../../ui';
import { getBoxLabels } from './boxLabels';
import { layOutLabels, type Size } from './labelLayout';

type DetectionOverlayProps = {
  picture: Picture;
  /** The size of the picture on screen before any zoom. */
  size: Size;
  /** The zoom that is applied to the parent, or null while it has none. */
  zoomScale: SharedValue<number> | null;
};

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function DetectionOverlay({ picture, size, zoomScale }: DetectionOverlayProps): ReactNode {
  const { colors } = useTheme();
  const labels = getBoxLabels(picture, useLanguage(), useFormat().formatPercent);
  const { width, height } = size;
  // The overlay grows by layout and undoes the parent's scale, so lines and text keep their size.
  const zoomStyle = useAnimatedStyle(() => {
    const scale = zoomScale?.get() ?? 1;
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
      {layOutLabels(labels, size).map(({ id, text, rectangle, anchor }) => (
        <View
          key={id}
          style={[
            styles.label,
            {
              left: toPercent(anchor.x / width),
              top: toPercent(anchor.y / height),
              marginLeft: rectangle.x - anchor.x,
              marginTop: rectangle.y - anchor.y,
              width: rectangle.width,
              height: rectangle.height,
              backgroundColor: colors.accent,
            },
          ]}
        >
          <Text
            variant="small"
            weight="semibold"
            color="onAccent"
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {text}
          </Text>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  // The dark outline keeps the line visible on snow and sunlit grass.
  box: { position: 'absolute', outlineStyle: 'solid', outlineWidth: 1, borderWidth: 1.5, borderRadius: 6 },
  label: { position: 'absolute', justifyContent: 'center', borderRadius: 6 },
});
