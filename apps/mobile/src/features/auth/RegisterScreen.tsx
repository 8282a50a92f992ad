import { zodResolver } from '@hookform/resolvers/zod';
import { registrationSchema } from '@trail-camera/contract/accounts';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { getPhoneTimezone } from '../../i18n/phoneTimezone';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/useSession';
import { Button, FormTextField } from '../../ui';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useRegisterMutation } from './authApi';
import { usePasswordProps } from './usePasswordProps';

const formSchema = registrationSchema.pick({ email: true, password: true });

function isEmailTaken(error: unknown): boolean {
  return toApiError(error).code === 'email_taken';
}

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactNode {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { startSession } = useSession();
  const [register, { isLoading, error }] = useRegisterMutation();
  const passwordProps = usePasswordProps('new');
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit(async (credentials) => {
    const result = await register({ ...credentials, language, timezone: getPhoneTimezone() });
    if (result.data) {
      startSession(result.data);
    } else if (isEmailTaken(result.error)) {
      setError('email', { type: 'email_taken' });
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
      <EmailField control={control} onNext={() => setFocus('password')} />
      <FormTextField
        {...passwordProps}
        control={control}
        name="password"
        label={t('password')}
        isLabelHidden
        icon={Lock}
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {!isEmailTaken(error) && <AuthErrorNotice error={error} />}
      <Button label={t('register.submit')} isBusy={isLoading} onPress={submit} />
      <Button label={t('register.privacy')} variant="plain" onPress={() => navigation.navigate('Privacy')} />
    </AuthLayout>
  );
}
