import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { useIosAnnouncement } from './useIosAnnouncement';

const DEFAULT_ICONS = { accent: Info, warning: TriangleAlert, danger: CircleAlert };

type NoticeProps = {
  title: string;
  message?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconComponent;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
  action?: { label: string; onPress: () => unknown; isBusy?: boolean };
};

export function Notice({
  title,
  message,
  tone = 'accent',
  icon,
  isBusy = false,
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  useIosAnnouncement(tone === 'danger' ? title : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      {isBusy ? <Spinner color={tone} /> : <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={tone} />}
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'accent' ? 'status' : 'alert'}
          aria-live="polite"
          style={styles.texts}
        >
          <Text variant="label" weight={message === undefined ? 'medium' : 'semibold'}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          )}
        </View>
        {action && <Button {...action} variant="plain" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  body: { flex: 1 },
  texts: { gap: 2 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
