import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { radius, useTheme } from './theme';

const THUMB_TRAVEL = 20;

type SwitchRowProps = {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isDisabled?: boolean;
} & Omit<RowContentProps, 'trailing' | 'value'>;

/** A labelled switch. The whole row toggles it, so that it works with gloves. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const indicator = (
    <Animated.View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.onPicture }, thumbPosition]}
      />
    </Animated.View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 2, borderRadius: radius.pill },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)' },
});
