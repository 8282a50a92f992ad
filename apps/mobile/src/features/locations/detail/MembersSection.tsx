import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { hasPermission } from '@trail-camera/contract/permissions';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBoundary } from '../../../offline/LoadBoundary';
import { useLastResponse } from '../../../offline/useLastResponse';
import { Button, List, radius, Section, Skeleton } from '../../../ui';
import { useListMembersQuery } from '../locationsApi';
import { MemberRow } from './MemberRow';

export function MembersSection({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation('locations');
  const navigation = useNavigation();
  const { data: members = [], ...loadState } = useLastResponse(
    `members:${location.id}`,
    useListMembersQuery(location.id),
  );
  const canManage = hasPermission(location.role, 'member:manage');

  return (
    <Section title={t('members.title')}>
      <LoadBoundary
        isCompact
        state={loadState}
        skeleton={<Skeleton height={60} borderRadius={radius.card} />}
      >
        <List>
          {members.map((member) => (
            <MemberRow key={member.userId} locationId={location.id} member={member} canManage={canManage} />
          ))}
        </List>
      </LoadBoundary>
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
