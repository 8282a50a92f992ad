import { MAGIC_LINK_LIFETIME_MINUTES, type MagicLinkSession } from '@trail-camera/contract/accounts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPendingLink } from '../../navigation/pendingLink';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/useSession';
import { EmptyState, ErrorState, Header, Screen } from '../../ui';
import { ProgressMessage } from './ProgressMessage';
import { useSessionEndingRequest } from './useSessionEndingRequest';

export function MagicLinkScreen({ route, navigation }: ScreenProps<'MagicLink'>): ReactNode {
  const { token } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const { user, startSession } = useSession();
  const setPendingLink = useSetPendingLink();
  const { send, isSending, error } = useSessionEndingRequest<MagicLinkSession>();

  async function signIn(): Promise<void> {
    const { data } = await send({ url: '/auth/magic-link/redeem', method: 'POST', body: { token } });
    if (!data) {
      return;
    }
    const { isPasswordRevoked, ...session } = data;
    if (isPasswordRevoked) {
      setPendingLink('account/password?reason=revoked');
    } else if (user) {
      // A signed-in user needs a link for their own address only to replace a forgotten password.
      setPendingLink(user.id === session.user.id ? 'account/password' : '');
    }
    startSession(session);
    if (user) {
      // `send` still holds the token of the replaced session.
      void send({ url: '/auth/sign-out', method: 'POST' });
    }
  }

  // A link must not replace a session without a question: anyone can send one for their own account.
  const signInIfSignedOut = useEffectEvent(() => {
    if (!user) {
      void signIn();
    }
  });
  useEffect(() => signInIfSignedOut(), [token]);

  function renderContent(): ReactNode {
    if (error?.code === 'link_invalid') {
      return (
        <EmptyState
          icon={Link2Off}
          tone="warning"
          title={t('magicLink.invalidTitle')}
          message={t('magicLink.invalidMessage', { count: MAGIC_LINK_LIFETIME_MINUTES })}
          action={{ label: t(user ? 'common:close' : 'magicLink.backToSignIn'), onPress: navigation.goBack }}
        />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={signIn} />;
    }
    if (user && !isSending) {
      return (
        <EmptyState
          icon={KeyRound}
          title={t('magicLink.confirmTitle')}
          message={t('magicLink.confirmMessage', { email: user.email })}
          action={{ label: t('magicLink.confirm'), onPress: signIn }}
        />
      );
    }
    return <ProgressMessage message={t('magicLink.signingIn')} />;
  }

  return <Screen header={<Header title={t('magicLink.title')} />}>{renderContent()}</Screen>;
}
