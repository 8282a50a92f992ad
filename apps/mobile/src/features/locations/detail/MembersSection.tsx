import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { hasPermission } from '@trail-camera/contract/permissions';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorState, List, radius, Section, Skeleton } from '../../../ui';
import { useLastResponse } from '../../cameras/useLastResponse';
import { useListMembersQuery } from '../locationsApi';
import { MemberRow } from './MemberRow';

export function MembersSection({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation('locations');
  const navigation = useNavigation();
  const { data, error, refetch } = useListMembersQuery(location.id);
  const members = useLastResponse(`members.${location.id}`, data);
  const canManage = hasPermission(location.role, 'member:manage');

  function renderMembers(): ReactNode {
    if (members) {
      return (
        <List>
          {members.map((member) => (
            <MemberRow key={member.userId} locationId={location.id} member={member} canManage={canManage} />
          ))}
        </List>
      );
    }
    return error ? (
      <ErrorState isCompact error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={60} borderRadius={radius.card} />
    );
  }

  return (
    <Section title={t('members.title')}>
      {renderMembers()}
      {canManage && (
        <Button
          label={t('members.invite')}
          icon={UserPlus}
          variant="secondary"
          onPress={() => navigation.navigate('Invite', { locationId: location.id })}
        />
      )}
    </Section>
  );
}
