import { MAGIC_LINK_LIFETIME_MINUTES } from '@trail-camera/contract/accounts';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';

export function LinkSentNotice({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Notice
      icon={MailCheck}
      title={t('linkSent.title')}
      message={t('linkSent.message', { email, count: MAGIC_LINK_LIFETIME_MINUTES })}
    />
  );
}
