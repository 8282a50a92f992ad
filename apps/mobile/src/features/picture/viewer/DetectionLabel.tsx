import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text, useTheme } from '../../../ui';
import type { PlacedLabel, Rectangle } from './labelLayout';

type DetectionLabelProps = {
  label: PlacedLabel;
  /** The rectangles of all labels under the current zoom. This label's is at `index`. */
  zoomedRectangles: DerivedValue<Rectangle[]>;
  index: number;
};

export function DetectionLabel({ label, zoomedRectangles, index }: DetectionLabelProps): ReactNode {
  const { colors } = useTheme();
  const { text, rectangle } = label;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = zoomedRectangles.get()[index] ?? rectangle;
    return { left: x, top: y };
  });

  return (
    <Animated.View
      style={[
        styles.label,
        { width: rectangle.width, height: rectangle.height, backgroundColor: colors.accent },
        positionStyle,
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'center', borderRadius: 6 },
});
