import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Spinner, Text } from '../../ui';

export function ProgressMessage({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
