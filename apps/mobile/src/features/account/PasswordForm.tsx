import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type PasswordChange, passwordChangeSchema } from '@trail-camera/contract/accounts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  Notice,
  Screen,
  showToast,
  Text,
  useUnsavedChangesGuard,
} from '../../ui';
import { usePasswordProps } from '../auth/usePasswordProps';
import { PasswordRecovery } from './PasswordRecovery';
import { useChangePasswordMutation } from './accountApi';

type PasswordFormProps = {
  isCurrentPasswordRequired: boolean;
  isPasswordRevoked: boolean;
};

function isPasswordWrong(error: unknown): boolean {
  return toApiError(error).code === 'wrong_password';
}

export function PasswordForm({ isCurrentPasswordRequired, isPasswordRevoked }: PasswordFormProps): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [changePassword, { isLoading, error }] = useChangePasswordMutation();
  const currentPasswordProps = usePasswordProps('current');
  const newPasswordProps = usePasswordProps('new');
  const { control, handleSubmit, setError, setFocus, formState } = useForm<PasswordChange>({
    resolver: zodResolver(isCurrentPasswordRequired ? passwordChangeSchema.required() : passwordChangeSchema),
    defaultValues: { newPassword: '' },
  });
  const allowLeaving = useUnsavedChangesGuard(formState.dirtyFields.newPassword === true);

  const submit = handleSubmit(async (change) => {
    const result = await changePassword(change);
    if (result.data) {
      showToast(t('password.saved'));
      allowLeaving();
      navigation.goBack();
    } else if (isPasswordWrong(result.error)) {
      setError('currentPassword', { type: 'wrong_password' });
    }
  });

  return (
    <Screen
      header={<Header title={t('password.title')} />}
      footer={<Button label={t('password.submit')} isBusy={isLoading} onPress={submit} />}
    >
      {isPasswordRevoked && (
        <Notice
          icon={ShieldCheck}
          title={t('password.revokedTitle')}
          message={t('password.revokedMessage')}
        />
      )}
      {isCurrentPasswordRequired && (
        <FormTextField
          {...currentPasswordProps}
          control={control}
          name="currentPassword"
          label={t('password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <FormTextField
        {...newPasswordProps}
        control={control}
        name="newPassword"
        label={t('password.new')}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {!isPasswordWrong(error) && <ErrorNotice error={error} />}
      <Text variant="label" weight="regular" color="textMuted">
        {t('password.otherSessions')}
      </Text>
      {isCurrentPasswordRequired && <PasswordRecovery />}
    </Screen>
  );
}
