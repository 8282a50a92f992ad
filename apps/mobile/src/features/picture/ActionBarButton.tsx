import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, Icon, type IconComponent, spacing, Spinner, Text, Touchable } from '../../ui';

const ICON_SIZE = 24;

type ActionBarButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  /** Tints the icon. */
  color?: ColorName;
  /** Makes the button a toggle, whose icon is filled while it is on. */
  isChecked?: boolean;
  /** Shows a spinner instead of the icon. The button stays pressable. */
  isBusy?: boolean;
  isDisabled?: boolean;
};

/** One of the equally wide buttons below a picture. */
export function ActionBarButton({
  icon,
  label,
  onPress,
  color,
  isChecked,
  isBusy = false,
  isDisabled,
}: ActionBarButtonProps): ReactNode {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.icon}>
        {isBusy ? <Spinner /> : <Icon icon={icon} size={ICON_SIZE} color={color} isFilled={isChecked} />}
      </View>
      <Text
        variant="small"
        weight="medium"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 56, alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
  // A long label extends into the gaps beside its button, because a second line would make the bar jump.
  label: { width: '120%', maxWidth: '120%' },
});
