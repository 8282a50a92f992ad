import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, useTheme } from './theme';

/** The first letter of a person's name in a circle. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const [initial = ''] = name;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accentSoft }]}
    >
      <Text variant="smallTitle" color="accent" allowFontScaling={false} style={{ fontSize: size * 0.45 }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
