import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { useLastResponse } from '../../offline/useLastResponse';
import { radius, Section, Skeleton } from '../../ui';
import { AddressCard } from './AddressCard';
import { LoginList } from './LoginList';
import { useGetMailboxQuery } from './mailboxApi';

type MailboxCredentialsProps = {
  cameraId: string;
  isLoginShown: boolean;
  buttonVariant?: 'primary' | 'secondary';
};

/** Loads and shows the camera's address, and below it the login. */
export function MailboxCredentials({
  cameraId,
  isLoginShown,
  buttonVariant,
}: MailboxCredentialsProps): ReactNode {
  const { t } = useTranslation('mailbox');

  // Hunters need these values at the camera, where there is often no signal.
  const { data: mailbox, ...loadState } = useLastResponse(
    `mailbox:${cameraId}`,
    useGetMailboxQuery(cameraId),
  );
  const skeleton = (
    <>
      <Skeleton height={140} borderRadius={radius.card} />
      {isLoginShown && <Skeleton height={243} borderRadius={radius.card} />}
    </>
  );

  return (
    <LoadBoundary isCompact state={loadState} skeleton={skeleton}>
      {mailbox && <AddressCard address={mailbox.address} buttonVariant={buttonVariant} />}
      {mailbox && isLoginShown && (
        <Section title={t('loginTitle')}>
          <LoginList smtp={mailbox.smtp} />
        </Section>
      )}
    </LoadBoundary>
  );
}
