import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../store/useSession';
import { Button, ErrorNotice } from '../../ui';
import { LinkSentNotice } from '../auth/LinkSentNotice';
import { useMagicLinkRequest } from '../auth/useMagicLinkRequest';

/** Mails a sign-in link, after which a password can be set without the current one. */
export function PasswordRecovery(): ReactNode {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  const { sendLink, isSending, recipient, error } = useMagicLinkRequest();

  if (recipient) {
    return <LinkSentNotice email={recipient} />;
  }
  return (
    <>
      <Button
        label={t('signIn.forgotPassword')}
        variant="plain"
        isBusy={isSending}
        onPress={() => user && sendLink(user.email)}
        style={styles.button}
      />
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
