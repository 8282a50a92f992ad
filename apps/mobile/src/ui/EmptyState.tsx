import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { IconBadge, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown; isBusy?: boolean };
  tone?: 'accent' | 'warning' | 'danger';
  /** For a part of a screen: smaller, and not filling the free space. */
  isCompact?: boolean;
  /** Further buttons below the action. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, !isCompact && styles.filling]}>
      <IconBadge icon={icon} size={isCompact ? 48 : 76} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'headline' : 'smallTitle'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isCompact ? 'label' : 'body'} weight="regular" color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant={isCompact ? 'secondary' : 'primary'} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  filling: { flexGrow: 1, justifyContent: 'center', paddingBottom: 2 * spacing.xxl },
  texts: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 200, marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
