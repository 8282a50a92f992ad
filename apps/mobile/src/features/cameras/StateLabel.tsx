import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, Icon, type IconComponent, spacing, Text } from '../../ui';

type StateLabelProps = {
  icon: IconComponent;
  text: string;
  color: ColorName;
};

/** A state in words, with its icon. */
export function StateLabel({ icon, text, color }: StateLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="caption" weight="semibold" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
