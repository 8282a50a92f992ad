import type { Member, PartnerRole } from '@trail-camera/contract/locations';
import { useTranslation } from 'react-i18next';
import { useCameras } from '../../../offline/useCameras';
import { showErrorToast, showToast, useConfirm } from '../../../ui';
import { useRegenerateMailboxMutation } from '../../mailbox/mailboxApi';
import { useRevokeMemberMutation, useSetMemberRoleMutation } from '../locationsApi';

type MemberActions = {
  changeRole: (role: PartnerRole) => Promise<void>;
  revokeMembership: () => Promise<void>;
};

/** Each action shows its outcome as a toast and never rejects. */
export function useMemberActions(
  locationId: string,
  { userId, displayName: name, role }: Member,
): MemberActions {
  const { t } = useTranslation('locations');
  const confirm = useConfirm();
  const { cameras } = useCameras();
  const [setMemberRole] = useSetMemberRoleMutation();
  const [revokeMember] = useRevokeMemberMutation();
  const [regenerateMailbox] = useRegenerateMailboxMutation();

  /** A former manager still knows the addresses and logins of the cameras that send mail. */
  async function offerMailboxRegeneration(): Promise<void> {
    const mailCameras = cameras.filter(
      (camera) => camera.locationId === locationId && camera.kind === 'foreign',
    );
    if (role !== 'manager' || mailCameras.length === 0) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('renew.title'),
      message: t('renew.message', { name, count: mailCameras.length }),
      confirmLabel: t('renew.confirm'),
      cancelLabel: t('renew.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(
        mailCameras.map(({ id }) => regenerateMailbox({ cameraId: id, scope: 'address' }).unwrap()),
      );
      showToast(t('renew.done'));
    }
  }

  async function changeRole(newRole: PartnerRole): Promise<void> {
    await setMemberRole({ locationId, userId, role: newRole }).unwrap();
    showToast(t('members.roleChanged'));
    await offerMailboxRegeneration();
  }

  async function revokeMembership(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revoke.title', { name }),
      message: t('revoke.message', { name }),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeMember({ locationId, userId }).unwrap();
      showToast(t('revoke.done', { name }));
      await offerMailboxRegeneration();
    }
  }

  return {
    changeRole: (newRole) => changeRole(newRole).catch(showErrorToast),
    revokeMembership: () => revokeMembership().catch(showErrorToast),
  };
}
