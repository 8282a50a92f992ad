import type { DateTimeDialogProps, DateTimePicker } from '@trail-camera/mobile/src/platform/dateTimePicker';
import { Button, fontFamilies, radius, Sheet, spacing, useTheme } from '@trail-camera/mobile/src/ui';
import { format, isValid, parse } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function Dialog({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pattern = INPUT_PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  const selectedValue = parse(text, pattern, value);

  return (
    <Sheet
      isOpen
      title={label}
      onClose={onCancel}
      footer={
        <Button
          label={t('done')}
          isDisabled={!isValid(selectedValue)}
          onPress={() => onConfirm(selectedValue)}
        />
      }
    >
      <input
        type={mode}
        aria-label={label}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radius.control,
          background: colors.surfaceRaised,
          color: colors.text,
          font: `20px ${fontFamilies.semibold}`,
        }}
      />
    </Sheet>
  );
}

export const previewDateTimePicker: DateTimePicker = { Dialog };
