import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, MIN_TOUCH_SIZE, radius, useTheme } from './theme';

type IconButtonProps = {
  icon: IconComponent;
  /** What a screen reader announces. */
  label: string;
  onPress: () => unknown;
  /** `surface` and `accent` draw a circle behind the icon. */
  variant?: 'plain' | 'surface' | 'accent';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, variant !== 'plain' && { backgroundColor: colors[variant] }]}>
        <Icon icon={icon} size={variant === 'plain' ? 22 : 20} color={color} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
