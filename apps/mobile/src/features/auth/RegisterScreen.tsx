import { zodResolver } from '@hookform/resolvers/zod';
import { registrationSchema } from '@trail-camera/contract/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { getPhoneTimezone } from '../../i18n/phoneTimezone';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/useSession';
import { Button } from '../../ui';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';
import { CredentialFields } from './CredentialFields';
import { useRegisterMutation } from './authApi';

const formSchema = registrationSchema.pick({ email: true, password: true });

function isEmailTaken(error: unknown): boolean {
  return toApiError(error).code === 'email_taken';
}

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactNode {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { startSession } = useSession();
  const [register, { isLoading, error }] = useRegisterMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = form.handleSubmit(async (credentials) => {
    const result = await register({ ...credentials, language, timezone: getPhoneTimezone() });
    if (result.data) {
      startSession(result.data);
    } else if (isEmailTaken(result.error)) {
      form.setError('email', { type: 'email_taken' });
    }
  });

  return (
    <AuthLayout
      title={t('register.title')}
      subtitle={t('register.subtitle')}
      alternative={{
        question: t('register.question'),
        label: t('register.signIn'),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <CredentialFields form={form} passwordKind="new" onSubmit={submit} />
      {!isEmailTaken(error) && <AuthErrorNotice error={error} />}
      <Button label={t('register.submit')} isBusy={isLoading} onPress={submit} />
      <Button label={t('register.privacy')} variant="plain" onPress={() => navigation.navigate('Privacy')} />
    </AuthLayout>
  );
}
