import { useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import AtSign from 'lucide-react-native/icons/at-sign';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { List, ListRow, Section } from '../../ui';
import { MailboxCredentials } from './MailboxCredentials';
import { useGetMessageLogQuery } from './mailboxApi';
import { getMessageOutcome } from './messageOutcome';
import { useMailboxRegeneration } from './useMailboxRegeneration';

function MessageLogRow({ cameraId }: { cameraId: string }): ReactNode {
  const { t } = useTranslation('mailbox');
  const { formatRelativeTime } = useFormat();
  const navigation = useNavigation();
  const { currentData: entries } = useGetMessageLogQuery(cameraId);
  const latestEntry = entries?.[0];
  const subtitle = latestEntry
    ? `${getMessageOutcome(t, latestEntry).title} · ${formatRelativeTime(latestEntry.receivedAt)}`
    : entries && t('log.none');
  return (
    <ListRow
      icon={Inbox}
      title={t('log.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('MessageLog', { cameraId })}
    />
  );
}

/** Address, login and message log on Camera detail. Render it for owners and managers only. */
export function MailboxSection({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation('mailbox');
  // A camera that has not reported yet is still being set up.
  const [isLoginShown, setIsLoginShown] = useState(camera.status === 'waiting');
  const { regenerate, isRegenerating } = useMailboxRegeneration(camera.id);

  function startRegeneration(scope: 'password' | 'address'): void {
    setIsLoginShown(true);
    void regenerate(scope);
  }

  return (
    <Section title={t('section.title')}>
      <MailboxCredentials cameraId={camera.id} isLoginShown={isLoginShown} buttonVariant="secondary" />
      <List>
        <MessageLogRow cameraId={camera.id} />
        {!isLoginShown && (
          <ListRow
            icon={Server}
            title={t('section.login')}
            hasChevron={false}
            onPress={() => setIsLoginShown(true)}
          />
        )}
        {(['password', 'address'] as const).map((scope) => (
          <ListRow
            key={scope}
            icon={scope === 'password' ? KeyRound : AtSign}
            title={t(`regenerate.${scope}.action`)}
            hasChevron={false}
            isDisabled={isRegenerating}
            onPress={() => startRegeneration(scope)}
          />
        ))}
      </List>
    </Section>
  );
}
