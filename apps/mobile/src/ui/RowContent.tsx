import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

/** The horizontal padding of rows. `List` sets it; elsewhere the parent has its own. */
export const RowInsetContext = createContext(0);

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Replaces the icon, for a picture or an avatar. */
  leading?: ReactNode;
  /** Muted text on the right. */
  value?: string;
  trailing?: ReactNode;
  isEmphasized?: boolean;
  isDestructive?: boolean;
};

/** The layout that `ListRow`, `SwitchRow` and `OptionRow` share. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isEmphasized = false,
  isDestructive = false,
}: RowContentProps): ReactNode {
  const paddingHorizontal = use(RowInsetContext);

  return (
    <View style={[styles.row, { paddingHorizontal }]}>
      {leading ?? (icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />)}
      <View style={styles.texts}>
        <Text weight={isEmphasized ? 'semibold' : 'regular'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingVertical: 10 },
  value: { maxWidth: '50%' },
});
