import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { spacing, Text } from '../../../ui';
import type { DayHeaderItem } from './galleryItems';
import { CELL_PADDING, DAY_HEADER_PADDING } from './gridLayout';

export function DayHeader({ item, height }: { item: DayHeaderItem; height: number }): ReactNode {
  const { t } = useTranslation('gallery');
  const { formatDay } = useFormat();
  const { dayStartMs, pictureCount, newCount, isIncomplete } = item;

  return (
    <View style={[styles.header, { height }]}>
      <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
        {formatDay(dayStartMs)}
      </Text>
      {newCount > 0 && (
        <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.4}>
          {t('newCount', { count: newCount })}
        </Text>
      )}
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {t(isIncomplete ? 'minimumPictureCount' : 'pictureCount', { count: pictureCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - CELL_PADDING,
    ...DAY_HEADER_PADDING,
  },
  title: { flex: 1 },
});
