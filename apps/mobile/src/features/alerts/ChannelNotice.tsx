import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, spacing } from '../../ui';

/** A notice inset in a channel's card. */
export function ChannelNotice(props: ComponentProps<typeof Notice>): ReactNode {
  return (
    <View style={styles.inset}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm } });
