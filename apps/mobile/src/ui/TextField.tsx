import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { fontFamilies, radius, spacing, typography, useTheme } from './theme';
import { useIosAnnouncement } from './useIosAnnouncement';

export type TextFieldProps = {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  /** A unit after the value. */
  suffix?: string;
  hint?: string;
  errorText?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
} & Omit<TextInputProps, 'style'>;

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  hint,
  errorText,
  style,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  useIosAnnouncement(errorText);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: errorText ? colors.danger : validBorderColor },
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }]}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'hidePassword' : 'showPassword')}
              color="textMuted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {errorText ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="caption" color="danger" style={styles.errorText}>
            {errorText}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
