import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, MIN_TOUCH_SIZE, radius, spacing, Text, Touchable, useTheme, type IconComponent } from '../ui';

type Props = { icon: IconComponent; text: string; isFault?: boolean; onPress?: () => void };

/** One line about the connection or the queue. Having no signal is normal outdoors, so it is not a fault. */
export function StatusBanner({ icon, text, isFault = false, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const content = (
    <View style={[styles.banner, { backgroundColor: isFault ? colors.warningSoft : colors.accentSoft }]}>
      <Icon icon={icon} size={16} color={isFault ? 'warning' : 'accent'} />
      <Text role="status" aria-live="polite" variant="caption" weight="medium" style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={16} color="textMuted" />}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={text} onPress={onPress} style={styles.container}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.container}>{content}</View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
