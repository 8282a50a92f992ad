import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Button, IconBadge, List, ListRow, Section, showErrorToast, showToast, useConfirm } from '../../ui';
import { ROLE_ICONS } from '../locations/roleIcons';
import { useListInvitesQuery, useRevokeInviteMutation } from './invitesApi';

/** Renders nothing without an open invite. */
export function OpenInvitesSection({ locationId }: { locationId: string }): ReactNode {
  const { t } = useTranslation('invites');
  const { formatDate } = useFormat();
  const confirm = useConfirm();
  const invites = useListInvitesQuery(locationId).data?.invites ?? [];
  const [revokeInvite] = useRevokeInviteMutation();

  async function confirmAndRevoke(inviteId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('open.revokeTitle'),
      message: t('open.revokeMessage'),
      confirmLabel: t('open.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvite({ locationId, inviteId })
        .unwrap()
        .then(() => showToast(t('open.revoked')), showErrorToast);
    }
  }

  if (invites.length === 0) {
    return null;
  }
  return (
    <Section title={t('open.title')}>
      <List>
        {invites.map(({ id, role, expiresAt }) => (
          <ListRow
            key={id}
            leading={<IconBadge icon={ROLE_ICONS[role]} size={36} />}
            title={t(`open.rowTitle.${role}`)}
            subtitle={t('open.validUntil', { date: formatDate(expiresAt) })}
            trailing={
              <Button label={t('open.revoke')} variant="plain" onPress={() => confirmAndRevoke(id)} />
            }
          />
        ))}
      </List>
    </Section>
  );
}
