import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, radius, spacing, Text, Touchable, useTheme } from '../../../ui';
import type { EmptyCountItem } from './galleryItems';
import { CELL_PADDING, EMPTY_COUNT_LINE_COUNT } from './gridLayout';

type Props = { item: EmptyCountItem; height: number; onToggle: (dayStartMs: number) => void };

export function EmptyCountRow({ item, height, onToggle }: Props): ReactNode {
  const { t } = useTranslation('gallery');
  const { colors } = useTheme();

  return (
    <Touchable
      aria-expanded={item.isExpanded}
      onPress={() => onToggle(item.dayStartMs)}
      style={[styles.row, { height: height - 2 * CELL_PADDING, backgroundColor: colors.surface }]}
    >
      <Icon icon={EyeOff} size={16} color="textMuted" />
      <Text
        variant="caption"
        weight="medium"
        color="textMuted"
        numberOfLines={EMPTY_COUNT_LINE_COUNT}
        style={styles.label}
      >
        {t('emptyCount', { count: item.emptyCount })}
      </Text>
      <Icon icon={item.isExpanded ? ChevronUp : ChevronDown} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: CELL_PADDING,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  label: { flex: 1 },
});
