import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type ListRowProps = {
  onPress?: () => unknown;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
} & RowContentProps;

export function ListRow({ onPress, hasChevron = true, isDisabled, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  const chevron = hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <RowContent {...content} trailing={content.trailing ?? chevron} />
    </Touchable>
  );
}
