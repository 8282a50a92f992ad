import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

/** The serif heading and the explanation at the top of a screen's content. */
export function Introduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.sm } });
