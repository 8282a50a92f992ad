import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n/useFormat';
import type { DateTimeDialogProps } from '../platform/dateTimePicker';
import { useServices } from '../platform/services';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, spacing, useTheme } from './theme';

type DateTimeFieldProps = {
  onChange: (value: Date) => unknown;
  isDisabled?: boolean;
} & Omit<DateTimeDialogProps, 'onConfirm' | 'onCancel'>;

/** A tile that shows a date or a time and opens the phone's picker. It grows to share a row with another. */
export function DateTimeField({ onChange, isDisabled, ...dialogProps }: DateTimeFieldProps): ReactNode {
  const { colors } = useTheme();
  const { formatShortDate, formatTime } = useFormat();
  const { Dialog } = useServices().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const { label, mode, value } = dialogProps;
  const valueText = mode === 'time' ? formatTime(value) : formatShortDate(value);

  return (
    <>
      <Touchable
        aria-label={`${label} ${valueText}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[styles.field, { backgroundColor: colors.surfaceRaised }]}
      >
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="semibold" style={styles.value}>
          {valueText}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog
          {...dialogProps}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingHorizontal: 14, paddingVertical: spacing.sm + 2, borderRadius: radius.control },
  value: { fontSize: 20, lineHeight: 26 },
});
