import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { radius, useTheme } from './theme';

type OptionRowProps = {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => unknown;
  isDisabled?: boolean;
} & Omit<RowContentProps, 'trailing'>;

/** One choice in a list of single (`radio`) or multiple (`checkbox`) choices. */
export function OptionRow({ role, isSelected, onPress, isDisabled, ...content }: OptionRowProps): ReactNode {
  const { colors } = useTheme();
  const mark = (
    <View
      style={[
        styles.mark,
        role === 'radio' && styles.roundMark,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.textMuted },
      ]}
    >
      {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );

  return (
    <Touchable role={role} aria-checked={isSelected} disabled={isDisabled} onPress={() => onPress()}>
      <RowContent {...content} trailing={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: 7,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roundMark: { borderRadius: radius.pill },
});
