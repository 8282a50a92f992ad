import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ErrorState, radius, Section, Skeleton } from '../../ui';
import { useLastResponse } from '../cameras/useLastResponse';
import { AddressCard } from './AddressCard';
import { LoginList } from './LoginList';
import { useGetMailboxQuery } from './mailboxApi';

interface MailboxCredentialsProps {
  cameraId: string;
  isLoginShown: boolean;
  buttonVariant?: 'primary' | 'secondary';
}

/** Loads and shows the camera's address, and below it the login. */
export function MailboxCredentials({
  cameraId,
  isLoginShown,
  buttonVariant,
}: MailboxCredentialsProps): ReactNode {
  const { t } = useTranslation('mailbox');
  const { currentData, error, refetch } = useGetMailboxQuery(cameraId);
  // Hunters need these values at the camera, where there is often no signal.
  const mailbox = useLastResponse(`mailbox:${cameraId}`, currentData);
  if (!mailbox && error) {
    return (
      <Card>
        <ErrorState isCompact error={error} onRetry={refetch} />
      </Card>
    );
  }
  return (
    <>
      {mailbox ? (
        <AddressCard address={mailbox.address} buttonVariant={buttonVariant} />
      ) : (
        <Skeleton height={140} borderRadius={radius.card} />
      )}
      {isLoginShown && (
        <Section title={t('loginTitle')}>
          {mailbox ? <LoginList smtp={mailbox.smtp} /> : <Skeleton height={211} borderRadius={radius.card} />}
        </Section>
      )}
    </>
  );
}
