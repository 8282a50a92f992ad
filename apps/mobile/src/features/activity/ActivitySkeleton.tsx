import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, List, radius, Skeleton, spacing } from '../../ui';

const BAR_WIDTHS = ['90%', '65%', '40%'] as const;

export function ActivitySkeleton(): ReactNode {
  return (
    <>
      <Card>
        <Skeleton width="30%" height={14} />
        <Skeleton width="60%" height={32} />
        <Skeleton height={186} />
      </Card>
      <List>
        {BAR_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={56} height={56} borderRadius={radius.control} />
            <View style={styles.texts}>
              <Skeleton width="40%" height={16} />
              <Skeleton width={width} height={6} />
            </View>
          </View>
        ))}
      </List>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.md },
});
