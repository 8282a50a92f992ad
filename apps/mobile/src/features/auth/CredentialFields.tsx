import type { Credentials } from '@trail-camera/contract/accounts';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui';
import { usePasswordProps } from './usePasswordProps';

type CredentialFieldsProps = {
  form: UseFormReturn<Credentials>;
  passwordKind: 'current' | 'new';
  onSubmit: () => unknown;
};

export function CredentialFields({
  form: { control, setFocus },
  passwordKind,
  onSubmit,
}: CredentialFieldsProps): ReactNode {
  const passwordProps = usePasswordProps(passwordKind);
  const { t } = useTranslation(['auth', 'errors']);

  return (
    <>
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
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...passwordProps}
        control={control}
        name="password"
        label={t('password')}
        isLabelHidden
        icon={Lock}
        enterKeyHint="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
