import type { Mailbox } from '@trail-camera/contract/mailboxes';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { copyText, Icon, List, spacing, Text, Touchable } from '../../ui';

const FIELDS = ['host', 'port', 'username', 'password'] as const;

/** A value wraps instead of being cut off, because hunters type it into the camera. */
function CopyRow({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useTranslation('mailbox');
  return (
    <Touchable
      aria-label={t('copyValue', { label, value })}
      onPress={() => void copyText(value)}
      style={styles.row}
    >
      <Text color="textMuted">{label}</Text>
      <Text weight="medium" align="right" style={styles.value}>
        {value}
      </Text>
      <Icon icon={Copy} size={18} color="accent" />
    </Touchable>
  );
}

export function LoginList({ smtp }: Pick<Mailbox, 'smtp'>): ReactNode {
  const { t } = useTranslation('mailbox');
  return (
    <List>
      {FIELDS.map((field) => (
        <CopyRow key={field} label={t(`login.${field}`)} value={String(smtp[field])} />
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
