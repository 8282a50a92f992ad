import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { MIN_TOUCH_SIZE, radius, spacing, Text, Touchable, useTheme } from '../../ui';

type RankingRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  sequenceCount: number;
  /** The count that fills the bar. */
  maxCount: number;
  isMuted?: boolean;
  onPress: () => void;
};

export function RankingRow({
  title,
  subtitle,
  leading,
  sequenceCount,
  maxCount,
  isMuted,
  onPress,
}: RankingRowProps): ReactNode {
  const { t } = useTranslation('activity');
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const label = [title, t('sequenceCount', { count: sequenceCount }), subtitle].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={label} accessibilityHint={t('openGallery')} onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text weight="semibold" isTabular>
            {formatNumber(sequenceCount)}
          </Text>
        </View>
        <View
          style={[
            styles.bar,
            { width: `${(sequenceCount / maxCount) * 100}%`, backgroundColor: colors.accent },
            isMuted && styles.mutedBar,
          ]}
        />
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 5 },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  bar: { height: 5, minWidth: 5, borderRadius: radius.pill },
  mutedBar: { opacity: 0.4 },
});
