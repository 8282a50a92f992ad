import type { AlertSettings } from '@trail-camera/contract/alerts';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/useSession';
import { useVerificationResend } from '../account/useVerificationResend';
import { ChannelNotice } from './ChannelNotice';
import { useAlertSettingsActions } from './useAlertSettingsActions';

/** Says why no alert mails arrive: a bounce, or an address that is not verified. */
export function EmailNotice({ settings }: { settings: AlertSettings }): ReactNode {
  const { t } = useTranslation('alerts');
  const { user } = useSession();
  const { resendLink, isSending } = useVerificationResend();
  const { saveRule } = useAlertSettingsActions();
  const rule = settings.email;

  if (user && settings.hasEmailBounced && !rule.enabled) {
    return (
      <ChannelNotice
        tone="danger"
        icon={MailX}
        title={t('bounce.title')}
        message={t('bounce.message', { email: user.email })}
        action={{ label: t('bounce.enable'), onPress: () => saveRule('email', { ...rule, enabled: true }) }}
      />
    );
  }
  if (user && !user.isEmailVerified && rule.enabled) {
    return (
      <ChannelNotice
        tone="warning"
        icon={MailWarning}
        title={t('unverified.title')}
        message={t('unverified.message', { email: user.email })}
        action={{ label: t('unverified.resend'), onPress: resendLink, isBusy: isSending }}
      />
    );
  }
  return null;
}
