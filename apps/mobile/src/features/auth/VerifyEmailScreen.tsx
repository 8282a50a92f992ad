import Link2Off from 'lucide-react-native/icons/link-2-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/useSession';
import { EmptyState, ErrorState, Header, Screen } from '../../ui';
import { useVerificationResend } from '../account/useVerificationResend';
import { ProgressMessage } from './ProgressMessage';
import { useVerifyEmailMutation } from './authApi';

export function VerifyEmailScreen({ route, navigation }: ScreenProps<'VerifyEmail'>): ReactNode {
  const { token } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const { user } = useSession();
  const [verifyEmail, { isSuccess, error }] = useVerifyEmailMutation();
  const { resendLink, isSending } = useVerificationResend();

  useEffect(() => {
    void verifyEmail(token);
  }, [verifyEmail, token]);

  function renderContent(): ReactNode {
    const close = { label: t('common:done'), onPress: navigation.goBack };
    if (isSuccess) {
      return (
        <EmptyState
          icon={MailCheck}
          title={t('verifyEmail.doneTitle')}
          message={t('verifyEmail.doneMessage', { email: user?.email })}
          action={close}
        />
      );
    }
    if (toApiError(error).code === 'link_invalid') {
      const resend = { label: t('verifyEmail.resend'), onPress: resendLink, isBusy: isSending };
      return (
        <EmptyState
          icon={Link2Off}
          tone="warning"
          title={t('verifyEmail.invalidTitle')}
          message={t('verifyEmail.invalidMessage', { email: user?.email })}
          action={user?.isEmailVerified ? close : resend}
        />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={() => verifyEmail(token)} />;
    }
    return <ProgressMessage message={t('verifyEmail.verifying')} />;
  }

  return <Screen header={<Header title={t('verifyEmail.title')} />}>{renderContent()}</Screen>;
}
