import type { Credentials } from '@trail-camera/contract/accounts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui';

interface EmailFieldProps {
  control: Control<Credentials>;
  onNext: () => void;
}

export function EmailField({ control, onNext }: EmailFieldProps): ReactNode {
  const { t } = useTranslation(['auth', 'errors']);

  return (
    <FormTextField
      control={control}
      name="email"
      label={t('email')}
      isLabelHidden
      icon={Mail}
      errorText={(errorType) => t(errorType === 'email_taken' ? 'errors:email_taken' : 'emailInvalid')}
      inputMode="email"
      autoComplete="email"
      // Password managers pair a password with the `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onNext}
    />
  );
}
