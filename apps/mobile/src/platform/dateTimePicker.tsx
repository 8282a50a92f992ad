import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import { Button, Sheet, useTheme } from '../ui';

export type DateTimeDialogProps = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

export type DateTimePicker = {
  /** Open for as long as it is mounted. */
  Dialog: ComponentType<DateTimeDialogProps>;
};

/** On Android the picker is a system dialog. Opening it again would reset it, so that happens once. */
function AndroidDialog({
  label: _label,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimeDialogProps): ReactNode {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openPicker(), []);
  return null;
}

/** On iOS the picker is a view that reports every turn of the wheel, so a sheet confirms the value. */
function IosDialog({ label, value, onConfirm, onCancel, ...pickerProps }: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      isOpen
      title={label}
      onClose={onCancel}
      footer={<Button label={t('done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <NativePicker
        {...pickerProps}
        value={selectedValue}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        // British English has the 24-hour clock that the rest of the app shows.
        locale={language === 'en' ? 'en-GB' : language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  Dialog: Platform.OS === 'ios' ? IosDialog : AndroidDialog,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
