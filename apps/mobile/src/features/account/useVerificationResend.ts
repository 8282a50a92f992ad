import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../ui';
import { useResendVerificationMutation } from './accountApi';

/** Mails a new verification link, and reports the outcome in a toast. */
export function useVerificationResend(): { resendLink: () => Promise<void>; isSending: boolean } {
  const { t } = useTranslation('account');
  const [resendVerification, { isLoading }] = useResendVerificationMutation();

  return {
    resendLink: () =>
      resendVerification()
        .unwrap()
        .then(() => showToast(t('verification.sent')), showErrorToast),
    isSending: isLoading,
  };
}
