import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List, radius, Skeleton, spacing } from '../../ui';

const ROW_COUNT_BY_CARD = [4, 1, 1, 2];

export function AlertsSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.cards}>
      {ROW_COUNT_BY_CARD.map((rowCount, cardIndex) => (
        <List key={cardIndex}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              <Skeleton width={rowIndex === 0 ? '32%' : '48%'} height={16} />
              <Skeleton width={50} height={rowIndex === 0 ? 30 : 16} borderRadius={radius.pill} />
            </View>
          ))}
        </List>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  row: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
