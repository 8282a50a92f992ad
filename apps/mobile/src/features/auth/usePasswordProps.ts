import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@trail-camera/contract/accounts';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

type PasswordProps = Pick<
  TextInputProps,
  'secureTextEntry' | 'autoCapitalize' | 'autoCorrect' | 'autoComplete'
> & {
  hint?: string;
  errorText: (errorType: string) => string;
};

/** Returns the `FormTextField` props of a field for an existing or for a new password. */
export function usePasswordProps(kind: 'current' | 'new'): PasswordProps {
  const { t } = useTranslation(['auth', 'errors']);

  function getErrorText(errorType: string): string {
    if (errorType === 'wrong_password') {
      return t('errors:wrong_password');
    }
    if (errorType === 'too_big') {
      return t('passwordTooLong', { count: MAX_PASSWORD_LENGTH });
    }
    return kind === 'new' ? t('passwordTooShort', { count: MIN_PASSWORD_LENGTH }) : t('passwordMissing');
  }

  return {
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: `${kind}-password`,
    hint: kind === 'new' ? t('passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined,
    errorText: getErrorText,
  };
}
