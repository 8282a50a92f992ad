import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { useVerificationResend } from './useVerificationResend';

export function VerificationNotice(): ReactNode {
  const { t } = useTranslation('account');
  const { resendLink, isSending } = useVerificationResend();

  return (
    <Notice
      icon={Mail}
      title={t('verification.title')}
      message={t('verification.message')}
      action={{ label: t('verification.resend'), onPress: resendLink, isBusy: isSending }}
    />
  );
}
