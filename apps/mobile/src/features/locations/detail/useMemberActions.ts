import type { Member, PartnerRole } from '@trail-camera/contract/locations';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast, useConfirm } from '../../../ui';
import { useRevokeMemberMutation, useSetMemberRoleMutation } from '../locationsApi';

interface MemberActions {
  changeRole: (role: PartnerRole) => Promise<void>;
  revokeMembership: () => Promise<void>;
}

/** Each action shows its outcome as a toast and never rejects. */
export function useMemberActions(
  locationId: string,
  { userId, displayName: name }: Member,
): MemberActions {
  const { t } = useTranslation('locations');
  const confirm = useConfirm();
  const [setMemberRole] = useSetMemberRoleMutation();
  const [revokeMember] = useRevokeMemberMutation();

  async function changeRole(newRole: PartnerRole): Promise<void> {
    await setMemberRole({ locationId, userId, role: newRole }).unwrap();
    showToast(t('members.roleChanged'));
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
    }
  }

  return {
    changeRole: (newRole) => changeRole(newRole).catch(showErrorToast),
    revokeMembership: () => revokeMembership().catch(showErrorToast),
  };
}
