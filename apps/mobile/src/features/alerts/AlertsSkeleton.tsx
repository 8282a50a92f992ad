import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, radius, Skeleton, spacing } from '../../ui';

const ROW_COUNT_BY_CARD = [4, 1, 1, 2];

export function AlertsSkeleton(): ReactNode {
  return ROW_COUNT_BY_CARD.map((rowCount, cardIndex) => (
    <List key={cardIndex}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton width={rowIndex === 0 ? '32%' : '48%'} height={16} />
          <Skeleton width={50} height={rowIndex === 0 ? 30 : 16} borderRadius={radius.pill} />
        </View>
      ))}
    </List>
  ));
}

const styles = StyleSheet.create({
  row: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
