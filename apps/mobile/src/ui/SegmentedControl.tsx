import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from './theme';

type SegmentedControlProps<Value> = {
  /** What a screen reader announces for the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}>
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control, paddingHorizontal: spacing.xs },
  // Segments grow from their label's width, so that a long German word takes room from its neighbours.
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  label: { fontSize: 14, lineHeight: 18 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: radius.tile },
});
