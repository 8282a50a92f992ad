import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';

export type ConfirmOptions = {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmDialogProps = {
  onAnswer: (isConfirmed: boolean) => void;
} & ConfirmOptions;

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          testID="confirmDialog"
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <ScrollView contentContainerStyle={styles.texts}>
            <Text role="heading" variant="smallTitle">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: 10,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  texts: { gap: spacing.sm, paddingBottom: spacing.md },
});
