import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from './theme';

type ChipProps = {
  label: string;
  onPress: () => unknown;
  icon?: IconComponent;
  /** A count after the label. */
  detail?: string;
  isSelected?: boolean;
  /** A `checkbox` shows a tick while selected. A `button` opens something, and may show its value as selected. */
  role?: 'button' | 'checkbox' | 'radio';
  isDisabled?: boolean;
};

export function Chip({
  label,
  onPress,
  icon,
  detail,
  isSelected = false,
  role = 'button',
  isDisabled,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  const leadingIcon = icon ?? (role === 'checkbox' && isSelected ? Check : undefined);

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.surfaceRaised }]}>
        {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

type ChipGroupProps = {
  children: ReactNode;
  /** One scrolling line with its own screen margin, instead of wrapping lines. */
  isScrollable?: boolean;
};

export function ChipGroup({ children, isScrollable = false }: ChipGroupProps): ReactNode {
  if (!isScrollable) {
    return <View style={styles.wrappingGroup}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingGroup}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollingGroup: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
