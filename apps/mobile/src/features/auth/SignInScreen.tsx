import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema, emailSchema } from '@trail-camera/contract/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { useSetPendingLink } from '../../navigation/pendingLink';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/useSession';
import { Button, Notice } from '../../ui';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';
import { CredentialFields } from './CredentialFields';
import { LinkSentNotice } from './LinkSentNotice';
import { useSignInMutation } from './authApi';
import { useMagicLinkRequest } from './useMagicLinkRequest';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['auth', 'errors']);
  const { startSession, hasExpired } = useSession();
  const [signIn, signInState] = useSignInMutation();
  const magicLink = useMagicLinkRequest();
  const setPendingLink = useSetPendingLink();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = form.handleSubmit(async (credentials) => {
    magicLink.reset();
    const { data: session } = await signIn(credentials);
    if (session) {
      startSession(session);
    }
  });

  async function sendLink(): Promise<void> {
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      signInState.reset();
      await magicLink.sendLink(emailSchema.parse(form.getValues('email')));
    }
  }

  async function recoverPassword(): Promise<void> {
    setPendingLink('account/password');
    await sendLink();
  }

  const error = signInState.error ?? magicLink.error;
  const isPasswordWrong = toApiError(error).code === 'wrong_credentials';

  return (
    <AuthLayout
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      alternative={{
        question: t('signIn.question'),
        label: t('signIn.register'),
        onPress: () => navigation.navigate('Register'),
      }}
    >
      {hasExpired && !error && !magicLink.recipient && (
        <Notice title={t('errors:unauthenticated')} message={t('signIn.changesKept')} />
      )}
      <CredentialFields form={form} passwordKind="current" onSubmit={submit} />
      <AuthErrorNotice
        error={error}
        action={isPasswordWrong ? { label: t('signIn.forgotPassword'), onPress: recoverPassword } : undefined}
      />
      {magicLink.recipient && <LinkSentNotice email={magicLink.recipient} />}
      <Button label={t('signIn.submit')} isBusy={signInState.isLoading} onPress={submit} />
      <Button
        label={t('signIn.sendLink')}
        variant="secondary"
        isBusy={magicLink.isSending}
        onPress={sendLink}
      />
    </AuthLayout>
  );
}
