import type { Member } from '@trail-camera/contract/locations';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useSession } from '../../../store/useSession';
import { Avatar, Button, ListRow, Sheet, Text } from '../../../ui';
import { RolePicker } from '../RolePicker';
import { useMemberActions } from './useMemberActions';

type MemberRowProps = {
  locationId: string;
  member: Member;
  canManage: boolean;
};

/** For the owner, a partner's row opens a sheet that changes the role or revokes the membership. */
export function MemberRow({ locationId, member, canManage }: MemberRowProps): ReactNode {
  const { t } = useTranslation('locations');
  const { formatDate } = useFormat();
  const { user } = useSession();
  const { changeRole, revokeMembership } = useMemberActions(locationId, member);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { displayName: name, role } = member;
  const isEditable = canManage && role !== 'owner';

  function closeSheetAndRun(action: () => Promise<void>): Promise<void> {
    setIsSheetOpen(false);
    return action();
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={36} />}
        title={member.userId === user?.id ? t('members.you', { name }) : name}
        subtitle={t(`roles.${role}`)}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      {isEditable && (
        <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={name}>
          <Text color="textMuted">{t('members.since', { date: formatDate(member.joinedAt) })}</Text>
          <RolePicker role={role} onChange={(newRole) => closeSheetAndRun(() => changeRole(newRole))} />
          <Button
            label={t('members.revoke')}
            variant="danger"
            onPress={() => closeSheetAndRun(revokeMembership)}
          />
        </Sheet>
      )}
    </>
  );
}
